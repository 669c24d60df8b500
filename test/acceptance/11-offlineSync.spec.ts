import { buildDashboard, buildMetric, METRIC_ID } from '../builders';
import { signInSubscriber } from '../e2e/accountActions';
import { expect, test } from '../e2e/harness';

const ROWS = { dashboards: [buildDashboard()], metrics: [buildMetric()] };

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
