import { useMemo } from 'react';
import { useFormatter } from '../../store/hooks';
import type { TrackedMetric } from '../../store/tracker';
import {
  describeWidgetMetric,
  type MetricDescription,
} from '../../widgets/describeWidgetMetric';

/** What a widget shows for the metric. `days` holds only today. */
export function useWidgetMetric(
  trackedMetric: TrackedMetric,
): MetricDescription {
  const formatter = useFormatter();
  return useMemo(
    () => describeWidgetMetric(trackedMetric, [formatter]),
    [trackedMetric, formatter],
  );
}
