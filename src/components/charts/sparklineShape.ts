import {
  countDaysBetween,
  selectPeriod,
  shiftDate,
  takeItems,
  type Aggregation,
  type DailyHistory,
} from '@rangeline/core';

export const SPARKLINE_LENGTH = 14;

/** Coordinates are from 0 to 1, with `x` to scale in time and `y` upward. */
export interface SparklineShape {
  type: 'line' | 'bars';
  /** Oldest first. */
  points: { x: number; y: number }[];
  /** The `y` of the value 0, from which bars grow. */
  baselineY: number;
}

/** Bars show the 14 days up to the latest value, and a line the latest 14 values. */
export function buildSparklineShape(
  history: DailyHistory,
  aggregation: Aggregation,
): SparklineShape {
  const isSum = aggregation === 'sum';
  const type = isSum ? 'bars' : 'line';
  const latestValues = takeItems(history, SPARKLINE_LENGTH);
  if (latestValues.length === 0) {
    return { type, points: [], baselineY: 0 };
  }

  const endDate = latestValues[0].date;
  const startDate = isSum
    ? shiftDate(endDate, 1 - SPARKLINE_LENGTH)
    : latestValues[latestValues.length - 1].date;
  const dayCount = countDaysBetween(startDate, endDate);
  const dailyValues = selectPeriod(latestValues, startDate, endDate).reverse();

  const extent = dailyValues.map(({ value }) => value).concat(isSum ? [0] : []);
  const min = Math.min(...extent);
  const span = Math.max(...extent) - min;
  const constantY = isSum ? 0 : 0.5;

  function getY(value: number): number {
    return span === 0 ? constantY : (value - min) / span;
  }

  return {
    type,
    points: dailyValues.map(({ date, value }) => ({
      x: dayCount === 0 ? 1 : countDaysBetween(startDate, date) / dayCount,
      y: getY(value),
    })),
    baselineY: isSum ? getY(0) : 0,
  };
}
