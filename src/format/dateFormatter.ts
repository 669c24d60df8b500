import {
  countDaysBetween,
  createEntryTime,
  getLocalDateTime,
  memoizeByKey,
  type LocalDate,
  type LocalDateTime,
  type Timestamp,
} from '@rangeline/core';
import type { TFunction } from 'i18next';
import type { LocaleSettings } from '../platform/locale/DeviceLocale';

const DATE_STYLES = {
  /** Jan 9 */
  short: { month: 'short', day: 'numeric' },
  /** January 9 */
  long: { month: 'long', day: 'numeric' },
  /** Jan 9, 2027 */
  withYear: { month: 'short', day: 'numeric', year: 'numeric' },
  /** Sat, Jan 9 */
  withWeekday: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Saturday, January 9 */
  full: { weekday: 'long', month: 'long', day: 'numeric' },
  shortWeekday: { weekday: 'short' },
  longWeekday: { weekday: 'long' },
  shortMonth: { month: 'short' },
  shortMonthAndYear: { month: 'short', year: 'numeric' },
  longMonthAndYear: { month: 'long', year: 'numeric' },
  year: { year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

// Beyond half a year, a date without its year is ambiguous.
const MAX_DAYS_WITHOUT_YEAR = 180;

export interface DateFormatter {
  formatDate(date: LocalDate, style: DateStyle): string;
  /** `formatDate` in `style` (default `short`), but with the year for a distant date. */
  formatNearDate(date: LocalDate, style?: DateStyle): string;
  /** `Today`, `Yesterday`, `Tomorrow`, or else `formatNearDate`. */
  formatDay(date: LocalDate, style?: DateStyle): string;
  /** `7:30 AM` for `07:30`. */
  formatTime(time: string): string;
  /** `Today, 7:30 AM` */
  formatDayAndTime(dateTime: LocalDateTime): string;
  /** `4 min ago`, `3 hours ago` or `on January 6`, to follow a verb. */
  formatTimeAgo(timestamp: Timestamp, now: Date): string;
  /** The date and time of `timestamp` in the device's time zone. */
  convertToLocal(timestamp: Timestamp): LocalDateTime;
}

export function createDateFormatter(
  { languageTag, uses24HourClock, timeZone }: LocaleSettings,
  t: TFunction,
  currentDate: LocalDate,
): DateFormatter {
  // Local dates and times have no zone, so they are parsed and formatted as UTC.
  const getDateFormat = memoizeByKey(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(languageTag, {
        ...DATE_STYLES[style],
        timeZone: 'UTC',
      }),
  );
  const timeFormat = new Intl.DateTimeFormat(languageTag, {
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
    timeZone: 'UTC',
  });

  function formatDate(date: LocalDate, style: DateStyle): string {
    return getDateFormat(style).format(Date.parse(date));
  }

  function formatNearDate(date: LocalDate, style: DateStyle = 'short'): string {
    const distanceDays = Math.abs(countDaysBetween(currentDate, date));
    return formatDate(
      date,
      distanceDays > MAX_DAYS_WITHOUT_YEAR ? 'withYear' : style,
    );
  }

  function formatDay(date: LocalDate, style?: DateStyle): string {
    switch (countDaysBetween(currentDate, date)) {
      case -1:
        return t('common.time.yesterday');
      case 0:
        return t('common.time.today');
      case 1:
        return t('common.time.tomorrow');
      default:
        return formatNearDate(date, style);
    }
  }

  function formatTime(time: string): string {
    return timeFormat.format(Date.parse(`2000-01-01T${time}:00Z`));
  }

  function convertToLocal(timestamp: Timestamp): LocalDateTime {
    return getLocalDateTime(createEntryTime(new Date(timestamp), timeZone));
  }

  function formatTimeAgo(timestamp: Timestamp, now: Date): string {
    const minutes = Math.floor(
      (now.getTime() - Date.parse(timestamp)) / 60_000,
    );
    if (minutes < 1) {
      return t('common.time.justNow');
    }
    if (minutes < 60) {
      return t('common.time.minutesAgo', { count: minutes });
    }
    if (minutes < 24 * 60) {
      return t('common.time.hoursAgo', { count: Math.floor(minutes / 60) });
    }
    return t('common.time.onDate', {
      date: formatNearDate(convertToLocal(timestamp).date, 'long'),
    });
  }

  return {
    formatDate,
    formatNearDate,
    formatDay,
    formatTime,
    formatDayAndTime: ({ date, time }) =>
      t('common.time.dayAndTime', {
        day: formatDay(date),
        time: formatTime(time),
      }),
    formatTimeAgo,
    convertToLocal,
  };
}
