import {
  roundValue,
  summarizeMetric,
  type DailyValue,
  type Metric,
  type MetricSummary,
  type RangeStatus,
  type Trend,
} from '@rangeline/core';
import type { Formatter } from '../../format/createFormatter';
import type { TrackedMetric } from '../../store/tracker';

export const NO_VALUE_TEXT = '–';

/** The weekly trend or, when there is none, the change since the previous value. */
export interface ChangeDescription {
  /** Null for a change since the previous value, which has no arrow. */
  direction: Trend['direction'] | null;
  sentiment: Trend['sentiment'];
  text: string;
  spokenLabel: string;
}

/** A metric's current state as text, for tiles, search results and widgets. */
export interface Reading {
  summary: MetricSummary;
  valueText: string;
  /** `Today`, `So far today`, `Jan 6` or `No values yet`. */
  dayText: string;
  rangeStatus: RangeStatus;
  change: ChangeDescription | null;
  spokenLabel: string;
}

function describeTrend(
  { direction, sentiment, changePercent }: Trend,
  { t, formatPercent }: Formatter,
): ChangeDescription {
  const directionText = t(`reading.trend.${direction}`);
  const percentText =
    direction === 'flat' || changePercent === null
      ? null
      : formatPercent(changePercent);
  const change = percentText
    ? `${directionText} ${percentText}`
    : directionText;
  return {
    direction,
    sentiment,
    text: percentText ?? directionText,
    spokenLabel: t(`reading.spokenTrend.${sentiment}`, { change }),
  };
}

function describeChange(
  { current, previous, trend }: MetricSummary,
  { decimals }: Metric,
  formatter: Formatter,
): ChangeDescription | null {
  if (trend) {
    return describeTrend(trend, formatter);
  }
  if (!current || !previous) {
    return null;
  }
  const difference = roundValue(current.value - previous.value);
  const text = formatter.t(
    difference === 0 ? 'reading.unchangedSince' : 'reading.changeSince',
    {
      change: formatter.formatSignedNumber(difference, decimals),
      date: formatter.formatNearDate(previous.date),
    },
  );
  return { direction: null, sentiment: 'neutral', text, spokenLabel: text };
}

function describeDay(
  current: DailyValue | null,
  { aggregation }: Metric,
  { t, currentDate, formatDay }: Formatter,
): string {
  if (!current) {
    return t('reading.noValue');
  }
  const isRunningTotal = aggregation === 'sum' && current.date === currentDate;
  return isRunningTotal ? t('reading.soFarToday') : formatDay(current.date);
}

export function describeReading(
  { metric, dailyValues }: TrackedMetric,
  formatter: Formatter,
): Reading {
  const summary = summarizeMetric(metric, dailyValues, formatter.currentDate);
  const { current, rangeStatus } = summary;
  const dayText = describeDay(current, metric, formatter);
  const change = describeChange(summary, metric, formatter);
  const spokenParts = [
    metric.name,
    current && formatter.formatValue(current.value, metric),
    dayText,
    current && formatter.t(`reading.rangeStatus.${rangeStatus}`),
    change?.spokenLabel,
  ];
  return {
    summary,
    valueText: current
      ? formatter.formatNumber(current.value, metric.decimals)
      : NO_VALUE_TEXT,
    dayText,
    rangeStatus,
    change,
    spokenLabel: spokenParts.filter(Boolean).join(', '),
  };
}
