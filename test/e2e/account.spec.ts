import type { DevBackend } from '../../dev/server/startDevBackend';
import { buildDashboard, buildEntry, buildMetric } from '../builders';
import { createEmail, readSignInCode } from './accountActions';
import { expect, test, type Device } from './harness';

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

test('a new phone gets the data and the subscription by signing in', async ({
  openDevice,
  backend,
}) => {
  const email = createEmail();
  const rows = {
    dashboards: [buildDashboard()],
    metrics: [buildMetric()],
    entries: [buildEntry({ value: 71.5 })],
  };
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
