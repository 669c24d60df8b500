import { METRIC_ID, TODAY } from '../../../test/builders';
import {
  createBackupFixture,
  exportText,
  launchServices,
  restoreText,
  type BackupDevice,
} from '../../../test/fixtures/createBackupFixture';
import {
  buildHealthMetric,
  buildSample,
} from '../../../test/fixtures/createHealthFixture';
import {
  listVisibleEntries,
  listVisibleValues,
} from '../../../test/fixtures/createTrackerFixture';

async function importSteps(device: BackupDevice, stepCount: number) {
  const { health } = device.platform;
  health.updateSettings({ hasGeneratedSamples: false });
  health.addSample('steps', buildSample(stepCount, `${TODAY}T08:00:00Z`));
  await device.healthImport.linkMetric(METRIC_ID);
}

it('updates a restored health value instead of importing its day twice', async () => {
  const oldDevice = createBackupFixture({ metrics: [buildHealthMetric()] });
  await importSteps(oldDevice, 4000);
  const newDevice = launchServices();
  await restoreText(newDevice, await exportText(oldDevice));

  await importSteps(newDevice, 9000);

  expect(listVisibleValues(newDevice)).toEqual([9000]);
});

it("keeps the user's correction of a restored health value", async () => {
  const oldDevice = createBackupFixture({ metrics: [buildHealthMetric()] });
  await importSteps(oldDevice, 4000);
  const [entry] = listVisibleEntries(oldDevice);
  oldDevice.tracker.updateEntry(entry, { value: 5000 });
  const newDevice = launchServices();
  await restoreText(newDevice, await exportText(oldDevice));

  await importSteps(newDevice, 9000);

  expect(listVisibleValues(newDevice)).toEqual([5000]);
});

it('restores a deleted metric with the source that it had last', async () => {
  const device = createBackupFixture({ metrics: [buildHealthMetric()] });
  const text = await exportText(device);
  device.tracker.updateMetric(METRIC_ID, {
    source: 'external',
    sourceRef: 'tracker:steps',
    importStartDate: '2027-01-05',
  });
  device.tracker.deleteMetric(METRIC_ID);

  await restoreText(device, text);

  expect(device.repositories.metrics.getRow(METRIC_ID)).toMatchObject({
    source: 'external',
    sourceRef: 'tracker:steps',
    importStartDate: '2027-01-05',
    deletedAt: null,
  });
});
