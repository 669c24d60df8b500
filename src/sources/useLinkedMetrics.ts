import { useTrackerState } from '../store/hooks';
import type { TrackedMetric } from '../store/tracker';
import { isLinkedTo, type Source } from './Source';

export function useLinkedMetrics(source: Source): TrackedMetric[] {
  return useTrackerState(state =>
    state.trackedMetrics.filter(({ metric }) => isLinkedTo(metric, source)),
  );
}
