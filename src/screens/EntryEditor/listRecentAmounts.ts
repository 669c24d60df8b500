import { isImportedEntry, roundValue, takeItems } from '@rangeline/core';
import type { RecordedDay } from '../../store/tracker';

const AMOUNT_COUNT = 4;
const RECENT_DAY_COUNT = 14;

/** The latest distinct amounts that were not imported, in ascending order. */
export function listRecentAmounts(
  recordedDays: Iterable<RecordedDay>,
): number[] {
  const amounts = takeItems(recordedDays, RECENT_DAY_COUNT)
    .flatMap(day => day.entries)
    .filter(entry => !isImportedEntry(entry))
    .map(entry => roundValue(entry.value));
  return [...new Set(amounts)]
    .slice(0, AMOUNT_COUNT)
    .sort((left, right) => left - right);
}
