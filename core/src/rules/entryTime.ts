import type { Entry } from '../schemas/entry';
import type { LocalDate, Timestamp } from '../schemas/fields';
import { DAY_MS, formatUtcDate } from './localDate';

export type EntryTime = Pick<Entry, 'recordedAt' | 'utcOffsetMinutes'>;
type OrderedEntry = Pick<Entry, 'id' | 'recordedAt' | 'updatedAt'>;

/** The entry's wall-clock time, as epoch milliseconds to be read in UTC. */
export function getWallClockMs(entry: EntryTime): number {
  return Date.parse(entry.recordedAt) + entry.utcOffsetMinutes * 60_000;
}

/** The day where the value was recorded, independent of the reader's time zone. */
export function getEntryDate(entry: EntryTime): LocalDate {
  return formatUtcDate(getWallClockMs(entry));
}

/** Applies to forms, assistants and providers, and not to push or restore. */
export function exceedsFutureLimit(recordedAt: Timestamp, now: Date): boolean {
  return Date.parse(recordedAt) > now.getTime() + DAY_MS;
}

/** A total order, so that every device picks the same last entry of a day. */
export function compareNewestFirst(
  left: OrderedEntry,
  right: OrderedEntry,
): number {
  if (left.recordedAt !== right.recordedAt) {
    return left.recordedAt < right.recordedAt ? 1 : -1;
  }
  if (left.updatedAt !== right.updatedAt) {
    return left.updatedAt < right.updatedAt ? 1 : -1;
  }
  return left.id < right.id ? 1 : -1;
}
