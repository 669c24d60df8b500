import {
  buildEntry,
  buildMetric,
  DASHBOARD_ID,
  METRIC_ID,
} from '../../../test/builders';
import {
  addValue,
  createSyncFixture,
  type SyncDevice,
} from '../../../test/fixtures/createSyncFixture';
import {
  listVisibleEntries,
  listVisibleValues,
} from '../../../test/fixtures/createTrackerFixture';

const LATER = '2027-01-09T10:00:00.000Z';

async function syncInOrder(...devices: SyncDevice[]) {
  for (const device of devices) {
    await device.sync.syncNow();
  }
}

function getDailyValue({ tracker }: SyncDevice) {
  const [{ value }] = tracker.store.getState().trackedMetrics[0].dailyValues;
  return value;
}

it('shows a sum of 5 on both devices after one adds 2 and the other adds 3 offline', async () => {
  const { device, addDevice } = await createSyncFixture({
    metrics: [buildMetric({ aggregation: 'sum' })],
  });
  const otherDevice = await addDevice();
  otherDevice.platform.network.setOnline(false);
  addValue(device, 2);
  addValue(otherDevice, 3);
  await syncInOrder(device, otherDevice);

  otherDevice.platform.network.setOnline(true);
  await syncInOrder(otherDevice, device);

  expect([device, otherDevice].map(getDailyValue)).toEqual([5, 5]);
});

it('keeps the later edit when the earlier one is pushed last', async () => {
  const entry = buildEntry({ value: 70 });
  const { device, addDevice } = await createSyncFixture({ entries: [entry] });
  const laterDevice = await addDevice(LATER);
  device.tracker.updateEntry(entry, { value: 71 });
  laterDevice.tracker.updateEntry(entry, { value: 72 });

  await syncInOrder(laterDevice, device, laterDevice);

  expect([device, laterDevice].map(listVisibleValues)).toEqual([[72], [72]]);
});

it('keeps the stored row when two edits have the same timestamp', async () => {
  const entry = buildEntry({ value: 70 });
  const { device, addDevice } = await createSyncFixture({ entries: [entry] });
  const otherDevice = await addDevice();
  device.tracker.updateEntry(entry, { value: 71 });
  otherDevice.tracker.updateEntry(entry, { value: 72 });

  await syncInOrder(device, otherDevice);

  expect(listVisibleValues(otherDevice)).toEqual([71]);
});

it('accepts an edit from a device whose clock is years behind', async () => {
  const entry = buildEntry({ value: 70 });
  const { device, addDevice } = await createSyncFixture({ entries: [entry] });
  const slowDevice = await addDevice('2020-01-01T00:00:00.000Z');
  slowDevice.tracker.updateEntry(entry, { value: 72 });

  await syncInOrder(slowDevice, device);

  expect(listVisibleValues(device)).toEqual([72]);
});

it('has one entry of 7 after two devices import the same 7 hours', async () => {
  const { device, addDevice } = await createSyncFixture();
  const otherDevice = await addDevice();
  const entry = buildEntry({ value: 7, origin: 'health' });
  device.tracker.saveRows({ entries: [entry] });
  otherDevice.tracker.saveRows({ entries: [{ ...entry, updatedAt: LATER }] });

  await syncInOrder(device, otherDevice, device);

  expect([device, otherDevice].map(listVisibleValues)).toEqual([[7], [7]]);
});

it('keeps an imported value deleted when another device imports it again before pulling', async () => {
  const { device, addDevice } = await createSyncFixture();
  const otherDevice = await addDevice();
  const entry = buildEntry({ origin: 'health' });
  device.tracker.saveRows({ entries: [entry] });
  device.tracker.deleteEntry(entry);
  otherDevice.tracker.saveRows({ entries: [{ ...entry, updatedAt: LATER }] });

  await syncInOrder(device, otherDevice, device);

  expect([device, otherDevice].map(listVisibleValues)).toEqual([[], []]);
});

it('restores a user-edited row that an import overwrote after it was pulled', async () => {
  const editedEntry = buildEntry({
    value: 8,
    origin: 'health',
    isUserEdited: true,
  });
  const { device } = await createSyncFixture({ entries: [editedEntry] });
  device.tracker.saveRows({
    entries: [
      { ...editedEntry, value: 7, isUserEdited: false, updatedAt: LATER },
    ],
  });

  await device.sync.syncNow();

  expect(listVisibleValues(device)).toEqual([8]);
});

it('has one value, in April, after another device moves it from March', async () => {
  const entry = buildEntry({ recordedAt: '2026-03-15T08:00:00.000Z' });
  const { device, addDevice } = await createSyncFixture({ entries: [entry] });
  const otherDevice = await addDevice();
  device.tracker.updateEntry(entry, { recordedAt: '2026-04-15T08:00:00.000Z' });

  await syncInOrder(device, otherDevice);

  expect(listVisibleEntries(otherDevice)).toMatchObject([
    { recordedAt: '2026-04-15T08:00:00.000Z' },
  ]);
});

it('does not restore a deleted dashboard when its metric is edited later', async () => {
  const { device, addDevice } = await createSyncFixture();
  const laterDevice = await addDevice(LATER);
  device.tracker.deleteDashboard(DASHBOARD_ID);
  laterDevice.tracker.updateMetric(METRIC_ID, { name: 'Mass' });

  await syncInOrder(device, laterDevice);

  expect(laterDevice.tracker.store.getState()).toEqual({
    dashboards: [],
    trackedMetrics: [],
  });
});

it('shows an entry that arrived before its metric', async () => {
  const { device, account } = await createSyncFixture({
    metrics: [],
    entries: [buildEntry({ value: 74 })],
  });
  account.writeRows({ metrics: [buildMetric()] });

  await device.sync.syncNow();

  expect(listVisibleValues(device)).toEqual([74]);
});

it('leaves the store untouched when a pushed row comes back', async () => {
  const { device } = await createSyncFixture();
  addValue(device, 74);
  const stateBeforeSync = device.tracker.store.getState();

  await device.sync.syncNow();

  expect(device.tracker.store.getState()).toBe(stateBeforeSync);
});
