import { expect } from '@playwright/test';
import { SAMPLE_IDS } from '../sampleData';
import { test } from './harness';

test('first launch', async ({ openDevice, saveScreenshot, t }) => {
  const device = await openDevice({ dataSet: 'empty' });
  await saveScreenshot(device, 'home-empty');

  await device.pressButton(t('dashboards.welcome.create'));
  await saveScreenshot(device, 'editor-new');

  await device.pressButton(t('common.save'));
  await saveScreenshot(device, 'editor-invalid');

  await device.fillField(t('dashboards.editor.name'), 'Marathon');
  await device.pressButton(t('common.save'));
  await device.pressButton(/^Marathon/);
  await saveScreenshot(device, 'dashboard-empty');

  await device.openLink('search');
  await saveScreenshot(device, 'search-no-metrics');
});

test('starter idea', async ({ openDevice, saveScreenshot }) => {
  const device = await openDevice({ dataSet: 'empty' });
  await device.pressButton(/Fitness/);
  await saveScreenshot(device, 'dashboard-starter');

  await device.restartApp();
  await saveScreenshot(device, 'home-starter');
});

test('home', async ({ openDevice, saveScreenshot }) => {
  const device = await openDevice();
  await saveScreenshot(device, 'home');

  const handle = await device.getHandle();
  await handle.evaluate(({ services }) =>
    services.storageAlert.reportUnreadableData(),
  );
  await saveScreenshot(device, 'home-storage-alert');
});

test('dashboard', async ({ openDevice, saveScreenshot, t }) => {
  const device = await openDevice({ path: `dashboards/${SAMPLE_IDS.fitness}` });
  await saveScreenshot(device, 'dashboard');

  await device
    .getText(t('dashboards.thisWeek'))
    .evaluate(heading => heading.scrollIntoView());
  await saveScreenshot(device, 'dashboard-this-week');

  await device.openLink(`dashboards/${SAMPLE_IDS.money}`);
  await saveScreenshot(device, 'dashboard-money');

  await device.openLink('dashboards/deleted');
  await saveScreenshot(device, 'dashboard-missing');
});

test('reordering', async ({ openDevice, saveScreenshot }) => {
  const device = await openDevice({
    dataSet: 'sample',
    path: `dashboards/${SAMPLE_IDS.fitness}`,
  });
  await device.getButton(/^Weight, /).hover();
  await device.page.mouse.down();
  await expect
    .poll(() =>
      device
        .getButton(/^Weight, /)
        .evaluate(
          tile => tile.getBoundingClientRect().width / tile.clientWidth,
        ),
    )
    .toBeGreaterThan(1.03);
  await saveScreenshot(device, 'dashboard-reordering');
});

test('rotation', async ({ openDevice, saveScreenshot }) => {
  const device = await openDevice({ viewport: { width: 1180, height: 820 } });
  await device.page.setViewportSize({ width: 820, height: 1180 });
  await saveScreenshot(device, 'tablet-portrait');
});

test('dashboard editor', async ({ openDevice, saveScreenshot, t }) => {
  const device = await openDevice({
    path: `dashboard-editor?dashboardId=${SAMPLE_IDS.fitness}`,
  });
  await saveScreenshot(device, 'editor');

  await device.pressButton(t('dashboards.deletion.action'));
  await saveScreenshot(device, 'editor-delete');
});

test('search', async ({ openDevice, saveScreenshot }) => {
  const device = await openDevice({ path: 'search' });
  const searchBox = device.page.getByRole('searchbox');
  await saveScreenshot(device, 'search');

  await searchBox.fill('in');
  await saveScreenshot(device, 'search-results');

  await searchBox.fill('Yoga');
  await saveScreenshot(device, 'search-no-results');
});
