import type { TFunction } from 'i18next';
import { signInSubscriber } from '../../test/e2e/accountActions';
import { getConsentButton } from '../../test/e2e/connectionActions';
import { delayResponse } from '../providers/faults';
import { test } from './harness';

const name = 'Demo Scale';

function getConnectLabel(t: TFunction): string {
  const action = t('connections.actions.connect');
  return t('connections.actions.spoken', { action, name });
}

test('from the list to the chart', async ({
  openDevice,
  saveScreenshot,
  backend,
  t,
}) => {
  const device = await openDevice({ dataSet: 'empty' });
  await signInSubscriber(device, backend);
  await device.openLink('connections');
  await device.getText(name).waitFor();
  await saveScreenshot(device, '1-available');

  await device.pressButton(/^Demo Scale, /);
  await saveScreenshot(device, '2-service');

  await device.pressButton(getConnectLabel(t));
  await getConsentButton(device, 'Allow').click({ trial: true });
  await saveScreenshot(device, '3-consent');

  await getConsentButton(device, 'Allow').click();
  await device.getText(t('connections.activity.nothingNew')).waitFor();
  await saveScreenshot(device, '4-connected');

  await device.pressButton(t('sources.track.title', { name: 'Body weight' }));
  await saveScreenshot(device, '5-prefilled-metric');

  const [scale] = backend.fakeProviders.providers;
  scale.injectFault('samples', delayResponse(6000), { requestCount: 1 });
  await device.pressButton(t('common.save'));
  await device.page.getByRole('progressbar').waitFor();
  await saveScreenshot(device, '6-first-import');

  await device.getButton(/, Demo Scale$/).waitFor();
  await device.page.getByRole('progressbar').waitFor({ state: 'hidden' });
  await saveScreenshot(device, '7-chart');
});

test('without access', async ({ openDevice, saveScreenshot, backend, t }) => {
  const device = await openDevice({ dataSet: 'empty' });
  await signInSubscriber(device, backend);
  await device.openLink('connections');
  await device.pressButton(getConnectLabel(t));
  await getConsentButton(device, 'Deny').click();
  await device.getText(t('authorization.failures.denied.title')).waitFor();
  await saveScreenshot(device, 'denied');

  await device.page.route('**/start', route => route.abort());
  await device.pressButton(t('common.tryAgain'));
  await device.getText(t('authorization.failures.unknown.title')).waitFor();
  await saveScreenshot(device, 'failed');

  await device.page.route('**/start', () => {});
  await device.pressButton(t('common.tryAgain'));
  await saveScreenshot(device, 'loading');

  await device.pressButton(t('common.back'));
  await saveScreenshot(device, 'cancelled');
});
