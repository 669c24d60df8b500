import {
  buildDashboard,
  buildEntry,
  buildMetric,
  DASHBOARD_ID,
  METRIC_ID,
  NOW,
} from '../../../test/builders';
import {
  createTrackerFixture,
  listVisibleValues,
} from '../../../test/fixtures/createTrackerFixture';
import { METRIC_DEFAULTS } from '../tracker';

function listMetricNames(tracker) {
  return tracker.store
    .getState()
    .trackedMetrics.map(({ metric }) => metric.name);
}

it('tombstones the metrics of a deleted dashboard', () => {
  const { tracker, repositories } = createTrackerFixture();

  tracker.deleteDashboard(DASHBOARD_ID);

  expect(repositories.metrics.getRow(METRIC_ID).deletedAt).toBe(NOW);
});

it('hides a live metric whose dashboard is a tombstone', () => {
  const { tracker } = createTrackerFixture({
    dashboards: [buildDashboard({ deletedAt: NOW })],
  });

  expect(listMetricNames(tracker)).toEqual([]);
});

it('shows an entry that arrived before its metric', () => {
  const device = createTrackerFixture({
    metrics: [],
    entries: [buildEntry({ value: 74 })],
  });

  device.tracker.storeRows({ metrics: [buildMetric()] });

  expect(listVisibleValues(device)).toEqual([74]);
});

it('keeps a new metric order through a restart', () => {
  const { tracker, restartDevice } = createTrackerFixture();
  const steps = tracker.createMetric({
    ...METRIC_DEFAULTS,
    dashboardId: DASHBOARD_ID,
    name: 'Steps',
  });

  tracker.reorderMetric(steps.id, 0);

  expect(listMetricNames(restartDevice().tracker)).toEqual(['Steps', 'Weight']);
});

it('moves a metric to the end of another dashboard', () => {
  const { tracker } = createTrackerFixture({
    metrics: [buildMetric({ sortIndex: 1 })],
  });
  const money = tracker.createDashboard({
    name: 'Money',
    color: 'purple',
    symbol: 'piggy-bank',
  });
  tracker.createMetric({
    ...METRIC_DEFAULTS,
    dashboardId: money.id,
    name: 'Savings',
  });

  tracker.updateMetric(METRIC_ID, { dashboardId: money.id });

  expect(listMetricNames(tracker)).toEqual(['Savings', 'Weight']);
});

it('keeps the previous state when a write fails', () => {
  const { tracker, platform } = createTrackerFixture();
  platform.storage.failAfterWrites(0);

  expect(() => tracker.updateMetric(METRIC_ID, { name: 'Mass' })).toThrow(
    'Injected',
  );

  expect(listMetricNames(tracker)).toEqual(['Weight']);
});
