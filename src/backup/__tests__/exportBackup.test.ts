import {
  buildDashboard,
  buildEntry,
  buildMetric,
  buildMilestone,
  buildReminder,
  NOW,
} from '../../../test/builders';
import {
  createBackupFixture,
  createSyncedBackupFixture,
  exportText,
  ignoreProgress,
} from '../../../test/fixtures/createBackupFixture';
import { exportData } from '../exportData';

jest.mock('../backupFormat', () => ({
  ...jest.requireActual('../backupFormat'),
  MAX_BACKUP_BYTE_COUNT: 10_000,
}));

it('shares a JSON file that is named after the day', async () => {
  const device = createBackupFixture();

  await exportText(device);

  expect(device.platform.files.sharedFiles).toMatchObject([
    { name: 'rangeline-backup-2027-01-09.json', mimeType: 'application/json' },
  ]);
});

it('states the format, its version and the time of the export', async () => {
  const text = await exportText(createBackupFixture());

  expect(JSON.parse(text)).toMatchObject({
    format: 'rangeline-backup',
    version: 1,
    exportedAt: '2027-01-09T09:41:00.000Z',
  });
});

it('omits a deleted entry', async () => {
  const device = createBackupFixture({
    entries: [
      buildEntry({ value: 74 }),
      buildEntry({ value: 99, deletedAt: NOW }),
    ],
  });

  expect(JSON.parse(await exportText(device)).entries).toMatchObject([
    { value: 74 },
  ]);
});

it.each([
  ['metric', { metrics: [buildMetric({ deletedAt: NOW })] }],
  ['dashboard', { dashboards: [buildDashboard({ deletedAt: NOW })] }],
])('omits the descendants of a deleted %s', async (_parent, rows) => {
  const device = createBackupFixture({
    ...rows,
    entries: [buildEntry()],
    milestones: [buildMilestone()],
  });
  device.reminders.saveReminders([buildReminder()]);

  expect(JSON.parse(await exportText(device))).toMatchObject({
    metrics: [],
    entries: [],
    milestones: [],
    reminders: [],
  });
});

it('computes the status of a milestone from the entries', async () => {
  const device = createBackupFixture({
    milestones: [buildMilestone({ targetValue: 70 })],
    entries: [buildEntry({ value: 69 })],
  });

  expect(JSON.parse(await exportText(device)).milestones).toMatchObject([
    { status: 'achieved' },
  ]);
});

it('escapes characters outside ASCII', async () => {
  const device = createBackupFixture({
    entries: [buildEntry({ note: 'Café 🏃' })],
  });

  expect(await exportText(device)).toContain('"Caf\\u00e9 \\ud83c\\udfc3"');
});

it('contains neither the session token nor the email address', async () => {
  const { device, account } = await createSyncedBackupFixture();

  const text = await exportText(device);

  expect(text).not.toContain([...account.tokens][0]);
  expect(text).not.toContain('name@example.com');
});

it('refuses a backup that would be too large to restore', async () => {
  const device = createBackupFixture({
    entries: Array.from({ length: 100 }, () => buildEntry()),
  });

  await expect(exportText(device)).rejects.toMatchObject({
    code: 'exportTooLarge',
  });
});

it('deletes the incomplete file when a write fails', async () => {
  const device = createBackupFixture();
  device.platform.files.failWrites();

  await expect(
    exportData(device, 'backup', ignoreProgress),
  ).rejects.toMatchObject({ code: 'writeFailed' });

  expect(device.platform.files.listTemporaryFileNames()).toEqual([]);
});

it('shares nothing after it is cancelled', async () => {
  const device = createBackupFixture();
  const reportProgress = () => Promise.reject(new Error('Cancelled'));

  await expect(exportData(device, 'backup', reportProgress)).rejects.toThrow();

  expect(device.platform.files.sharedFiles).toEqual([]);
});
