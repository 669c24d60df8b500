import { buildEntry, METRIC_ID, NOW } from '../../../test/builders';
import {
  createTrackerFixture,
  listVisibleValues,
} from '../../../test/fixtures/createTrackerFixture';

const SHARD_KEY = `shards/${METRIC_ID}/2027-01`;

function createCorruptedDevice(key, text) {
  const device = createTrackerFixture({
    entries: [
      buildEntry({ value: 2, recordedAt: NOW }),
      buildEntry({ value: 1, recordedAt: '2026-12-15T08:00:00.000Z' }),
    ],
  });
  device.platform.storage.entries.setString(key, text);
  return device;
}

it.each(['[["trunc', '{}', '[[1, 2]]'])(
  'shows the other months when a shard holds %s',
  text => {
    expect(listVisibleValues(createCorruptedDevice(SHARD_KEY, text))).toEqual([
      1,
    ]);
  },
);

it('reports an unreadable shard', async () => {
  const device = createCorruptedDevice(SHARD_KEY, '[["trunc');

  listVisibleValues(device);
  await Promise.resolve();

  expect(device.storageAlert.store.getState().hasUnreadableData).toBe(true);
});

it('preserves an unreadable shard when a value is saved in its month', () => {
  const { tracker, platform } = createCorruptedDevice(SHARD_KEY, '[["trunc');

  tracker.addEntry(METRIC_ID, {
    value: 3,
    recordedAt: NOW,
    utcOffsetMinutes: 0,
    note: null,
  });

  expect(platform.storage.entries.getString(`unreadable/0/${SHARD_KEY}`)).toBe(
    '[["trunc',
  );
});

it('rebuilds an unreadable month index from the shard keys', () => {
  expect(
    listVisibleValues(createCorruptedDevice(`months/${METRIC_ID}`, '"2027-')),
  ).toEqual([2, 1]);
});
