import { createPickedFile } from '../../../dev/fakes/createFakeFiles';
import {
  buildEntry,
  buildMetric,
  buildReminder,
  NOW,
} from '../../../test/builders';
import {
  buildBackupText,
  ignoreProgress,
  readBackupText,
} from '../../../test/fixtures/createBackupFixture';
import { readBackup } from '../readBackup';

const UNKNOWN_ID = '00000000-0000-4000-8000-00000000ffff';
const ENTRY = buildEntry({ note: 'Café\nsecond line' });
const BACKUP_TEXT = buildBackupText({ entries: [ENTRY] });

it.each([
  ['a byte-order mark', `\uFEFF${BACKUP_TEXT}`],
  ['CRLF', BACKUP_TEXT.replaceAll('\n', '\r\n')],
  ['trailing blank lines', `${BACKUP_TEXT}\n\n`],
  ['no whitespace', JSON.stringify(JSON.parse(BACKUP_TEXT))],
])('reads a backup that was saved again with %s', async (_change, text) => {
  const { entries } = await readBackupText(text);

  expect(entries).toEqual([ENTRY]);
});

it.each([
  ['an empty file', 'empty', ''],
  ['a CSV export', 'notBackup', '\uFEFFDashboard,Metric\r\nFitness,Weight'],
  ['an image', 'notBackup', '\uFFFDPNG\r\n\u001A\n\0\0'],
  ["another app's JSON", 'notBackup', '{"version": 1, "entries": []}'],
  ['JSON that is no object', 'notBackup', 'null'],
  [
    'half of a backup',
    'truncated',
    BACKUP_TEXT.slice(0, BACKUP_TEXT.length / 2),
  ],
  [
    'a backup without its last character',
    'truncated',
    BACKUP_TEXT.slice(0, -1),
  ],
  ['a backup with a missing comma', 'malformed', BACKUP_TEXT.replace(',', '')],
  [
    'a backup with text after its end',
    'malformed',
    `${BACKUP_TEXT}\nSent from my phone`,
  ],
  ['version 2', 'newerVersion', '{"format": "rangeline-backup", "version": 2}'],
])('refuses %s as %s', async (_file, code, text) => {
  await expect(readBackupText(text)).rejects.toMatchObject({ code });
});

it.each([
  ['a version as text', 'version', { version: '1' }],
  ['a missing table', 'entries', { entries: undefined }],
  [
    'a value as text',
    'entries.0.value',
    { entries: [{ ...ENTRY, value: '74,2' }] },
  ],
  [
    'an inverted range',
    'metrics.0.rangeMin',
    { metrics: [buildMetric({ rangeMin: 80, rangeMax: 75 })] },
  ],
  [
    'an invalid time',
    'reminders.0.time',
    { reminders: [buildReminder({ time: '25:00' })] },
  ],
  ['a repeated id', 'entries.1.id', { entries: [ENTRY, ENTRY] }],
  [
    'a metric without its dashboard',
    'metrics.0.dashboardId',
    { dashboards: [] },
  ],
  [
    'an entry without its metric',
    'entries.0.metricId',
    { entries: [buildEntry({ metricId: UNKNOWN_ID })] },
  ],
  [
    'a tombstone',
    'metrics.0.deletedAt',
    { metrics: [buildMetric({ deletedAt: NOW })] },
  ],
])('refuses %s and names %s', async (_fault, fieldPath, overrides) => {
  await expect(
    readBackupText(buildBackupText(overrides)),
  ).rejects.toMatchObject({ code: 'invalidField', fieldPath });
});

it('refuses a file over 150 MB without reading it', async () => {
  const file = {
    name: 'video.mov',
    byteCount: 150_000_001,
    readText: jest.fn(),
  };

  await expect(readBackup(file, ignoreProgress)).rejects.toMatchObject({
    code: 'tooLarge',
  });
  expect(file.readText).not.toHaveBeenCalled();
});

it('reads a file of exactly 150 MB', async () => {
  const file = { ...createPickedFile(BACKUP_TEXT), byteCount: 150_000_000 };

  await expect(readBackup(file, ignoreProgress)).resolves.toMatchObject({
    entries: [ENTRY],
  });
});

it('refuses a file that cannot be read', async () => {
  const file = {
    ...createPickedFile(BACKUP_TEXT),
    readText: () => Promise.reject(new Error('ENOENT')),
  };

  await expect(readBackup(file, ignoreProgress)).rejects.toMatchObject({
    code: 'unreadable',
  });
});

it('yields to the UI after every 5,000 entries', async () => {
  const entries = Array.from({ length: 12_500 }, () => buildEntry());
  const reportProgress = jest.fn();

  await readBackup(
    createPickedFile(buildBackupText({ entries })),
    reportProgress,
  );

  expect(reportProgress.mock.calls.flat()).toEqual([
    { step: 'reading' },
    { step: 'validating', fraction: 0.4 },
    { step: 'validating', fraction: 0.8 },
    { step: 'validating', fraction: 1 },
  ]);
});
