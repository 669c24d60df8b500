import { generateInsights, type Insight } from '@rangeline/core';
import { useMemo } from 'react';
import { useCurrentDate } from '../../store/hooks';
import type { TrackedMetric } from '../../store/tracker';

/** Recalculates when the date or the identity of `trackedMetrics` changes. */
export function useInsights(trackedMetrics: TrackedMetric[]): Insight[] {
  const currentDate = useCurrentDate();
  return useMemo(
    () => generateInsights(trackedMetrics, currentDate),
    [trackedMetrics, currentDate],
  );
}
