import {
  createEmail,
  readSignInCode,
  signInSubscriber,
  syncDevice,
} from '../../test/e2e/accountActions';
import { test } from './harness';

test('sign-in', async ({ openDevice, saveScreenshot, backend, t }) => {
  const email = createEmail();
  const device = await openDevice({ path: 'sign-in' });
  await saveScreenshot(device, 'email');

  await device.fillField(t('account.email.label'), 'name@example');
  await device.pressButton(t('account.email.submit'));
  await saveScreenshot(device, 'email-invalid');

  await device.fillField(t('account.email.label'), email);
  await device.pressButton(t('account.email.submit'));
  await device.fillField(t('account.code.label'), '482');
  await saveScreenshot(device, 'code');

  await device.fillField(t('account.code.label'), '482915');
  await device.getText(t('account.errors.invalid_code')).waitFor();
  await saveScreenshot(device, 'code-wrong');

  await device.fillField(
    t('account.code.label'),
    readSignInCode(backend, email),
  );
  await device.getText(t('account.upload.title')).waitFor();
  await saveScreenshot(device, 'upload');

  await device.pressButton(t('account.upload.decline'));
  await device.openLink('plus');
  await device.pressButton(t('paywall.subscribe'));
  await saveScreenshot(device, 'after-purchase');
});

test('expired session', async ({ openDevice, saveScreenshot, backend, t }) => {
  const device = await openDevice({ path: 'settings' });
  const { token } = await signInSubscriber(device, backend);
  await fetch(`${backend.url}/auth/sign-out`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}` },
  });
  await syncDevice(device);
  await saveScreenshot(device, 'session-expired-settings');

  await device.pressButton(t('account.signIn'));
  await saveScreenshot(device, 'session-expired');

  const email = createEmail();
  await device.fillField(t('account.email.label'), email);
  await device.pressButton(t('account.email.submit'));
  await device.getText(t('account.code.title')).waitFor();
  await device.fillField(
    t('account.code.label'),
    readSignInCode(backend, email),
  );
  await device.getText(t('account.upload.title')).waitFor();
  await saveScreenshot(device, 'upload-other-account');
});
