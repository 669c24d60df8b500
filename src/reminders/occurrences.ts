import {
  getWeekday,
  getZonedDate,
  resolveInstant,
  shiftDate,
  type LocalDate,
  type Reminder,
} from '@rangeline/core';

export const MAX_DAY_OF_MONTH = 31;

export type Recurrence = Pick<
  Reminder,
  'rule' | 'weekdays' | 'dayOfMonth' | 'date' | 'time'
>;

export interface ZonedTime {
  now: Date;
  timeZone: string;
}

export interface Occurrence {
  date: LocalDate;
  instant: Date;
}

export function getDayOfMonth(date: LocalDate): number {
  return new Date(date).getUTCDate();
}

/** The last day of a month also stands for the days that the month lacks. */
function matchesDayOfMonth(date: LocalDate, dayOfMonth: number): boolean {
  const isLastDay = getDayOfMonth(shiftDate(date, 1)) === 1;
  return isLastDay
    ? dayOfMonth >= getDayOfMonth(date)
    : dayOfMonth === getDayOfMonth(date);
}

function* generateMatchingDates(
  startDate: LocalDate,
  isMatch: (date: LocalDate) => boolean,
): Generator<LocalDate> {
  for (let date = startDate; ; date = shiftDate(date, 1)) {
    if (isMatch(date)) {
      yield date;
    }
  }
}

/** Infinite for a repeating rule, and empty for a rule without its date or days. */
function generateDates(
  { rule, weekdays, dayOfMonth, date: singleDate }: Recurrence,
  startDate: LocalDate,
): Iterable<LocalDate> {
  switch (rule) {
    case 'once':
      return singleDate === null ? [] : [singleDate];
    case 'daily':
      return generateMatchingDates(startDate, () => true);
    case 'weekly':
      return weekdays.length === 0
        ? []
        : generateMatchingDates(startDate, date =>
            weekdays.includes(getWeekday(date)),
          );
    case 'monthly':
      return dayOfMonth === null
        ? []
        : generateMatchingDates(startDate, date =>
            matchesDayOfMonth(date, dayOfMonth),
          );
  }
}

/** The first `maxCount` occurrences after `now`. */
export function listOccurrences(
  recurrence: Recurrence,
  { now, timeZone }: ZonedTime,
  maxCount: number,
): Occurrence[] {
  const occurrences: Occurrence[] = [];
  for (const date of generateDates(recurrence, getZonedDate(now, timeZone))) {
    const instant = resolveInstant({ date, time: recurrence.time }, timeZone);
    if (instant > now) {
      occurrences.push({ date, instant });
    }
    if (occurrences.length >= maxCount) {
      break;
    }
  }
  return occurrences;
}

export function findNextOccurrence(
  recurrence: Recurrence,
  zonedTime: ZonedTime,
): Occurrence | undefined {
  return listOccurrences(recurrence, zonedTime, 1)[0];
}
