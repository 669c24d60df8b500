import type { DevBackend } from '../../dev/server/startDevBackend';
import {
  buildDashboard,
  buildEntry,
  buildMetric,
  METRIC_ID,
} from '../builders';
import {
  createEmail,
  readSignInCode,
  signInSubscriber,
} from './accountActions';
import { expect, test, type Device } from './harness';

const ROWS = { dashboards: [buildDashboard()], metrics: [buildMetric()] };

async function enterEmailAndCode(
  device: Device,
  backend: DevBackend,
  email: string,
) {
  await device.fillField('Email', email);
  await device.pressButton('Send code');
  await device.getText('Check your email').waitFor();
  await device.fillField('Six-digit code', readSignInCode(backend, email));
}

test('acceptance 11: a value added offline is pending, and reaches a second device after reconnecting', async ({
  openDevice,
  backend,
}) => {
  const firstDevice = await openDevice({ rows: ROWS });
  const secondDevice = await openDevice({ path: 'account' });
  const { email } = await signInSubscriber(firstDevice, backend);
  await signInSubscriber(secondDevice, backend, email);

  await firstDevice.setOnline(false);
  await firstDevice.openLink(`metrics/${METRIC_ID}/add`);
  await firstDevice.fillField('Value', '74.2');
  await firstDevice.pressButton('Save');
  await firstDevice.openLink('settings');
  await expect(firstDevice.getText('Offline')).toBeVisible();
  await expect(firstDevice.getText('Pending 1')).toBeVisible();

  await firstDevice.setOnline(true);
  await expect(firstDevice.getText(/^Synced /)).toBeVisible();

  await secondDevice.pressButton('Sync now');
  await secondDevice.pressButton('Back');
  await expect(secondDevice.getText(/^74\.2/).first()).toBeVisible();
});

test('a new phone gets the data and the subscription by signing in', async ({
  openDevice,
  backend,
}) => {
  const email = createEmail();
  const rows = { ...ROWS, entries: [buildEntry({ value: 71.5 })] };
  const oldPhone = await openDevice({ rows, path: 'settings' });
  await oldPhone.pressButton('Get Plus');
  await oldPhone.pressButton('Subscribe');
  await enterEmailAndCode(oldPhone, backend, email);
  await oldPhone.pressButton('Upload and sync');
  await expect(oldPhone.getText(/^Synced /)).toBeVisible();

  const newPhone = await openDevice({ path: 'sign-in' });
  await enterEmailAndCode(newPhone, backend, email);

  await expect(newPhone.getText(/^71\.5/).first()).toBeVisible();
});
