import {
  buildDailyEntries,
  buildEntry,
  buildMetric,
  NOW,
} from '../../../../test/builders';
import { createTestFormatter } from '../../../../test/createTestFormatter';
import { createTrackerFixture } from '../../../../test/fixtures/createTrackerFixture';
import { describeDraft } from '../describeDraft';
import { listRecentAmounts } from '../listRecentAmounts';

const WATER = { aggregation: 'sum', unit: 'ml', decimals: 0, rangeMin: 1000 };

function buildTrackedMetric(metric = {}, entries = []) {
  const { tracker } = createTrackerFixture({
    metrics: [buildMetric(metric)],
    entries,
  });
  return tracker.store.getState().trackedMetrics[0];
}

function describeInput(draft, trackedMetric = buildTrackedMetric()) {
  const time = { recordedAt: NOW, utcOffsetMinutes: 0 };
  return describeDraft(
    { time, ...draft },
    trackedMetric,
    createTestFormatter(),
  );
}

it.each([
  ['72,5', 'Read as 72.5 kg'],
  ['1,234', 'Read as 1234 kg'],
  ['72.5', null],
  ['72.', null],
  ['72.50', null],
  ['12abc', null],
])('explains "%s" with %s', (valueText, expected) => {
  expect(describeInput({ valueText }).parsedText).toBe(expected);
});

it('gives the range status of the typed value and the last value', () => {
  const weight = buildTrackedMetric({ rangeMax: 75 }, [
    buildEntry({ value: 74.2 }),
  ]);

  expect(describeInput({ valueText: '76' }, weight)).toMatchObject({
    rangeStatus: 'outside',
    contextText: 'Last value 74.2 kg',
  });
});

it('applies the range to the new total, not to the amount', () => {
  const water = buildTrackedMetric(WATER, [buildEntry({ value: 750 })]);

  expect(describeInput({ valueText: '250' }, water).rangeStatus).toBe('inside');
});

it('replaces the edited amount in the total', () => {
  const entry = buildEntry({ value: 250 });
  const water = buildTrackedMetric(WATER, [entry, buildEntry({ value: 500 })]);

  expect(
    describeInput({ valueText: '300', entryId: entry.id }, water).contextText,
  ).toBe('Today 750 → 800 ml');
});

it('previews the total of the picked day', () => {
  const water = buildTrackedMetric(WATER, buildDailyEntries([400, 750]));
  const time = { recordedAt: '2027-01-08T20:00:00.000Z', utcOffsetMinutes: 0 };

  expect(describeInput({ valueText: '100', time }, water).contextText).toBe(
    'Yesterday 400 → 500 ml',
  );
});

it('previews the new average of an averaged day', () => {
  const weight = buildTrackedMetric({ aggregation: 'avg' }, [
    buildEntry({ value: 70 }),
  ]);

  expect(describeInput({ valueText: '72' }, weight).contextText).toBe(
    'Today on average 70.0 → 71.0 kg',
  );
});

it('offers the latest four distinct amounts that were not imported', () => {
  const { recordedDays } = buildTrackedMetric(WATER, [
    ...buildDailyEntries([100, 750, 250, 330, 250, 500]),
    buildEntry({ value: 999, origin: 'health' }),
  ]);

  expect(listRecentAmounts(recordedDays)).toEqual([250, 330, 500, 750]);
});
