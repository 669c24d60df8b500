export const metricEditorRoutes = {};
