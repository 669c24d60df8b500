export { DashboardSummary } from './DashboardSummary';
export { describeTargetCounts } from './describeTargetCounts';
export { MissingDashboardScreen } from './MissingDashboardScreen';
