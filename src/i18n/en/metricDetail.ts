export const metricDetail = {};
