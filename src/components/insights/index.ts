export { getInsightKey } from './describeInsight';
export { InsightRow } from './InsightRow';
export { useInsights } from './useInsights';
