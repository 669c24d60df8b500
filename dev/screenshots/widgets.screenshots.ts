import { buildDashboard, buildMetric } from '../../test/builders';
import { test } from './harness';

test('widgets', async ({ openDevice, saveScreenshot, t }) => {
  const device = await openDevice({ path: 'widgets' });
  await saveScreenshot(device, 'previews');

  await device.page.getByRole('switch').last().scrollIntoViewIfNeeded();
  await saveScreenshot(device, 'pins');

  await device.pressButton(t('widgets.guide.title'));
  await saveScreenshot(device, 'guide');
});

test('widgets with one empty metric', async ({
  openDevice,
  saveScreenshot,
}) => {
  const rows = { dashboards: [buildDashboard()], metrics: [buildMetric()] };
  const device = await openDevice({ path: 'widgets', dataSet: 'empty', rows });
  await saveScreenshot(device, 'one-metric');
});

test('widgets without metrics', async ({ openDevice, saveScreenshot }) => {
  const device = await openDevice({ path: 'widgets', dataSet: 'empty' });
  await saveScreenshot(device, 'empty');
});
