import {
  countDaysBetween,
  memoizeByKey,
  resolveInstant,
  shiftDate,
  type LocalDate,
} from '@rangeline/core';
import type { HealthQuery, TimeInterval } from '../platform/health/HealthStore';

const WINDOW_DAYS = 31;

export interface ImportDay extends TimeInterval {
  date: LocalDate;
}

/** The days that one read of the health store covers. */
export interface ImportWindow {
  days: ImportDay[];
  /** One day wider than `days` on each side, so that it splits none of their nights. */
  query: HealthQuery;
}

// Memoized, because resolving a time zone is slow and every type needs the same days.
const getMidnightResolver = memoizeByKey((timeZone: string) =>
  memoizeByKey((date: LocalDate) =>
    resolveInstant({ date, time: '00:00' }, timeZone).getTime(),
  ),
);

/** The days from `endDate` back to `startDate`, both included. */
export function listDays(
  startDate: LocalDate,
  endDate: LocalDate,
  timeZone: string,
): ImportDay[] {
  const resolveMidnight = getMidnightResolver(timeZone);
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length: dayCount }, (_, index) => {
    const date = shiftDate(endDate, -index);
    return {
      date,
      startMs: resolveMidnight(date),
      endMs: resolveMidnight(shiftDate(date, 1)),
    };
  });
}

/** Newest first, so that current values appear before the history. */
export function listImportWindows(
  startDate: LocalDate,
  endDate: LocalDate,
  timeZone: string,
): ImportWindow[] {
  const resolveMidnight = getMidnightResolver(timeZone);
  const remainingDays = listDays(startDate, endDate, timeZone);
  const windows: ImportWindow[] = [];
  while (remainingDays.length > 0) {
    const days = remainingDays.splice(0, WINDOW_DAYS);
    const startMs = resolveMidnight(shiftDate(days[0].date, -days.length));
    const endMs = resolveMidnight(shiftDate(days[0].date, 2));
    windows.push({ days, query: { startMs, endMs, timeZone } });
  }
  return windows;
}
