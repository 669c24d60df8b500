import { buildDashboard, buildMetric, METRIC_ID } from '../builders';
import { expect, test } from './harness';

test('a weekly reminder survives a restart, and its notification opens the metric', async ({
  openDevice,
}) => {
  const device = await openDevice({
    path: `metrics/${METRIC_ID}`,
    rows: { dashboards: [buildDashboard()], metrics: [buildMetric()] },
  });
  await device.pressButton('Add reminder');
  await device.pressButton(/^Time,/);
  await device.pickDateTime({ time: '07:30' });
  await device.selectOption('Weekly');
  await device.page.getByRole('checkbox', { name: 'Monday' }).click();
  await device.pressButton('Save');
  await expect(device.getText('Mon, Sat')).toBeVisible();

  await device.restartApp();
  await expect(device.getText('Dashboards')).toBeVisible();
  const handle = await device.getHandle();
  await handle.evaluate(({ fakes: { notifications } }) =>
    notifications.pressNotification(notifications.deliverNextTrigger().url),
  );

  await expect(
    device.page.getByRole('heading', { name: 'Weight', exact: true }),
  ).toBeVisible();
  await expect(
    device.getButton(/Next: Mon, Jan 11 at 7:30\sAM$/),
  ).toBeVisible();
});

test.describe('the dev panel', () => {
  test.use({ viewport: { width: 1440, height: 900 } });

  test('denies the permission and fires a reminder', async ({ page }) => {
    await page.goto('/');
    await page.getByRole('button', { name: 'Load sample data' }).click();
    const app = page.frameLocator('iframe');
    for (const name of [/^Fitness/, /^Weight,/, /^Add reminder$/, /^Save$/]) {
      await app.getByRole('button', { name }).first().click();
    }
    const denySwitch = page.getByRole('switch', { name: 'Deny notifications' });

    await denySwitch.click();
    await expect(app.getByText(/^Notifications are turned off/)).toBeVisible();

    await denySwitch.click();
    await app.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: 'Fire next reminder' }).click();
    await expect(app.getByText('Every day')).toBeVisible();
  });
});
