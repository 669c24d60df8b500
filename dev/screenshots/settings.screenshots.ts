import { test } from './harness';

test('settings', async ({ openDevice, saveScreenshot, t }) => {
  const device = await openDevice({ path: 'settings' });
  await saveScreenshot(device, 'settings');

  await device.pressButton(new RegExp(`^${t('settings.language')}`));
  await saveScreenshot(device, 'language');
});
