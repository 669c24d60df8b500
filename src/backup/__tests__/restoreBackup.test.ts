import type { Entry } from '@rangeline/core';
import {
  buildEntry,
  buildReminder,
  DASHBOARD_ID,
  NOW,
} from '../../../test/builders';
import {
  buildBackupText,
  createBackupFixture,
  exportText,
  launchServices,
  restoreText,
} from '../../../test/fixtures/createBackupFixture';
import {
  listVisibleEntries,
  listVisibleValues,
} from '../../../test/fixtures/createTrackerFixture';

const MARCH = '2026-03-01T00:00:00.000Z';
const APRIL = '2026-04-01T00:00:00.000Z';
const FUTURE = '2030-01-01T00:00:00.000Z';

/** A device and a backup that hold different versions of one entry. */
function createConflict(
  storedFields: Partial<Entry>,
  backupFields: Partial<Entry>,
) {
  const entry = buildEntry();
  return {
    device: createBackupFixture({ entries: [{ ...entry, ...storedFields }] }),
    text: buildBackupText({ entries: [{ ...entry, ...backupFields }] }),
  };
}

it.each([
  ['a newer stored version', { updatedAt: APRIL }, { updatedAt: MARCH }, 1],
  [
    'a newer version in the backup',
    { updatedAt: MARCH },
    { updatedAt: APRIL },
    2,
  ],
  [
    'the stored version in a tie',
    { updatedAt: MARCH },
    { updatedAt: MARCH },
    1,
  ],
  [
    "the user's edit over a newer import",
    { updatedAt: MARCH, isUserEdited: true },
    { updatedAt: APRIL },
    1,
  ],
])('prefers %s', async (_winner, storedFields, backupFields, expectedValue) => {
  const { device, text } = createConflict(
    { ...storedFields, value: 1 },
    { ...backupFields, value: 2 },
  );

  await restoreText(device, text);

  expect(listVisibleValues(device)).toEqual([expectedValue]);
});

it('keeps one copy of an entry that the backup has in another month', async () => {
  const { device, text } = createConflict(
    { recordedAt: MARCH },
    { recordedAt: APRIL, updatedAt: APRIL },
  );

  await restoreText(device, text);

  expect(listVisibleEntries(device)).toMatchObject([{ recordedAt: APRIL }]);
});

it('restores a tombstoned entry as a new edit', async () => {
  const { device, text } = createConflict(
    { updatedAt: APRIL, deletedAt: APRIL },
    { updatedAt: MARCH, value: 2 },
  );

  await restoreText(device, text);

  expect(listVisibleEntries(device)).toMatchObject([
    { value: 2, updatedAt: NOW },
  ]);
});

it('restores a deleted dashboard with its values', async () => {
  const device = createBackupFixture({ entries: [buildEntry({ value: 74 })] });
  const text = await exportText(device);
  device.tracker.deleteDashboard(DASHBOARD_ID);

  await restoreText(device, text);

  expect(listVisibleValues(device)).toEqual([74]);
});

it('keeps a value that the backup lacks', async () => {
  const device = createBackupFixture({ entries: [buildEntry({ value: 74 })] });

  await restoreText(device, buildBackupText({ entries: [] }));

  expect(listVisibleValues(device)).toEqual([74]);
});

it.each([
  ['an update', {}, { updatedAt: APRIL }],
  ['an undeletion', { deletedAt: MARCH }, {}],
  [
    'an undeletion from a clock that was ahead',
    { deletedAt: MARCH },
    { updatedAt: FUTURE },
  ],
])(
  'writes nothing when it repeats %s',
  async (_change, storedFields, backupFields) => {
    const { device, text } = createConflict(storedFields, backupFields);
    await restoreText(device, text);
    const expectedWriteCount = device.platform.storage.getWriteCount();

    await restoreText(device, text);

    expect(device.platform.storage.getWriteCount()).toBe(expectedWriteCount);
  },
);

it.each([0, 1, 2, 3, 4])(
  'completes a restore that failed after %i writes',
  async writeCount => {
    const text = buildBackupText({
      entries: [
        buildEntry({ value: 3, recordedAt: MARCH }),
        buildEntry({ value: 4, recordedAt: APRIL }),
      ],
    });
    const device = launchServices();
    device.platform.storage.failAfterWrites(writeCount);
    await expect(restoreText(device, text)).rejects.toMatchObject({
      code: 'storageFailed',
    });
    device.platform.storage.stopFailing();

    await restoreText(device, text);

    expect(listVisibleValues(launchServices(device.platform))).toEqual([4, 3]);
  },
);

it('keeps the stored version of a reminder', async () => {
  const reminder = buildReminder({ time: '09:00' });
  const device = createBackupFixture();
  device.reminders.saveReminders([{ ...reminder, time: '18:00' }]);

  await restoreText(device, buildBackupText({ reminders: [reminder] }));

  expect(device.reminders.store.getState().reminders).toMatchObject([
    { time: '18:00' },
  ]);
});

it('schedules a restored reminder on a phone that was never asked for permission', async () => {
  const device = launchServices();

  await restoreText(device, buildBackupText({ reminders: [buildReminder()] }));
  await device.reminderScheduler.reconcileSchedule();

  expect(device.platform.notifications.listTriggers()).toMatchObject([
    { title: 'Weight' },
  ]);
});
