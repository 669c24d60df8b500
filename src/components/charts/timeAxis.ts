import { countDaysBetween, shiftDate, type LocalDate } from '@rangeline/core';
import type { DateFormatter, DateStyle } from '../../format/dateFormatter';
import {
  getBucketEnd,
  getBucketStart,
  MAX_BUCKET_DAYS,
  type Granularity,
} from './timeBuckets';

/** Spans whole buckets, so that the first and the last bar have their full width. */
export interface TimeAxis {
  startDate: LocalDate;
  dayCount: number;
  granularity: Granularity;
}

interface TimeTick {
  /** From 0 to 1. */
  x: number;
  label: string;
}

interface TickFormat {
  unit: Granularity;
  dateStyle: DateStyle;
  /** The points that one label needs. */
  labelWidth: number;
}

export function createTimeAxis(
  firstDate: LocalDate,
  lastDate: LocalDate,
  granularity: Granularity,
): TimeAxis {
  const startDate = getBucketStart(firstDate, granularity);
  const endDate = getBucketEnd(lastDate, granularity);
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return { startDate, dayCount, granularity };
}

/** The middle of the bucket that contains `date`, from 0 to 1. */
export function getTimePosition(
  { startDate, dayCount, granularity }: TimeAxis,
  date: LocalDate,
): number {
  const start = countDaysBetween(startDate, getBucketStart(date, granularity));
  const end = countDaysBetween(startDate, getBucketEnd(date, granularity)) + 1;
  return (start + end) / 2 / dayCount;
}

function selectTickFormat({ dayCount, granularity }: TimeAxis): TickFormat {
  if (dayCount <= 7) {
    return { unit: 'day', dateStyle: 'shortWeekday', labelWidth: 28 };
  }
  if (granularity === 'day') {
    return { unit: 'day', dateStyle: 'short', labelWidth: 62 };
  }
  if (dayCount <= 54 * 7) {
    return { unit: 'month', dateStyle: 'shortMonth', labelWidth: 42 };
  }
  if (dayCount <= 3 * 366) {
    return { unit: 'month', dateStyle: 'shortMonthAndYear', labelWidth: 76 };
  }
  return { unit: 'year', dateStyle: 'year', labelWidth: 44 };
}

/** As many evenly spaced labels as fit into `width` points, oldest first. */
export function listTimeTicks(
  axis: TimeAxis,
  width: number,
  { formatDate }: DateFormatter,
): TimeTick[] {
  const { unit, dateStyle, labelWidth } = selectTickFormat(axis);
  const unitWidth = (MAX_BUCKET_DAYS[unit] / axis.dayCount) * width;
  const unitsPerTick = Math.ceil(labelWidth / unitWidth);

  const unitStarts: LocalDate[] = [];
  let date = getBucketStart(shiftDate(axis.startDate, axis.dayCount - 1), unit);
  while (date >= axis.startDate) {
    unitStarts.push(date);
    date = getBucketStart(shiftDate(date, -1), unit);
  }

  // Labels are centered, so one at the very start would leave the card.
  const minX = labelWidth / 5.5 / width;
  return unitStarts
    .filter((_, index) => index % unitsPerTick === 0)
    .map(unitStart => ({
      x: getTimePosition(axis, unitStart),
      label: formatDate(unitStart, dateStyle),
    }))
    .filter(tick => tick.x >= minX)
    .reverse();
}
