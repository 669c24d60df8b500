import { getImportStartDate } from '@rangeline/core';
import { buildEntry, METRIC_ID, TODAY } from '../../../test/builders';
import {
  buildHealthMetric,
  buildSample,
  buildSleep,
  getValuesByDate,
} from '../../../test/fixtures/createHealthFixture';
import { createSyncFixture } from '../../../test/fixtures/createSyncFixture';
import {
  listVisibleEntries,
  listVisibleValues,
} from '../../../test/fixtures/createTrackerFixture';
import { createHealthImport } from '../createHealthImport';

const SEVEN_HOURS = buildSleep('2027-01-08T23:00Z', '2027-01-09T06:00Z');
const STEPS_ON_JANUARY_8 = buildSample(8000, '2027-01-08T08:00Z');
const STEPS_ON_JANUARY_9 = buildSample(4300, '2027-01-09T08:00Z');

/** Two devices of one account, whose health stores both hold `sample`. */
async function createDevices(healthType, sample) {
  const { account, device, addDevice } = await createSyncFixture({
    metrics: [buildHealthMetric(healthType)],
  });
  const [deviceA, deviceB] = [
    device,
    await addDevice('2027-01-09T10:00:00.000Z'),
  ].map(syncDevice => {
    syncDevice.platform.health.updateSettings({
      hasGeneratedSamples: false,
      addedSamples: { [healthType]: [sample] },
    });
    const healthImport = createHealthImport(syncDevice);
    healthImport.start();
    return { ...syncDevice, healthImport };
  });
  return { account, deviceA, deviceB };
}

async function syncInOrder(...devices) {
  for (const device of devices) {
    await device.sync.syncNow();
  }
}

/** Links the metric as the editor does, then writes the service's steps as the server does. */
async function linkService(device, account, stepsByDate) {
  const [{ dailyValues }] = device.tracker.store.getState().trackedMetrics;
  const importStartDate = getImportStartDate('sum', dailyValues, TODAY);
  device.tracker.updateMetric(METRIC_ID, {
    source: 'external',
    sourceRef: 'demo-tracker:steps',
    importStartDate,
  });
  await device.sync.syncNow();
  const entries = Object.entries(stepsByDate)
    .filter(([date]) => date >= importStartDate)
    .map(([date, value]) =>
      buildEntry({
        value,
        recordedAt: `${date}T08:00:00.000Z`,
        origin: 'external',
        externalId: date,
      }),
    );
  account.writeRows({ entries });
}

it('keeps one entry of 7 when two devices import the same 7 hours', async () => {
  const { deviceA, deviceB } = await createDevices('sleep', SEVEN_HOURS);
  await deviceA.healthImport.linkMetric(METRIC_ID);
  await deviceB.healthImport.linkMetric(METRIC_ID);

  await syncInOrder(deviceA, deviceB, deviceA);

  expect([deviceA, deviceB].map(listVisibleValues)).toEqual([[7], [7]]);
});

it('deletes a value on both devices although B imports it before it pulls', async () => {
  const { deviceA, deviceB } = await createDevices('sleep', SEVEN_HOURS);
  await deviceA.healthImport.linkMetric(METRIC_ID);
  deviceA.tracker.deleteEntry(listVisibleEntries(deviceA)[0]);
  await deviceA.sync.syncNow();

  await deviceB.healthImport.linkMetric(METRIC_ID);
  await syncInOrder(deviceB, deviceA);

  expect([deviceA, deviceB].map(listVisibleValues)).toEqual([[], []]);
});

it('syncs the values but not the link', async () => {
  const { deviceA, deviceB } = await createDevices('sleep', SEVEN_HOURS);
  await deviceA.healthImport.linkMetric(METRIC_ID);

  await syncInOrder(deviceA, deviceB);
  await deviceB.healthImport.importAll();

  expect(listVisibleValues(deviceB)).toEqual([7]);
  expect(deviceB.platform.health.queries).toEqual([]);
});

describe('a Steps metric with health history that is linked to a service', () => {
  it('counts no day twice', async () => {
    const { account, deviceA } = await createDevices(
      'steps',
      STEPS_ON_JANUARY_8,
    );
    await deviceA.healthImport.linkMetric(METRIC_ID);

    await linkService(deviceA, account, {
      '2027-01-08': 8100,
      '2027-01-09': 4400,
    });
    deviceA.platform.health.addSample('steps', STEPS_ON_JANUARY_9);
    await deviceA.healthImport.importAll();
    await deviceA.sync.syncNow();

    expect(getValuesByDate(deviceA)).toEqual({
      '2027-01-08': 8000,
      '2027-01-09': 4400,
    });
  });

  it('counts no day twice when A imports before it pulls the link from B', async () => {
    const { account, deviceA, deviceB } = await createDevices(
      'steps',
      STEPS_ON_JANUARY_8,
    );
    await deviceA.healthImport.linkMetric(METRIC_ID);
    await syncInOrder(deviceA, deviceB);

    await linkService(deviceB, account, {
      '2027-01-08': 8100,
      '2027-01-09': 4400,
    });
    deviceA.platform.health.addSample('steps', STEPS_ON_JANUARY_9);
    await deviceA.healthImport.importAll();
    await syncInOrder(deviceA, deviceA, deviceB);

    expect(getValuesByDate(deviceB)).toEqual({
      '2027-01-08': 8000,
      '2027-01-09': 4400,
    });
  });
});
