import { act, screen } from '@testing-library/react-native';
import { FakeHttpError } from '../../../../dev/fakes/server/FakeHttpError';
import {
  buildDashboard,
  buildMetric,
  METRIC_ID,
} from '../../../../test/builders';
import {
  createConnectionsFixture,
  REDIRECT_URI,
} from '../../../../test/fixtures/createConnectionsFixture';
import { getWebViewProps } from '../../../../test/fakeViews';
import {
  fillField,
  pressButton,
  selectOption,
} from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';

const CALLBACK_URL = `${REDIRECT_URI}?code=123&state=abc`;
const COMPLETE_ENDPOINT = 'POST /connections/demo-scale/complete';

async function openConsentPage() {
  const fixture = await createConnectionsFixture(null);
  await renderApp({ platform: fixture.platform, path: 'connections' });
  await pressButton('Connect Demo Scale');
  await screen.findByText('scale.example');
  return fixture;
}

async function navigateWebView(...urls: string[]) {
  const { onNavigate } = getWebViewProps();
  await act(async () => urls.forEach(url => onNavigate(url)));
}

it('covers the page until it has loaded', async () => {
  await openConsentPage();
  const loadingText = screen.getByText('Opening Demo Scale');

  act(() => getWebViewProps().onLoadEnd());

  expect(loadingText).not.toBeOnTheScreen();
});

it('shows the host of the current page', async () => {
  await openConsentPage();

  await navigateWebView('https://login.example/password');

  expect(screen.getByText('login.example')).toBeOnTheScreen();
});

it('leads to the choice of what to track after access is allowed', async () => {
  await openConsentPage();

  await navigateWebView(CALLBACK_URL);

  expect(
    await screen.findByRole('button', { name: 'Track Body weight' }),
  ).toBeOnTheScreen();
});

it('returns to the unsaved metric whose editor asked for a service', async () => {
  const { platform } = await createConnectionsFixture(null);
  await renderApp({
    platform,
    rows: { dashboards: [buildDashboard()], metrics: [buildMetric()] },
    path: `metric-editor?metricId=${METRIC_ID}`,
  });
  await fillField('Name', 'Mass');
  await selectOption('A service');
  await pressButton(/Connect a service/);
  await pressButton('Connect Demo Scale');

  await navigateWebView(CALLBACK_URL);

  expect(await screen.findByText('Choose what to import')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mass');
});

it('sends only the callback URL, and only once', async () => {
  const { listRequests } = await openConsentPage();

  await navigateWebView(
    'https://login.example/?code=9',
    CALLBACK_URL,
    CALLBACK_URL,
  );

  expect(listRequests(COMPLETE_ENDPOINT)).toMatchObject([
    { body: { callbackUrl: CALLBACK_URL } },
  ]);
});

it.each([
  [400, 'authorization_denied', 'Access not allowed'],
  [400, 'authorization_expired', 'That took too long'],
  [409, 'provider_account_mismatch', 'That is a different account'],
  [502, 'provider_unavailable', 'Demo Scale is not answering'],
  [402, 'subscription_required', 'Rangeline Plus has expired'],
])('explains %i %s as "%s"', async (status, code, expectedTitle) => {
  const { server } = await openConsentPage();
  server.addRoute(COMPLETE_ENDPOINT, () => {
    throw new FakeHttpError(status, code);
  });

  await navigateWebView(CALLBACK_URL);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it('starts a new authorization after the page fails to load', async () => {
  const { listRequests } = await openConsentPage();
  act(() => getWebViewProps().onLoadError());

  await pressButton('Try again');

  expect(listRequests('POST /connections/demo-scale/start')).toHaveLength(2);
});

it('confirms that closing the page changed nothing', async () => {
  await openConsentPage();

  await pressButton('Back');

  expect(
    await screen.findByText('Cancelled. Nothing was changed.'),
  ).toBeOnTheScreen();
});
