import type { LocalDate } from '../schemas/fields';
import type { Metric } from '../schemas/metric';
import type { DailyHistory, DailyValue } from './aggregation';
import { getRangeStatus, type RangeStatus } from './range';
import { calculateTrend, type Trend } from './trend';

/** What tiles, widgets and assistants show for a metric. */
export interface MetricSummary {
  /** The latest daily value. */
  current: DailyValue | null;
  /** The daily value before `current`. */
  previous: DailyValue | null;
  rangeStatus: RangeStatus;
  trend: Trend | null;
}

export function getCurrentRangeStatus(
  metric: Metric,
  history: DailyHistory,
): RangeStatus {
  const [current] = history;
  return current ? getRangeStatus(current.value, metric) : 'none';
}

/** Reads the latest two daily values and the two trend windows from `history`. */
export function summarizeMetric(
  metric: Metric,
  history: DailyHistory,
  currentDate: LocalDate,
): MetricSummary {
  const [current = null, previous = null] = history;
  return {
    current,
    previous,
    rangeStatus: getCurrentRangeStatus(metric, history),
    trend: calculateTrend(history, metric.higherIsBetter, currentDate),
  };
}
