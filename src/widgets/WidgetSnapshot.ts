import type { LocalDate, RangeStatus, Trend } from '@rangeline/core';
import type { SparklineShape } from '../components/charts/sparklineShape';

// WidgetSnapshot.swift and WidgetSnapshot.kt decode these types.

/** Everything that widgets show, formatted and translated, so that native code holds no rules. */
export interface WidgetSnapshot {
  /** Shown while there are no metrics. */
  emptyText: string;
  /** Shown for a configured metric that is not in `metrics`. */
  removedText: string;
  metrics: WidgetMetric[];
}

export interface WidgetMetric {
  id: string;
  url: string;
  name: string;
  dashboardName: string;
  /** Whether a widget without a configuration shows this metric. */
  isDefault: boolean;
  /** The sparkline's colors, as `#RRGGBB`. */
  lightColor: string;
  darkColor: string;
  valueText: string;
  unitText: string;
  rangeStatus: RangeStatus;
  sparkline: WidgetSparkline;
  /** Today first. A widget shows the last day that has begun. */
  days: WidgetDay[];
}

export interface WidgetSparkline extends SparklineShape {
  /** The number of bars that fill the width. */
  barCapacity: number;
}

/** The parts of a metric's state that change at midnight. */
export interface WidgetDay {
  date: LocalDate;
  /** The value's day as seen from `date`: `Today`, `Yesterday`, `Jan 6` or `No values yet`. */
  dayText: string;
  /** The medium widget shows `dayText` only when this is true. */
  isValueFromOtherDay: boolean;
  trend: WidgetTrend | null;
  accessibilityLabel: string;
}

export interface WidgetTrend extends Pick<Trend, 'direction' | 'sentiment'> {
  text: string;
}
