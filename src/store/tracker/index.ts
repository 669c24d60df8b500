export { createTracker, type Tracker } from './createTracker';
export type { DashboardInput } from './dashboardActions';
export type { EntryInput } from './entryActions';
export { METRIC_DEFAULTS, type MetricInput } from './metricActions';
export type { ChangeQueue } from './rowWriter';
export type { RecordedDay, TrackedMetric } from './trackedMetric';
export {
  selectDashboard,
  selectDashboardMetrics,
  selectTrackedMetric,
  type TrackerState,
} from './trackerState';
