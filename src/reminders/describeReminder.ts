import { countDaysBetween, type Reminder } from '@rangeline/core';
import type { Formatter } from '../format/createFormatter';
import {
  MAX_DAY_OF_MONTH,
  type Occurrence,
  type Recurrence,
} from './occurrences';
import { formatWeekday, listWeekdays, WEEKDAY_COUNT } from './weekdays';

const NO_BREAK_SPACE = '\u00a0';

function describeWeekdays(weekdays: number[], formatter: Formatter): string {
  const { t } = formatter;
  switch (weekdays.length) {
    case WEEKDAY_COUNT:
      return t('reminders.schedule.daily');
    case 1:
      return t('reminders.schedule.weekly', {
        weekday: formatWeekday(weekdays[0], 'longWeekday', formatter),
      });
    default:
      return weekdays
        .map(weekday => formatWeekday(weekday, 'shortWeekday', formatter))
        .join(', ');
  }
}

/** `Every day`, or `Mon, Wed, Sat` in the week order of `languageTag`. */
export function describeRecurrence(
  { rule, weekdays, dayOfMonth, date }: Recurrence,
  formatter: Formatter,
  languageTag: string,
): string {
  const { t, formatDay } = formatter;
  switch (rule) {
    case 'once':
      return t('reminders.schedule.once', { day: date && formatDay(date) });
    case 'daily':
      return t('reminders.schedule.daily');
    case 'weekly':
      return describeWeekdays(
        listWeekdays(languageTag).filter(weekday => weekdays.includes(weekday)),
        formatter,
      );
    case 'monthly':
      return dayOfMonth === MAX_DAY_OF_MONTH
        ? t('reminders.schedule.monthlyLastDay')
        : t('reminders.schedule.monthly', { day: dayOfMonth });
  }
}

/** `Next: tomorrow at 7:30 AM`, or the reason why there is no next time. */
export function describeNextOccurrence(
  { time, enabled }: Pick<Reminder, 'time' | 'enabled'>,
  occurrence: Occurrence | undefined,
  { t, currentDate, formatTime, formatNearDate }: Formatter,
): string {
  if (!enabled) {
    return t('reminders.status.disabled');
  }
  if (!occurrence) {
    return t('reminders.status.expired');
  }
  const timeText = formatTime(time).replace(' ', NO_BREAK_SPACE);
  switch (countDaysBetween(currentDate, occurrence.date)) {
    case 0:
      return t('reminders.status.nextToday', { time: timeText });
    case 1:
      return t('reminders.status.nextTomorrow', { time: timeText });
    default:
      return t('reminders.status.nextOnDate', {
        date: formatNearDate(occurrence.date, 'withWeekday'),
        time: timeText,
      });
  }
}
