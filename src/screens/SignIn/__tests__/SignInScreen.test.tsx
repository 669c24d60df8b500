import { act, screen, waitFor } from '@testing-library/react-native';
import { buildDashboard } from '../../../../test/builders';
import {
  createServerPlatform,
  createSubscriberPlatform,
} from '../../../../test/createSubscriberPlatform';
import { createSyncFixture } from '../../../../test/fixtures/createSyncFixture';
import { fillField, pressButton } from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';

const ROWS = { dashboards: [buildDashboard({ name: 'Fitness' })] };

async function renderSignIn(rows = {}) {
  const { platform, server, account } = createServerPlatform();
  const { services } = await renderApp({ platform, rows, path: 'sign-in' });
  return { platform, server, account, session: services.session };
}

async function submitEmail(email = 'name@example.com') {
  await fillField('Email', email);
  await pressButton('Send code');
}

async function submitEmailAndCode(email?: string, code = '123456') {
  await submitEmail(email);
  await fillField('Six-digit code', code);
}

afterEach(() => {
  jest.useRealTimers();
});

it('accepts " Name@Example.com " and a pasted "123 456"', async () => {
  await renderSignIn();

  await submitEmailAndCode(' Name@Example.com ', '123 456');
  await pressButton('Settings');

  expect(await screen.findByText('name@example.com')).toBeOnTheScreen();
});

it('explains an incomplete email address', async () => {
  await renderSignIn();

  await submitEmail('name@example');

  expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
});

it('says that the device is offline', async () => {
  const { platform } = await renderSignIn();
  await act(async () => platform.network.setOnline(false));

  await submitEmail();

  expect(await screen.findByText(/^You are offline/)).toBeOnTheScreen();
});

it('explains a wrong code', async () => {
  await renderSignIn();

  await submitEmailAndCode('name@example.com', '654321');

  expect(await screen.findByText(/^That code is wrong/)).toBeOnTheScreen();
});

it('sends a new code after 30 seconds', async () => {
  const { server } = await renderSignIn();
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  await submitEmail();
  await screen.findByText('New code in 30 s');

  act(() => jest.advanceTimersByTime(30_000));
  await pressButton('Send a new code');

  expect(server.requests.map(({ endpoint }) => endpoint)).toEqual([
    'POST /auth/request',
    'POST /auth/request',
  ]);
});

it('keeps the address when the user goes back to change it', async () => {
  await renderSignIn();
  await submitEmail('nmae@example.com');

  await pressButton('Change email');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('nmae@example.com');
});

it('uploads the data of the device once the user agrees', async () => {
  const { account } = await renderSignIn(ROWS);
  account.setSubscriptionActive(true);
  await submitEmailAndCode();

  await pressButton('Upload and sync');

  await waitFor(() =>
    expect(account.listRows().dashboards).toMatchObject([{ name: 'Fitness' }]),
  );
});

it('signs out without any other request when the user declines the upload', async () => {
  const { server, session } = await renderSignIn(ROWS);
  await submitEmailAndCode();

  await pressButton(/^Don’t upload/);

  expect(session.store.getState().account).toBeNull();
  expect(server.requests.map(({ endpoint }) => endpoint)).toEqual([
    'POST /auth/request',
    'POST /auth/verify',
    'POST /auth/sign-out',
  ]);
});

it('warns that the device last synced with another account', async () => {
  const { device } = await createSyncFixture();
  await device.signIn.signOut();
  await renderApp({ platform: device.platform, path: 'sign-in' });

  await submitEmailAndCode('other@example.com');

  expect(
    await screen.findByText(/last synced with name@example.com/),
  ).toBeOnTheScreen();
});

it('fills in the address after a session expires', async () => {
  const { platform, account } = await createSubscriberPlatform();
  account.endSessions();
  await renderApp({ platform, path: 'settings' });

  await pressButton('Sign in');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('name@example.com');
});
