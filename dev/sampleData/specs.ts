import type { Dashboard, Metric } from '@rangeline/core';

/** Noisy values on a line from `startValue` to `endValue`. */
export interface HistorySpec {
  dayCount: number;
  startValue: number;
  endValue: number;
  /** The largest deviation from the line. */
  noise: number;
  /** Defaults to 1. */
  intervalDays?: number;
}

/** The days are relative to today. */
export interface MilestoneSpec {
  startValue: number;
  startDay: number;
  targetValue: number;
  targetDay: number;
}

export interface MetricSpec {
  /** Determines the ids and the noise. Unique among metrics, and below 65,536. */
  seed: number;
  fields: Pick<Metric, 'name' | 'unit'> & Partial<Metric>;
  /** Daily values that end today, oldest first; null skips a day. */
  recentValues?: (number | null)[];
  /** The days before `recentValues`. */
  history?: HistorySpec;
  /** By the number of days before today. */
  notes?: Record<number, string>;
  milestones?: MilestoneSpec[];
}

export interface DashboardSpec {
  /** Determines the id and the position. */
  seed: number;
  fields: Pick<Dashboard, 'name' | 'color' | 'symbol'>;
  metrics: MetricSpec[];
}

/** The moment at which a data set ends. */
export interface EndTime {
  now: Date;
  timeZone: string;
}
