import {
  compareSortIndex,
  groupByKey,
  isLive,
  type Dashboard,
  type Metric,
} from '@rangeline/core';
import type { Repositories } from '../../storage/repositories';
import { createTrackedMetric, type TrackedMetric } from './trackedMetric';

/** The visible rows, in display order. A row is visible while it and its ancestors are live. */
export interface TrackerState {
  dashboards: Dashboard[];
  trackedMetrics: TrackedMetric[];
}

/** Keeps each of `reusableMetrics` whose rows are unchanged, so that its views do not re-render. */
export function buildTrackerState(
  repositories: Repositories,
  reusableMetrics: readonly TrackedMetric[],
): TrackerState {
  const reusableByRow = new Map(
    reusableMetrics.map(trackedMetric => [trackedMetric.metric, trackedMetric]),
  );

  function getTrackedMetric(
    metric: Metric,
    dashboard: Dashboard,
  ): TrackedMetric {
    const reusableMetric = reusableByRow.get(metric);
    return reusableMetric?.dashboard === dashboard
      ? reusableMetric
      : createTrackedMetric(metric, dashboard, repositories);
  }

  const dashboards = repositories.dashboards
    .listRows()
    .filter(isLive)
    .sort(compareSortIndex);
  const metrics = repositories.metrics
    .listRows()
    .filter(isLive)
    .sort(compareSortIndex);
  const metricsByDashboardId = groupByKey(
    metrics,
    metric => metric.dashboardId,
  );
  const trackedMetrics = dashboards.flatMap(dashboard => {
    const dashboardMetrics = metricsByDashboardId.get(dashboard.id) ?? [];
    return dashboardMetrics.map(metric => getTrackedMetric(metric, dashboard));
  });
  return { dashboards, trackedMetrics };
}

export function selectDashboard(
  state: TrackerState,
  dashboardId: string | undefined,
): Dashboard | undefined {
  return state.dashboards.find(dashboard => dashboard.id === dashboardId);
}

export function selectTrackedMetric(
  state: TrackerState,
  metricId: string | undefined,
): TrackedMetric | undefined {
  return state.trackedMetrics.find(({ metric }) => metric.id === metricId);
}

export function selectDashboardMetrics(
  state: TrackerState,
  dashboardId: string,
): TrackedMetric[] {
  return state.trackedMetrics.filter(
    ({ metric }) => metric.dashboardId === dashboardId,
  );
}
