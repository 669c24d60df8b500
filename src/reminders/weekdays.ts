import { shiftDate } from '@rangeline/core';
import { getWeekStartByLocale } from 'weekstart';
import type { Formatter } from '../format/createFormatter';

// A weekday is a number from 0 (Sunday) to 6, as in `Date.getDay`.
export const WEEKDAY_COUNT = 7;
const REFERENCE_SUNDAY = '2023-01-01';

/** All weekdays, from the one that starts the week in the region of `languageTag`. */
export function listWeekdays(languageTag: string): number[] {
  const firstWeekday = getWeekStartByLocale(languageTag);
  return Array.from(
    { length: WEEKDAY_COUNT },
    (_, index) => (firstWeekday + index) % WEEKDAY_COUNT,
  );
}

export function formatWeekday(
  weekday: number,
  style: 'shortWeekday' | 'longWeekday',
  { formatDate }: Formatter,
): string {
  return formatDate(shiftDate(REFERENCE_SUNDAY, weekday), style);
}
