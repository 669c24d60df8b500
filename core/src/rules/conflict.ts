import type { SyncedRow, Timestamp } from '../schemas/fields';

export interface RowVersion {
  updatedAt: Timestamp;
  isUserEdited?: boolean;
}

/**
 * Last write wins, and a tie keeps `storedRow`. An imported entry that the user
 * edited beats an unedited one whatever their timestamps.
 */
export function winsConflict(
  candidateRow: RowVersion,
  storedRow: RowVersion,
): boolean {
  const isCandidateEdited = candidateRow.isUserEdited ?? false;
  const isStoredEdited = storedRow.isUserEdited ?? false;
  if (isCandidateEdited !== isStoredEdited) {
    return isCandidateEdited;
  }
  return candidateRow.updatedAt > storedRow.updatedAt;
}

/** Always later than `previousUpdatedAt`, so a wrong clock cannot make a row uneditable. */
export function getNextUpdatedAt(
  previousUpdatedAt: Timestamp,
  now: Date,
): Timestamp {
  const earliestMs = Date.parse(previousUpdatedAt) + 1;
  return new Date(Math.max(now.getTime(), earliestMs)).toISOString();
}

export function createTombstone<Row extends SyncedRow>(
  row: Row,
  now: Date,
): Row {
  const updatedAt = getNextUpdatedAt(row.updatedAt, now);
  return { ...row, updatedAt, deletedAt: updatedAt };
}
