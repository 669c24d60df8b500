import { SAMPLE_IDS } from '../../dev/sampleData';
import { expect, reloadHostPage, test } from './harness';

const EMPTY_STATE_BUTTON = { name: 'Create your first dashboard' };

test('a narrow window shows the empty app without the dev panel', async ({
  page,
}) => {
  await page.goto('/');

  await expect(page.getByRole('button', EMPTY_STATE_BUTTON)).toBeVisible();
  await expect(page.getByText('Dev panel')).toBeHidden();
});

test('a deep link reaches the running app', async ({ openDevice }) => {
  const device = await openDevice({ dataSet: 'sample' });

  await device.openLink(`metrics/${SAMPLE_IDS.weight}`);

  await expect(
    device.page.getByRole('heading', { name: 'Weight', exact: true }),
  ).toBeVisible();
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1440, height: 900 } });

  test.beforeEach(async ({ page }) => {
    await page.goto('/');
    await page.getByRole('button', { name: 'Load sample data' }).click();
    await page.frameLocator('iframe').getByText('9,412').waitFor();
  });

  test('the sample data survives a reload', async ({ page }) => {
    await reloadHostPage(page);

    await expect(page.frameLocator('iframe').getByText('9,412')).toBeVisible();
  });

  test('Reset device empties the app', async ({ page }) => {
    await page.getByRole('button', { name: 'Reset device' }).click();

    await expect(
      page.frameLocator('iframe').getByRole('button', EMPTY_STATE_BUTTON),
    ).toBeVisible();
  });

  test('a second device has its own storage', async ({ page }) => {
    const popupPromise = page.waitForEvent('popup');

    await page.getByRole('button', { name: 'Open another device' }).click();

    const secondApp = (await popupPromise).frameLocator('iframe');
    await expect(
      secondApp.getByRole('button', EMPTY_STATE_BUTTON),
    ).toBeVisible();
  });
});
