import type { TrackedMetric } from '../store/tracker';

const MAX_METRICS_PER_WIDGET = 4;

/** The metrics of a widget without a configuration: the pinned ones or, if none is, the first. */
export function selectDefaultMetrics(
  trackedMetrics: TrackedMetric[],
): TrackedMetric[] {
  const pinnedMetrics = trackedMetrics.filter(
    ({ metric }) => metric.widgetPinned,
  );
  const candidates = pinnedMetrics.length > 0 ? pinnedMetrics : trackedMetrics;
  return candidates.slice(0, MAX_METRICS_PER_WIDGET);
}
