import { v4 as uuidv4 } from 'uuid';
import {
  buildDailyEntries,
  buildEntry,
  buildMetric,
  METRIC_ID,
  NOW,
} from '../../../test/builders';
import {
  createTrackerFixture,
  listVisibleValues,
} from '../../../test/fixtures/createTrackerFixture';
import { selectTrackedMetric } from '../tracker';

const entryInput = {
  value: 74,
  recordedAt: NOW,
  utcOffsetMinutes: 60,
  note: 'After the run',
};

it('keeps every field of an entry through a restart', () => {
  const { tracker, restartDevice } = createTrackerFixture();

  const entry = tracker.addEntry(METRIC_ID, entryInput);

  expect(restartDevice().tracker.findEntry(entry)).toEqual(entry);
});

it('reads no older month to add an entry', () => {
  const { tracker, platform } = createTrackerFixture({
    entries: buildDailyEntries(Array(100).fill(70)),
  });
  const getString = jest.spyOn(platform.storage.entries, 'getString');

  tracker.addEntry(METRIC_ID, entryInput);

  expect(getString.mock.calls.flat()).toEqual([
    `months/${METRIC_ID}`,
    `shards/${METRIC_ID}/2027-01`,
  ]);
});

it('keeps the identity of other metrics when an entry is added', () => {
  const otherMetric = buildMetric({ id: uuidv4() });
  const { tracker } = createTrackerFixture({
    metrics: [buildMetric(), otherMetric],
  });
  const previous = selectTrackedMetric(
    tracker.store.getState(),
    otherMetric.id,
  );

  tracker.addEntry(METRIC_ID, entryInput);

  expect(selectTrackedMetric(tracker.store.getState(), otherMetric.id)).toBe(
    previous,
  );
});

it('hides a deleted entry', () => {
  const entry = buildEntry({ value: 74 });
  const device = createTrackerFixture({ entries: [entry] });

  device.tracker.deleteEntry(entry);

  expect(listVisibleValues(device)).toEqual([]);
});

it('shows a restored entry again', () => {
  const entry = buildEntry({ value: 74, deletedAt: NOW });
  const device = createTrackerFixture({ entries: [entry] });

  device.tracker.restoreEntry(entry);

  expect(listVisibleValues(device)).toEqual([74]);
});

it.each([
  ['health', true],
  ['external', true],
  ['manual', false],
  ['assistant', false],
])('sets isUserEdited of an edited %s entry to %s', (origin, expected) => {
  const entry = buildEntry({ origin });
  const { tracker } = createTrackerFixture({ entries: [entry] });

  tracker.updateEntry(entry, { value: 70 });

  expect(tracker.findEntry(entry).isUserEdited).toBe(expected);
});
