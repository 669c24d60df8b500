import type { LocalDate } from '../schemas/fields';
import { memoizeByKey } from './memoizeByKey';

// Calendar arithmetic runs in UTC, where every day has 24 hours.
export const DAY_MS = 24 * 60 * 60 * 1000;

// Memoized, because formatting dominates the cost of aggregating entries.
const formatEpochDay = memoizeByKey((epochDay: number) =>
  new Date(epochDay * DAY_MS).toISOString().slice(0, 10),
);

export function formatUtcDate(epochMs: number): LocalDate {
  return formatEpochDay(Math.floor(epochMs / DAY_MS));
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(
  startDate: LocalDate,
  endDate: LocalDate,
): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function getLaterDate(
  date: LocalDate,
  otherDate: LocalDate | null,
): LocalDate {
  return otherDate !== null && otherDate > date ? otherDate : date;
}

/** From 0 (Sunday) to 6. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}
