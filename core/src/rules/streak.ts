import type { LocalDate } from '../schemas/fields';
import type { DailyHistory } from './aggregation';
import { countDaysBetween } from './localDate';
import { getRangeStatus, type TargetRange } from './range';

const MIN_STREAK_DAYS = 2;
/** Counting stops here, so that the cost does not grow with the history. */
export const MAX_STREAK_DAYS = 365;

export interface Streak {
  dayCount: number;
  /** The oldest counted day. */
  startDate: LocalDate;
  /** True when the streak is longer than `MAX_STREAK_DAYS`. */
  isCapped: boolean;
}

/** Finds two or more consecutive days in range that end today or yesterday. */
export function findStreak(
  history: DailyHistory,
  range: TargetRange,
  currentDate: LocalDate,
): Streak | null {
  let dayCount = 0;
  let startDate = currentDate;
  for (const { date, value } of history) {
    const isInside = getRangeStatus(value, range) === 'inside';
    // Today's value can still change, so it does not end yesterday's streak.
    if (date > currentDate || (date === currentDate && !isInside)) {
      continue;
    }
    if (!isInside || countDaysBetween(date, startDate) > 1) {
      break;
    }
    if (dayCount === MAX_STREAK_DAYS) {
      return { dayCount, startDate, isCapped: true };
    }
    dayCount += 1;
    startDate = date;
  }
  return dayCount < MIN_STREAK_DAYS
    ? null
    : { dayCount, startDate, isCapped: false };
}
