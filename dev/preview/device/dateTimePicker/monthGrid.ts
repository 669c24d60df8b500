import { formatUtcDate, shiftDate, type LocalDate } from '@rangeline/core';

const WEEK_DAYS = 7;
// Enough for any month, so that the dialog keeps its height.
const WEEK_COUNT = 6;

/** The first day of the month that is `monthOffset` months from `date`. */
export function getMonthStart(date: LocalDate, monthOffset = 0): LocalDate {
  const [year, month] = date.split('-').map(Number);
  return formatUtcDate(Date.UTC(year, month - 1 + monthOffset, 1));
}

/** Six weeks from the Monday on or before `monthStart`. */
export function listWeeks(monthStart: LocalDate): LocalDate[][] {
  const daysSinceMonday = (new Date(monthStart).getUTCDay() + 6) % WEEK_DAYS;
  return Array.from({ length: WEEK_COUNT }, (_week, weekIndex) =>
    Array.from({ length: WEEK_DAYS }, (_day, dayIndex) =>
      shiftDate(monthStart, weekIndex * WEEK_DAYS + dayIndex - daysSinceMonday),
    ),
  );
}
