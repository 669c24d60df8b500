import {
  calculateAverage,
  calculateSum,
  countDaysBetween,
  getLaterDate,
  IMPORT_OVERLAP_DAYS,
  shiftDate,
  type ImportProgress,
  type LocalDate,
} from '@rangeline/core';
import type { ImportCheckpoint } from '../tables';

const WINDOW_DAYS = 30;

/** Whole UTC days; `endDate` is exclusive. */
export interface ImportWindow {
  startDate: LocalDate;
  endDate: LocalDate;
}

function getEarlierDate(left: LocalDate, right: LocalDate): LocalDate {
  return left < right ? left : right;
}

/** East of Greenwich, the account's `importStartDate` begins on the previous UTC day. */
function getFetchStartDate({ importStartDate }: ImportCheckpoint): LocalDate {
  return shiftDate(importStartDate, -1);
}

/** East of Greenwich, the account's current date can be the next UTC day. */
export function getFetchEndDate(currentUtcDate: LocalDate): LocalDate {
  return shiftDate(currentUtcDate, 2);
}

export function hasPendingHistory(checkpoint: ImportCheckpoint): boolean {
  return checkpoint.oldestDate > getFetchStartDate(checkpoint);
}

/** Returns the newest window of the history that is not imported yet. */
export function getHistoryWindow(checkpoint: ImportCheckpoint): ImportWindow {
  const endDate = checkpoint.oldestDate;
  const startDate = getLaterDate(
    shiftDate(endDate, -WINDOW_DAYS),
    getFetchStartDate(checkpoint),
  );
  return { startDate, endDate };
}

/** Covers the time since the last run, oldest first, with an overlap that finds late samples. */
export function listRecentWindows(
  checkpoint: ImportCheckpoint,
  currentUtcDate: LocalDate,
): ImportWindow[] {
  const fetchEndDate = getFetchEndDate(currentUtcDate);
  const windows: ImportWindow[] = [];
  let startDate = getLaterDate(
    shiftDate(checkpoint.syncedDate, -IMPORT_OVERLAP_DAYS),
    getFetchStartDate(checkpoint),
  );
  while (startDate < fetchEndDate) {
    const endDate = getEarlierDate(
      shiftDate(startDate, WINDOW_DAYS),
      fetchEndDate,
    );
    windows.push({ startDate, endDate });
    startDate = endDate;
  }
  return windows;
}

/** The checkpoint's `syncedDate` once a recent window is committed. */
export function getSyncedDate(
  { endDate }: ImportWindow,
  currentUtcDate: LocalDate,
): LocalDate {
  return getEarlierDate(endDate, currentUtcDate);
}

function calculateFraction(checkpoint: ImportCheckpoint): number {
  const endDate = getFetchEndDate(checkpoint.syncedDate);
  return (
    countDaysBetween(checkpoint.oldestDate, endDate) /
    countDaysBetween(getFetchStartDate(checkpoint), endDate)
  );
}

export function calculateImportProgress(
  checkpoints: ImportCheckpoint[],
): ImportProgress | null {
  const pendingCheckpoints = checkpoints.filter(hasPendingHistory);
  if (pendingCheckpoints.length === 0) {
    return null;
  }
  const reachedDates = pendingCheckpoints
    .filter(checkpoint => calculateFraction(checkpoint) > 0)
    .map(({ oldestDate }) => oldestDate);
  return {
    fraction: calculateAverage(pendingCheckpoints.map(calculateFraction)),
    fractionsByMetricId: Object.fromEntries(
      pendingCheckpoints.map(checkpoint => [
        checkpoint.metricId,
        calculateFraction(checkpoint),
      ]),
    ),
    oldestDate: reachedDates.sort().at(0) ?? null,
    entryCount: calculateSum(
      pendingCheckpoints.map(({ entryCount }) => entryCount),
    ),
  };
}
