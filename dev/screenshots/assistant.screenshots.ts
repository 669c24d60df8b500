import { buildToken } from '../../test/fixtures/assistantBuilders';
import { signInSubscriber, syncDevice } from '../../test/e2e/accountActions';
import { createHttpClient } from '../../test/server/httpClient';
import { SAMPLE_IDS } from '../sampleData';
import { setSubscriptionActive } from '../server/testLogins';
import { test } from './harness';

const TOKEN_NAMES = {
  en: 'Laptop assistant',
  de: 'Gesundheitsassistent am Arbeitsrechner 2',
};

const OTHER_TOKENS = [
  buildToken({ name: 'Kitchen speaker', scopes: ['write'] }),
  buildToken({
    name: 'Running coach',
    scopes: ['read'],
    expiresAt: '2026-12-31T08:00:00.000Z',
    lastUsedAt: '2026-12-28T18:00:00.000Z',
  }),
];

test('list without tokens', async ({
  openDevice,
  saveScreenshot,
  backend,
  t,
}) => {
  const device = await openDevice({ dataSet: 'empty' });
  await device.page.route('**/tokens', () => {});
  await signInSubscriber(device, backend);
  await device.openLink('ai-access');
  await saveScreenshot(device, 'list-loading');

  await device.setOnline(false);
  await device.getText(t('common.request.offline.title')).waitFor();
  await saveScreenshot(device, 'list-offline-empty');

  await device.page.route('**/tokens', route => route.fulfill({ status: 503 }));
  await device.setOnline(true);
  await device.getText(t('common.request.failed.title')).waitFor();
  await saveScreenshot(device, 'list-error');
});

test('list with tokens', async ({
  openDevice,
  saveScreenshot,
  backend,
  language,
  t,
}) => {
  const name = TOKEN_NAMES[language];
  const usedToken = buildToken({
    name,
    expiresAt: '2027-03-01T08:00:00.000Z',
    lastUsedAt: '2027-01-09T09:37:00.000Z',
  });
  const device = await openDevice({ dataSet: 'empty' });
  await device.page.route('**/tokens', route =>
    route.fulfill({ json: { tokens: [usedToken, ...OTHER_TOKENS] } }),
  );
  const { email } = await signInSubscriber(device, backend);
  await device.openLink('settings');
  await device.getText(t('assistant.tokenCount', { count: 3 })).waitFor();
  await saveScreenshot(device, 'settings');

  await device.getText(t('assistant.title')).click();
  await saveScreenshot(device, 'list');

  await device.pressButton(t('assistant.revoke.spokenLabel', { name }));
  await saveScreenshot(device, 'list-revoke');

  await device.pressButton(t('common.cancel'));
  await device.setOnline(false);
  await device.getText(t('common.request.offline.lastKnown')).waitFor();
  await saveScreenshot(device, 'list-offline');

  await setSubscriptionActive(backend, email, false);
  await device.setOnline(true);
  await device.getButton(t('common.renewSubscription')).waitFor();
  await saveScreenshot(device, 'list-lapsed');
});

test('new token', async ({
  openDevice,
  saveScreenshot,
  backend,
  language,
  t,
}) => {
  const device = await openDevice({ dataSet: 'empty' });
  await signInSubscriber(device, backend);
  await device.openLink('ai-access');
  await device.getText(t('assistant.empty.title')).waitFor();
  await saveScreenshot(device, 'list-empty');

  await device.pressButton(t('assistant.newToken'));
  await saveScreenshot(device, 'editor');

  await device.toggleSwitch(t('assistant.scopes.read.title'));
  await device.toggleSwitch(t('assistant.scopes.write.title'));
  await device.pressButton(t('assistant.editor.create'));
  await saveScreenshot(device, 'editor-invalid');

  await device.toggleSwitch(t('assistant.scopes.write.title'));
  await device.fillField(t('assistant.editor.name'), TOKEN_NAMES[language]);
  await saveScreenshot(device, 'editor-write-only');

  await device.pressButton(t('assistant.editor.create'));
  await device.getText(t('assistant.created.title')).waitFor();
  await saveScreenshot(device, 'created');

  await device.pressButton(t('common.done'));
  await saveScreenshot(device, 'created-leave');

  await device.pressButton(t('common.cancel'));
  await device.selectOption(t('assistant.created.token.label'));
  await device.pressButton(t('assistant.created.token.copy'));
  await saveScreenshot(device, 'created-copied');
});

test('value from an assistant', async ({
  openDevice,
  saveScreenshot,
  backend,
  t,
}) => {
  const device = await openDevice({ path: `metrics/${SAMPLE_IDS.weight}` });
  const login = await signInSubscriber(device, backend);
  const { body } = await createHttpClient(backend.url, login.token).post(
    '/tokens',
    { name: 'Laptop', scopes: ['write'] },
  );
  await createHttpClient(backend.url, body.token).post(
    `/assistant/metrics/${SAMPLE_IDS.weight}/entries`,
    { value: 74 },
  );
  await syncDevice(device);
  await device
    .getText(new RegExp(t('sources.origins.assistant')))
    .scrollIntoViewIfNeeded();
  await saveScreenshot(device, 'value');
});
