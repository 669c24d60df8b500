import { act, screen, waitFor } from '@testing-library/react-native';
import {
  buildDashboard,
  buildEntry,
  buildMetric,
  buildReminder,
} from '../../../../test/builders';
import { launchServices } from '../../../../test/fixtures/createBackupFixture';
import { createSubscriberPlatform } from '../../../../test/createSubscriberPlatform';
import { listVisibleValues } from '../../../../test/fixtures/createTrackerFixture';
import {
  fillField,
  pressButton,
  toggleSwitch,
} from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';

const ROWS = {
  dashboards: [buildDashboard()],
  metrics: [buildMetric()],
  entries: [buildEntry({ value: 74 })],
};

async function renderAsSubscriber(path = 'delete-all') {
  const { platform, server, account } = await createSubscriberPlatform();
  return {
    ...(await renderApp({ platform, rows: ROWS, path })),
    server,
    account,
  };
}

async function submitDeletion(label = 'Delete everything') {
  await fillField('Type DELETE to confirm', 'DELETE');
  await pressButton(label);
}

async function completeDeletion(label?: string) {
  await submitDeletion(label);
  await screen.findByText('All your data was deleted');
}

it.each(['', 'DELET', 'delete'])(
  'deletes nothing after typing %j',
  async text => {
    const { platform } = await renderApp({ rows: ROWS, path: 'delete-all' });

    await fillField('Type DELETE to confirm', text);
    await pressButton('Delete everything');

    expect(
      await screen.findByText('First type DELETE, in capital letters.'),
    ).toBeOnTheScreen();
    expect(listVisibleValues(launchServices(platform))).toEqual([74]);
  },
);

it('accepts the space that a keyboard adds after DELETE', async () => {
  await renderApp({ path: 'delete-all' });

  await fillField('Type DELETE to confirm', 'DELETE ');
  await pressButton('Delete everything');

  expect(
    await screen.findByText('All your data was deleted'),
  ).toBeOnTheScreen();
});

it('returns to the first launch', async () => {
  await renderApp({ rows: ROWS, path: 'settings' });
  await pressButton('Delete all data');

  await completeDeletion();

  expect(
    await screen.findByRole('button', { name: 'Create your first dashboard' }),
  ).toBeOnTheScreen();
});

it('cancels the notifications of reminders', async () => {
  const { platform, services } = await renderApp({
    rows: ROWS,
    path: 'delete-all',
  });
  await act(async () => {
    services.reminders.saveReminders([buildReminder()]);
    await services.reminderScheduler.requestPermission();
  });
  expect(platform.notifications.listTriggers()).toHaveLength(1);

  await completeDeletion();

  await waitFor(() =>
    expect(platform.notifications.listTriggers()).toEqual([]),
  );
});

it("empties the widgets' snapshot", async () => {
  const { platform } = await renderApp({ rows: ROWS, path: 'delete-all' });

  await completeDeletion();
  await act(async () => platform.lifecycle.enterBackground());

  expect(JSON.parse(platform.widgets.snapshots.at(-1)).metrics).toEqual([]);
});

it('deletes exported temporary files', async () => {
  const { platform } = await renderApp({ rows: ROWS, path: 'delete-all' });
  await platform.files.createTemporaryFile('backup.json');

  await completeDeletion();

  expect(platform.files.listTemporaryFileNames()).toEqual([]);
});

it('removes the session token', async () => {
  const { platform } = await renderAsSubscriber();

  await completeDeletion();

  expect(await platform.keystore.getToken()).toBeNull();
});

it('keeps the account by default', async () => {
  const { server } = await renderAsSubscriber();

  await completeDeletion();

  expect(server.requests.at(-1).endpoint).toBe('DELETE /account/data');
});

it('deletes the account when its switch is on', async () => {
  const { server } = await renderAsSubscriber();
  await toggleSwitch('Also delete my account');

  await completeDeletion('Delete account and data');

  expect(server.requests.at(-1).endpoint).toBe('DELETE /account');
});

it('opens from the account screen with the switch on', async () => {
  await renderAsSubscriber('account');

  await pressButton('Delete account');

  expect(
    await screen.findByRole('switch', { name: 'Also delete my account' }),
  ).toBeChecked();
});

it('says that the store subscription continues', async () => {
  await renderAsSubscriber();

  expect(
    await screen.findByText(/does not cancel a subscription/),
  ).toBeOnTheScreen();
});

it('says that nothing was deleted while offline', async () => {
  const { platform } = await renderAsSubscriber();
  await act(async () => platform.network.setOnline(false));

  await submitDeletion();

  expect(
    await screen.findByText(/^You are offline, so nothing was deleted/),
  ).toBeOnTheScreen();
});

it("says that the account's data stays once the session has ended", async () => {
  const { account } = await renderAsSubscriber();
  account.endSessions();

  await submitDeletion();

  expect(
    await screen.findByText(/the data in name@example.com stays/),
  ).toBeOnTheScreen();
});
