import { buildSample } from '../fixtures/createHealthFixture';
import { expect, reloadHostPage, test } from './harness';
import { changeHealthStore } from './healthActions';

test('a steps link survives a restart and imports at the launch', async ({
  openDevice,
}) => {
  const device = await openDevice({ path: 'health' });
  await changeHealthStore(device, {
    hasGeneratedSamples: false,
    addedSamples: { steps: [buildSample(4300, '2027-01-09T08:00Z')] },
  });
  await device.pressButton('Track Steps');
  await device.pressButton('Save');
  await device.getButton('Add value').waitFor();
  await device.pressButton('Back');
  await expect(device.getText('Active')).toBeVisible();
  const handle = await device.getHandle();
  await handle.evaluate(
    ({ fakes }, sample) => fakes.health.addSample('steps', sample),
    buildSample(4700, '2027-01-09T09:00Z'),
  );

  await device.restartApp();

  await expect(device.getText('9,000')).toBeVisible();
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1440, height: 900 } });

  test('the dev panel controls the health store, also across a reload', async ({
    page,
  }) => {
    const app = page.frameLocator('iframe');
    await page.goto('/');
    for (const name of ['Settings', 'Health import', 'Track Weight', 'Save']) {
      await app.getByRole('button', { name }).last().click();
    }
    await page
      .getByRole('radio', { name: 'weight', exact: true })
      .last()
      .click();
    await page.getByRole('button', { name: 'Add health sample' }).click();
    // The added sample is 73.5 kg, and a new metric in the US is in pounds.
    await expect(
      app.getByText('162.0').filter({ visible: true }).first(),
    ).toBeVisible();

    await page.getByRole('switch', { name: 'Deny health access' }).click();
    await app.getByRole('button', { name: 'Allow access' }).last().waitFor();
    await reloadHostPage(page);

    await expect(app.getByLabel('No access').first()).toBeVisible();
  });
});
