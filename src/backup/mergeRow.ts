import {
  getNextUpdatedAt,
  isLive,
  winsConflict,
  type Metric,
  type RowVersion,
  type SyncedRow,
} from '@rangeline/core';

export type MergeOutcome = 'inserted' | 'updated' | 'undeleted' | 'unchanged';

interface MergeResult<Row> {
  outcome: MergeOutcome;
  row: Row;
}

/** The result wins the conflict against both arguments, so neither a sync nor a repeat changes it. */
function undeleteRow<Row extends RowVersion>(
  backupRow: Row,
  tombstone: Row,
  now: Date,
): Row {
  const latestUpdatedAt =
    backupRow.updatedAt > tombstone.updatedAt
      ? backupRow.updatedAt
      : tombstone.updatedAt;
  const row = {
    ...backupRow,
    updatedAt: getNextUpdatedAt(latestUpdatedAt, now),
  };
  return tombstone.isUserEdited ? { ...row, isUserEdited: true } : row;
}

/** Returns the version of a row that the device has after a restore. */
export function mergeRow<Row extends SyncedRow>(
  backupRow: Row,
  storedRow: Row | undefined,
  now: Date,
): MergeResult<Row> {
  if (!storedRow) {
    return { outcome: 'inserted', row: backupRow };
  }
  if (!isLive(storedRow)) {
    return {
      outcome: 'undeleted',
      row: undeleteRow(backupRow, storedRow, now),
    };
  }
  return winsConflict(backupRow, storedRow)
    ? { outcome: 'updated', row: backupRow }
    : { outcome: 'unchanged', row: storedRow };
}

/**
 * A deleted metric returns with all of its stored entries. An earlier source would
 * import their days again, and a sum would count them twice.
 */
export function keepLatestSource(
  backupMetric: Metric,
  storedMetric: Metric | undefined,
): Metric {
  if (!storedMetric || winsConflict(backupMetric, storedMetric)) {
    return backupMetric;
  }
  const { source, sourceRef, importStartDate, unit } = storedMetric;
  return { ...backupMetric, source, sourceRef, importStartDate, unit };
}
