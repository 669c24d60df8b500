import {
  IMPORTING,
  REVOKED,
  SLOW,
  UNAVAILABLE,
} from '../../test/fixtures/connectionBuilders';
import { signInSubscriber } from '../../test/e2e/accountActions';
import { SAMPLE_IDS } from '../sampleData';
import { setSubscriptionActive } from '../server/testLogins';
import {
  linkSampleMetrics,
  serveConnections,
  serveProviders,
} from './connectionScenes';
import { test } from './harness';

test('list without services', async ({
  openDevice,
  saveScreenshot,
  backend,
  t,
}) => {
  const device = await openDevice({ dataSet: 'empty' });
  await device.page.route('**/connections', () => {});
  await signInSubscriber(device, backend);
  await device.openLink('connections');
  await saveScreenshot(device, 'list-loading');

  await device.setOnline(false);
  await saveScreenshot(device, 'list-offline-empty');

  await device.setOnline(true);
  await serveProviders(device, []);
  await device.getText(t('connections.empty.title')).waitFor();
  await saveScreenshot(device, 'list-none-available');
});

test('list with services', async ({ openDevice, saveScreenshot, backend }) => {
  const device = await openDevice();
  const { email } = await signInSubscriber(device, backend);
  await linkSampleMetrics(device);
  await serveConnections(device, {
    'demo-scale': {},
    'demo-meter': UNAVAILABLE,
    'demo-bank': REVOKED,
  });
  await device.openLink('connections');
  await saveScreenshot(device, 'list-active-error-revoked');

  await serveConnections(device, {
    'demo-scale': IMPORTING,
    'demo-meter': SLOW,
  });
  await saveScreenshot(device, 'list-importing-slow');

  await device.setOnline(false);
  await saveScreenshot(device, 'list-offline');

  await setSubscriptionActive(backend, email, false);
  await device.setOnline(true);
  await device.getButton(/Rangeline Plus/).waitFor();
  await saveScreenshot(device, 'list-expired');
});

test('one connection', async ({ openDevice, saveScreenshot, backend }) => {
  const device = await openDevice();
  await signInSubscriber(device, backend);
  await linkSampleMetrics(device);
  await serveConnections(device, { 'demo-scale': IMPORTING });
  await device.openLink('connections/demo-scale');
  await saveScreenshot(device, 'connection-importing');

  await serveConnections(device, {
    'demo-scale': { deniedStreamKeys: ['muscle-mass'] },
  });
  await saveScreenshot(device, 'connection-active');

  await serveConnections(device, {
    'demo-scale': { ...UNAVAILABLE, errorCode: 'access_refused' },
  });
  await saveScreenshot(device, 'connection-refused');

  await serveConnections(device, { 'demo-scale': REVOKED });
  await saveScreenshot(device, 'connection-revoked');

  await device.pressButton(/Disconnect|Trennen/);
  await saveScreenshot(device, 'connection-disconnect');
});

test('notices on metrics', async ({ openDevice, saveScreenshot, backend }) => {
  const device = await openDevice();
  await signInSubscriber(device, backend);
  await linkSampleMetrics(device);
  await serveConnections(device, {
    'demo-scale': REVOKED,
    'demo-bank': UNAVAILABLE,
    'demo-meter': {},
  });
  await saveScreenshot(device, 'notice-home');

  await device.openLink(`dashboards/${SAMPLE_IDS.fitness}`);
  await saveScreenshot(device, 'notice-tiles');

  await device.openLink(`metrics/${SAMPLE_IDS.weight}`);
  await saveScreenshot(device, 'notice-detail');

  const importProgress = {
    ...IMPORTING.importProgress,
    fractionsByMetricId: { [SAMPLE_IDS.weight]: 0.78 },
  };
  await serveConnections(device, {
    'demo-scale': { ...IMPORTING, importProgress },
  });
  await saveScreenshot(device, 'notice-importing');
});
