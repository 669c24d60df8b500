import {
  buildDailyEntries,
  buildEntry,
  buildMilestone,
  buildReminder,
} from '../../../test/builders';
import {
  createBackupFixture,
  exportText,
  launchServices,
  restoreText,
  type BackupDevice,
} from '../../../test/fixtures/createBackupFixture';
import { listVisibleEntries } from '../../../test/fixtures/createTrackerFixture';
import { deleteAllData } from '../deleteAllData';

function listAllRows(device: BackupDevice) {
  const { dashboards, metrics, milestones } = device.repositories;
  return {
    dashboards: dashboards.listRows(),
    metrics: metrics.listRows(),
    milestones: milestones.listRows(),
    entries: listVisibleEntries(device),
    reminders: device.reminders.store.getState().reminders,
  };
}

it('restores identical data after a backup of 50 entries and delete all', async () => {
  const importedEntry = buildEntry({
    value: 61.9000015,
    note: 'Größe "1"\n🏃',
    utcOffsetMinutes: -300,
    origin: 'health',
    externalId: 'sample-1',
    isUserEdited: true,
  });
  const device = createBackupFixture({
    entries: [importedEntry, ...buildDailyEntries(Array(49).fill(-0.1))],
    milestones: [buildMilestone()],
  });
  device.reminders.saveReminders([buildReminder()]);
  const expectedRows = listAllRows(device);
  const text = await exportText(device);
  await deleteAllData(device, 'device');
  const erasedDevice = launchServices(device.platform);

  const { inserted } = await restoreText(erasedDevice, text);

  expect(inserted).toBe(54);
  expect(listAllRows(erasedDevice)).toEqual(expectedRows);
});

it('restores a history of several batches', async () => {
  const text = await exportText(
    createBackupFixture({ entries: buildDailyEntries(Array(5500).fill(1)) }),
  );
  const newDevice = launchServices();

  await restoreText(newDevice, text);

  expect(listVisibleEntries(newDevice)).toHaveLength(5500);
});
