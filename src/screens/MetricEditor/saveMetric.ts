import {
  METRIC_DEFAULTS,
  type DashboardInput,
  type Tracker,
} from '../../store/tracker';
import {
  NEW_DASHBOARD_ID,
  pickChangedFields,
  type MetricFormOutput,
} from './metricForm';
import type { MetricEditor } from './useMetricEditor';

const DEFAULT_DASHBOARD_STYLE: Omit<DashboardInput, 'name'> = {
  color: 'blue',
  symbol: 'chart-line',
};

function createDashboard(
  tracker: Tracker,
  { source, updateValues }: MetricEditor,
  name: string,
): string {
  const style = source
    ? { color: source.color, symbol: source.icon }
    : DEFAULT_DASHBOARD_STYLE;
  const dashboardId = tracker.createDashboard({ name, ...style }).id;
  // If the metric's write fails next, the retry must not create a second dashboard.
  updateValues({ dashboardId });
  return dashboardId;
}

/** Writes the validated form and returns the metric's id. Throws when a write fails. */
export function saveMetric(
  tracker: Tracker,
  editor: MetricEditor,
  output: MetricFormOutput,
): string {
  const { trackedMetric, form, initialValues, importStartDate } = editor;
  const dashboardId =
    output.dashboardId === NEW_DASHBOARD_ID
      ? createDashboard(tracker, editor, output.dashboardName)
      : output.dashboardId;
  const fields = { ...output, dashboardId };

  if (!trackedMetric) {
    const input = { ...METRIC_DEFAULTS, ...fields, importStartDate };
    return tracker.createMetric(input).id;
  }

  const changes = pickChangedFields(fields, form.getValues(), initialValues);
  // These fields are only valid together.
  const { source, sourceRef, unit } = fields;
  const link = { source, sourceRef, unit, importStartDate };
  const isLinkChanged = editor.isNewLink || 'sourceRef' in changes;
  if (Object.keys(changes).length > 0) {
    tracker.updateMetric(
      trackedMetric.metric.id,
      isLinkChanged ? { ...changes, ...link } : changes,
    );
  }
  return trackedMetric.metric.id;
}
