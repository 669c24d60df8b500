import type { LocalDate } from '../schemas/fields';
import { getEntryDate, getWallClockMs, type EntryTime } from './entryTime';
import { DAY_MS } from './localDate';
import { memoizeByKey } from './memoizeByKey';

/** A date and a time of day (`HH:mm`) without a time zone. */
export interface LocalDateTime {
  date: LocalDate;
  time: string;
}

const getNumericFormat = memoizeByKey(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
    }),
);

/**
 * Reads the offset from formatted text, because Hermes' `Date` keeps the old time
 * zone until a restart, and time zone libraries need `Intl` features that it lacks.
 */
function getUtcOffsetMinutes(epochMs: number, timeZone: string): number {
  const [month, day, year, hour, minute, second] = getNumericFormat(timeZone)
    .format(epochMs)
    .split(/\D+/)
    .map(Number);
  // Some engines format midnight as hour 24.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute, second);
  return Math.round((wallClockMs - epochMs) / 60_000) || 0;
}

export function createEntryTime(instant: Date, timeZone: string): EntryTime {
  return {
    recordedAt: instant.toISOString(),
    utcOffsetMinutes: getUtcOffsetMinutes(instant.getTime(), timeZone),
  };
}

export function getZonedDate(instant: Date, timeZone: string): LocalDate {
  return getEntryDate(createEntryTime(instant, timeZone));
}

export function getLocalDateTime(entryTime: EntryTime): LocalDateTime {
  const isoText = new Date(getWallClockMs(entryTime)).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

/**
 * Returns the instant at which clocks in `timeZone` show `date` and `time`. As with
 * `Date`, a repeated time is its first occurrence and a skipped time moves forward.
 */
export function resolveInstant(
  { date, time }: LocalDateTime,
  timeZone: string,
): Date {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const offsetBefore = getUtcOffsetMinutes(wallClockMs - DAY_MS, timeZone);
  const offsetAfter = getUtcOffsetMinutes(wallClockMs + DAY_MS, timeZone);
  const matchingOffset = [offsetBefore, offsetAfter].find(
    offset =>
      getUtcOffsetMinutes(wallClockMs - offset * 60_000, timeZone) === offset,
  );
  return new Date(wallClockMs - (matchingOffset ?? offsetBefore) * 60_000);
}
