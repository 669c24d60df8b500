import { useMemo } from 'react';
import { useFormatter } from '../../store/hooks';
import type { TrackedMetric } from '../../store/tracker';
import { describeReading, type Reading } from './describeReading';

export function useReading(trackedMetric: TrackedMetric): Reading {
  const formatter = useFormatter();
  return useMemo(
    () => describeReading(trackedMetric, formatter),
    [trackedMetric, formatter],
  );
}
