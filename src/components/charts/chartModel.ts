import {
  calculateAverage,
  calculateStatistics,
  countDaysBetween,
  groupByKey,
  roundValue,
  type DailyHistory,
  type DailyValue,
  type LocalDate,
  type Metric,
  type PeriodStatistics,
} from '@rangeline/core';
import { selectPeriodValues, type ChartPeriod } from './chartPeriod';
import { createTimeAxis, getTimePosition, type TimeAxis } from './timeAxis';
import {
  getBucketStart,
  MAX_BUCKET_DAYS,
  type Granularity,
} from './timeBuckets';
import { fitValueAxis, getValuePosition, type ValueAxis } from './valueAxis';

// About as many as stay distinct on a phone.
const MAX_BUCKET_COUNTS = { line: 200, bars: 92 };

type ChartType = keyof typeof MAX_BUCKET_COUNTS;

/** A day's value, or the average of the bucket that starts on `date`. */
export interface ChartPoint extends DailyValue {
  /** From 0 at the left to 1. */
  x: number;
  /** From 0 at the top to 1. */
  y: number;
}

export interface ChartModel {
  type: ChartType;
  startDate: LocalDate;
  endDate: LocalDate;
  timeAxis: TimeAxis;
  valueAxis: ValueAxis;
  /** Oldest first. A bucket without values has no point. */
  points: ChartPoint[];
  /** Of the daily values, also where the points are averages. Null for an empty period. */
  statistics: PeriodStatistics | null;
}

function selectGranularity(dayCount: number, type: ChartType): Granularity {
  const minBucketDays = dayCount / MAX_BUCKET_COUNTS[type];
  const granularities = ['day', 'week', 'month'] as const;
  return (
    granularities.find(name => MAX_BUCKET_DAYS[name] >= minBucketDays) ?? 'year'
  );
}

function averageByBucket(
  dailyValues: DailyValue[],
  granularity: Granularity,
): DailyValue[] {
  const buckets = groupByKey(dailyValues, ({ date }) =>
    getBucketStart(date, granularity),
  );
  return Array.from(buckets, ([date, bucket]) => ({
    date,
    value: roundValue(calculateAverage(bucket.map(({ value }) => value))),
  }));
}

export function buildChartModel(
  metric: Metric,
  history: DailyHistory,
  period: ChartPeriod,
  currentDate: LocalDate,
): ChartModel {
  const type = metric.aggregation === 'sum' ? 'bars' : 'line';
  const { startDate, endDate, dailyValues } = selectPeriodValues(
    history,
    period,
    currentDate,
  );
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  const granularity = selectGranularity(dayCount, type);
  const buckets = averageByBucket(dailyValues, granularity).reverse();
  const isEmpty = buckets.length === 0;

  // An empty period keeps an axis of the metric's usual magnitude.
  const [latest] = history;
  const valueAxis = fitValueAxis(
    isEmpty ? [latest?.value ?? 0] : buckets.map(({ value }) => value),
    metric,
  );
  const timeAxis = createTimeAxis(startDate, endDate, granularity);
  return {
    type,
    startDate,
    endDate,
    timeAxis,
    valueAxis,
    points: buckets.map(bucket => ({
      ...bucket,
      x: getTimePosition(timeAxis, bucket.date),
      y: getValuePosition(valueAxis, bucket.value),
    })),
    statistics: isEmpty ? null : calculateStatistics(dailyValues),
  };
}

/** `points` must not be empty. */
export function findNearestPoint(points: ChartPoint[], x: number): ChartPoint {
  return points.reduce((nearest, point) =>
    Math.abs(point.x - x) < Math.abs(nearest.x - x) ? point : nearest,
  );
}
