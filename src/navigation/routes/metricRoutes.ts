export const metricRoutes = {};
