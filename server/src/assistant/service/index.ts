export { addEntry } from './addEntry';
export { getMetric } from './getMetric';
export { listDashboards } from './listDashboards';
export { listInsights } from './listInsights';
export { listMetrics } from './listMetrics';
export { listValues } from './listValues';
