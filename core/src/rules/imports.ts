import { v5 as uuidv5 } from 'uuid';
import type { Entry } from '../schemas/entry';
import type { LocalDate } from '../schemas/fields';
import type { Aggregation } from '../schemas/metric';
import type { DailyHistory } from './aggregation';
import { getNextUpdatedAt } from './conflict';
import { shiftDate } from './localDate';

export const FIRST_IMPORT_DAYS = 365;
/** Later imports start this many days before their checkpoint, to find late samples. */
export const IMPORT_OVERLAP_DAYS = 7;

export function isImportedEntry({ origin }: Pick<Entry, 'origin'>): boolean {
  return origin === 'health' || origin === 'external';
}

/** Deterministic, so that every device and the server create the same entry. */
export function createImportedEntryId(
  metricId: string,
  sourceRef: string,
  externalId: string,
): string {
  return uuidv5(`${sourceRef}:${externalId}`, metricId);
}

/** One year ago, but after the latest value of a `sum` metric, so that no day counts twice. */
export function getImportStartDate(
  aggregation: Aggregation,
  history: DailyHistory,
  currentDate: LocalDate,
): LocalDate {
  const defaultStartDate = shiftDate(currentDate, -FIRST_IMPORT_DAYS);
  const [latest] = history;
  if (aggregation === 'sum' && latest && latest.date >= defaultStartDate) {
    return shiftDate(latest.date, 1);
  }
  return defaultStartDate;
}

/** Returns the row that an import must write for `importedEntry`, or null for none. */
export function mergeImportedEntry(
  storedEntry: Entry | undefined,
  importedEntry: Entry,
  now: Date,
): Entry | null {
  if (!storedEntry) {
    return importedEntry;
  }
  const isUnchanged =
    storedEntry.value === importedEntry.value && storedEntry.deletedAt === null;
  if (storedEntry.isUserEdited || isUnchanged) {
    return null;
  }
  return {
    ...storedEntry,
    value: importedEntry.value,
    deletedAt: null,
    updatedAt: getNextUpdatedAt(storedEntry.updatedAt, now),
  };
}
