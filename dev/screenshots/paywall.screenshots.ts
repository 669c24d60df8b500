import type { Device } from '../../test/e2e/harness';
import type { StoreMode } from '../fakes/createFakeBilling';
import { test } from './harness';

async function setStoreMode(device: Device, mode: StoreMode): Promise<void> {
  const handle = await device.getHandle();
  await handle.evaluate(
    ({ fakes }, newMode) => fakes.billing.setMode(newMode),
    mode,
  );
}

test('purchase', async ({ openDevice, saveScreenshot, t }) => {
  const device = await openDevice({ path: 'plus' });
  await saveScreenshot(device, 'offer');

  for (const mode of ['pending', 'cancelled', 'declined'] as const) {
    await setStoreMode(device, mode);
    await device.pressButton(t('paywall.subscribe'));
    await saveScreenshot(device, mode);
  }

  await device.pressButton(t('paywall.restore'));
  await saveScreenshot(device, 'nothing-to-restore');

  for (const mode of ['stalled', 'unavailable'] as const) {
    await device.pressButton(t('common.close'));
    await setStoreMode(device, mode);
    await device.openLink('plus');
    await saveScreenshot(device, `store-${mode}`);
  }
});

test('terms and privacy', async ({ openDevice, saveScreenshot }) => {
  const device = await openDevice({ path: 'terms' });
  await saveScreenshot(device, 'terms');

  await device.openLink('privacy');
  await saveScreenshot(device, 'privacy');
});
