import { buildEntry } from '../../test/builders';
import { signInSubscriber, syncDevice } from '../../test/e2e/accountActions';
import { SAMPLE_IDS } from '../sampleData';
import { setSubscriptionActive } from '../server/testLogins';
import { test } from './harness';

test('account and sync states', async ({
  openDevice,
  saveScreenshot,
  backend,
  t,
}) => {
  const device = await openDevice({ path: 'settings' });
  const handle = await device.getHandle();

  async function saveState(name: string): Promise<void> {
    await device.openLink('settings');
    await saveScreenshot(device, `settings-${name}`);
    await device.openLink('account');
    await saveScreenshot(device, `account-${name}`);
  }

  async function saveEntry(note: string): Promise<void> {
    await handle.evaluate(
      ({ services }, entry) => services.tracker.saveRows({ entries: [entry] }),
      buildEntry({ metricId: SAMPLE_IDS.weight, note }),
    );
  }

  await saveState('free');

  const { email } = await signInSubscriber(device, backend);
  await saveState('synced');

  await handle.evaluate(({ services }) =>
    services.sync.store.setState({
      isSyncing: true,
      progress: {
        direction: 'download',
        completedCount: 41_000,
        totalCount: 100_000,
      },
    }),
  );
  await saveState('first-sync');
  await syncDevice(device);

  await device.setOnline(false);
  await saveEntry('Added offline');
  await saveState('offline');
  await device.pressButton(t('account.signOut.action'));
  await saveScreenshot(device, 'account-sign-out');
  await device.pressButton(t('common.cancel'));

  await device.page.route('**/sync/push', route => route.abort());
  await device.setOnline(true);
  await syncDevice(device);
  await saveState('retrying');
  await device.page.unrouteAll();

  await saveEntry('The server refuses \0');
  await syncDevice(device);
  await saveState('rejected');

  await setSubscriptionActive(backend, email, false);
  await syncDevice(device);
  await saveState('expired');
});
