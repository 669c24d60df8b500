import { screen } from '@testing-library/react-native';
import { createPickedFile } from '../../../../dev/fakes/createFakeFiles';
import {
  buildDailyEntries,
  buildDashboard,
  buildMetric,
  buildReminder,
} from '../../../../test/builders';
import { buildBackupText } from '../../../../test/fixtures/createBackupFixture';
import { createSubscriberPlatform } from '../../../../test/createSubscriberPlatform';
import { pressButton } from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';

const ROWS = {
  dashboards: [buildDashboard()],
  metrics: [buildMetric()],
  entries: buildDailyEntries([76, 75, 74]),
};
const BACKUP_TEXT = buildBackupText(ROWS);
const BACKUP_FILE = createPickedFile(BACKUP_TEXT);

async function renderAndPick(file, options = {}) {
  const app = await renderApp({ path: 'restore', ...options });
  app.platform.files.setPickedFile(file);
  await pressButton('Choose a backup file');
  return app;
}

it.each([
  ['the first launch', undefined, 'restore a backup'],
  ['Settings', 'settings', 'Restore a backup'],
])('opens from %s', async (_screen, path, label) => {
  await renderApp({ path });

  await pressButton(label);

  expect(await screen.findByText('Bring your numbers back')).toBeOnTheScreen();
});

it('shows what the backup holds', async () => {
  await renderAndPick(
    createPickedFile(
      buildBackupText({ ...ROWS, reminders: [buildReminder()] }),
    ),
  );

  expect(await screen.findByText('1 metric · 3 values')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reminders: 1')).toBeOnTheScreen();
});

it('changes nothing before the user confirms', async () => {
  const { services } = await renderAndPick(BACKUP_FILE);

  await screen.findByRole('button', { name: 'Restore' });

  expect(services.repositories.dashboards.listRows()).toEqual([]);
});

it('counts the restored rows', async () => {
  await renderAndPick(BACKUP_FILE, { rows: { ...ROWS, entries: [] } });

  await pressButton('Restore');

  expect(await screen.findByLabelText('Added: 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Already here: 2')).toBeOnTheScreen();
});

it('leads to the restored dashboards', async () => {
  await renderAndPick(BACKUP_FILE);

  await pressButton('Restore');
  await pressButton('Go to dashboards');

  expect(
    await screen.findByRole('button', { name: /^Fitness, / }),
  ).toBeOnTheScreen();
});

it('says so when the device already has every row', async () => {
  await renderAndPick(BACKUP_FILE, { rows: ROWS });

  await pressButton('Restore');

  expect(await screen.findByText('Already up to date')).toBeOnTheScreen();
});

it('stays as it is when the picker is cancelled', async () => {
  await renderAndPick(null);

  expect(
    await screen.findByRole('button', {
      name: 'Choose a backup file',
      busy: false,
    }),
  ).toBeOnTheScreen();
});

it.each([
  ['This is not a Rangeline backup', createPickedFile('Dashboard,Metric')],
  ['This backup is incomplete', createPickedFile(BACKUP_TEXT.slice(0, -50))],
  [
    'This backup needs a newer app',
    createPickedFile(buildBackupText({ version: 2 })),
  ],
  ['A backup is 150 MB at most', { ...BACKUP_FILE, byteCount: 160_000_000 }],
  [
    'The problem is at “entries.0.id”',
    createPickedFile(buildBackupText({ entries: [{}] })),
  ],
])('refuses a file with "%s" and stores nothing', async (message, file) => {
  const { services } = await renderAndPick(file);

  expect(await screen.findByText(message, { exact: false })).toBeOnTheScreen();
  expect(services.repositories.dashboards.listRows()).toEqual([]);
});

it('asks an offline subscriber to connect', async () => {
  const { platform } = await createSubscriberPlatform();
  platform.network.setOnline(false);
  await renderAndPick(BACKUP_FILE, { platform });

  await pressButton('Restore');

  expect(
    await screen.findByText(/^You are offline. Your account has to sync/),
  ).toBeOnTheScreen();
});

it('can be stopped while it waits for the server', async () => {
  const { platform, server } = await createSubscriberPlatform();
  await renderAndPick(BACKUP_FILE, { platform });
  server.holdResponses();
  await pressButton('Restore');

  await pressButton('Cancel');
  await pressButton('Stop');

  expect(await screen.findByRole('button', { name: 'Restore' })).toBeEnabled();
});
