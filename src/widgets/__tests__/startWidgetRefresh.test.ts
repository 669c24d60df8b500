import { v4 as uuidv4 } from 'uuid';
import { GERMAN_LOCALE } from '../../../dev/fakes/createFakeLocale';
import { buildEntry, buildMetric, METRIC_ID } from '../../../test/builders';
import { createTrackerFixture } from '../../../test/fixtures/createTrackerFixture';
import { startWidgetRefresh } from '../startWidgetRefresh';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Starts on a sum metric whose total is 1, and waits for the first snapshot. */
async function startRefresh() {
  const services = createTrackerFixture({
    metrics: [buildMetric({ aggregation: 'sum', decimals: 0 })],
    entries: [buildEntry({ value: 1 })],
  });
  const { platform, tracker, calendar } = services;
  calendar.start();
  const stopRefresh = startWidgetRefresh(services);
  await jest.advanceTimersByTimeAsync(1000);

  const getSnapshots = () =>
    platform.widgets.snapshots.map(json => JSON.parse(json));
  return {
    platform,
    tracker,
    stopRefresh,
    addValue: value => tracker.saveRows({ entries: [buildEntry({ value })] }),
    getLastSnapshot: () => getSnapshots().at(-1),
    getWrittenTotals: () =>
      getSnapshots().map(({ metrics }) => metrics[0].valueText),
  };
}

it('writes a snapshot after start-up', async () => {
  const { getWrittenTotals } = await startRefresh();

  expect(getWrittenTotals()).toEqual(['1']);
});

it('writes once after a batch of changes', async () => {
  const { addValue, getWrittenTotals } = await startRefresh();

  addValue(2);
  await jest.advanceTimersByTimeAsync(900);
  addValue(3);
  await jest.advanceTimersByTimeAsync(5000);

  expect(getWrittenTotals()).toEqual(['1', '6']);
});

it('writes after rows arrive through sync', async () => {
  const { tracker, getWrittenTotals } = await startRefresh();

  tracker.storeRows({ entries: [buildEntry({ value: 2 })] });
  await jest.advanceTimersByTimeAsync(1000);

  expect(getWrittenTotals()).toEqual(['1', '3']);
});

it('writes more metrics than one batch holds', async () => {
  const { tracker, getLastSnapshot } = await startRefresh();

  tracker.storeRows({
    metrics: Array.from({ length: 9 }, () => buildMetric({ id: uuidv4() })),
  });
  await jest.advanceTimersByTimeAsync(2000);

  expect(getLastSnapshot().metrics).toHaveLength(10);
});

it('writes a pending change as soon as the user leaves the app', async () => {
  const { platform, addValue, getWrittenTotals } = await startRefresh();

  addValue(2);
  platform.lifecycle.enterBackground();

  expect(getWrittenTotals()).toEqual(['1', '3']);
});

it('writes a change in the background without waiting for a timer', async () => {
  const { platform, addValue, getWrittenTotals } = await startRefresh();

  platform.lifecycle.enterBackground();
  addValue(2);

  expect(getWrittenTotals()).toEqual(['1', '3']);
});

it('retries a failed write when the user leaves the app', async () => {
  const { platform, addValue, getWrittenTotals } = await startRefresh();
  jest
    .spyOn(platform.widgets, 'writeSnapshot')
    .mockRejectedValueOnce(new Error('ENOSPC'));
  addValue(2);
  await jest.advanceTimersByTimeAsync(1000);

  platform.lifecycle.enterBackground();

  expect(getWrittenTotals()).toEqual(['1', '3']);
});

it('leaves only "Metric removed" of a deleted metric', async () => {
  const { tracker, getLastSnapshot } = await startRefresh();

  tracker.deleteMetric(METRIC_ID);
  await jest.advanceTimersByTimeAsync(1000);

  expect(getLastSnapshot()).toMatchObject({
    metrics: [],
    removedText: 'Metric removed',
  });
});

it('moves on when the app stays open past midnight', async () => {
  const { platform, getLastSnapshot } = await startRefresh();

  platform.clock.setTime('2027-01-10T00:00:00Z');
  await jest.advanceTimersByTimeAsync(61_000);

  expect(getLastSnapshot().metrics[0].days[0]).toMatchObject({
    date: '2027-01-10',
    dayText: 'Yesterday',
  });
});

it("follows a change of the device's language and locale", async () => {
  const { platform, addValue, getLastSnapshot } = await startRefresh();
  addValue(1233);

  platform.locale.updateSettings(GERMAN_LOCALE);
  platform.lifecycle.enterForeground();
  await jest.advanceTimersByTimeAsync(1000);

  expect(getLastSnapshot().metrics[0].days[0].accessibilityLabel).toBe(
    'Weight, 1.234 kg, Heute bisher, Kein Zielbereich',
  );
});

it('writes nothing after it is stopped', async () => {
  const { stopRefresh, addValue, getWrittenTotals } = await startRefresh();

  addValue(2);
  stopRefresh();
  await jest.advanceTimersByTimeAsync(5000);

  expect(getWrittenTotals()).toEqual(['1']);
});
