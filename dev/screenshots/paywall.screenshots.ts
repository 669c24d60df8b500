import { SUBSCRIPTION_ERROR_STATUSES } from '@rangeline/core';
import { createEmail } from '../../test/e2e/accountActions';
import type { Device } from '../../test/e2e/harness';
import type { StoreMode } from '../fakes/createFakeBilling';
import { createTestLogin } from '../server/testLogins';
import { test } from './harness';

async function setStoreMode(device: Device, mode: StoreMode): Promise<void> {
  const handle = await device.getHandle();
  await handle.evaluate(
    ({ fakes }, newMode) => fakes.billing.setMode(newMode),
    mode,
  );
}

async function failReceiptRequests(
  device: Device,
  code: keyof typeof SUBSCRIPTION_ERROR_STATUSES,
): Promise<void> {
  await device.page.route('**/subscription/verify', route =>
    route.fulfill({
      status: SUBSCRIPTION_ERROR_STATUSES[code],
      json: { code, message: code },
    }),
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

test('unconfirmed receipt', async ({
  openDevice,
  saveScreenshot,
  backend,
  t,
}) => {
  const { token, accountId, email } = await createTestLogin(backend, {
    email: createEmail(),
  });
  const device = await openDevice({ path: 'plus' });
  const handle = await device.getHandle();
  await handle.evaluate(
    ({ services }, credentials) => services.signIn.completeSignIn(credentials),
    { token, account: { userId: accountId, email } },
  );

  await failReceiptRequests(device, 'invalid_receipt');
  await device.pressButton(t('paywall.subscribe'));
  await device.getText(t('paywall.notice.invalid')).waitFor();
  await saveScreenshot(device, 'invalid-receipt');

  await failReceiptRequests(device, 'store_unavailable');
  await handle.evaluate(({ fakes }) => fakes.billing.grantPurchase());
  await device.getText(t('paywall.tagline')).waitFor({ state: 'hidden' });
  await device.openLink('account');
  await device.getText(t('sync.state.confirming')).waitFor();
  await saveScreenshot(device, 'confirming');

  await failReceiptRequests(device, 'purchase_in_use');
  await device.pressButton(t('sync.syncNow'));
  await device.pressButton(t('account.subscription.subscribe'));
  await saveScreenshot(device, 'purchase-in-use');
});

test('terms and privacy', async ({ openDevice, saveScreenshot }) => {
  const device = await openDevice({ path: 'terms' });
  await saveScreenshot(device, 'terms');

  await device.openLink('privacy');
  await saveScreenshot(device, 'privacy');
});
