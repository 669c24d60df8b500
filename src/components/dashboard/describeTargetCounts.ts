import { getCurrentRangeStatus, type RangeStatus } from '@rangeline/core';
import type { TFunction } from 'i18next';
import type { TrackedMetric } from '../../store/tracker';

const COUNTED_STATUSES = ['inside', 'outside'] as const;

interface CountDescription {
  status: RangeStatus;
  text: string;
}

/** `4 on target` and `1 off target` or, when both counts are 0, the number of metrics. */
export function describeTargetCounts(
  trackedMetrics: TrackedMetric[],
  t: TFunction,
): CountDescription[] {
  if (trackedMetrics.length === 0) {
    return [{ status: 'none', text: t('dashboards.counts.noMetrics') }];
  }
  const statuses = trackedMetrics.map(({ metric, dailyValues }) =>
    getCurrentRangeStatus(metric, dailyValues),
  );
  if (statuses.every(status => status === 'none')) {
    const text = t('dashboards.counts.metrics', { count: statuses.length });
    return [{ status: 'none', text }];
  }
  return COUNTED_STATUSES.flatMap(status => {
    const count = statuses.filter(candidate => candidate === status).length;
    return count > 0
      ? { status, text: t(`dashboards.counts.${status}`, { count }) }
      : [];
  });
}
