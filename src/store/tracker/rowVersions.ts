import { getNextUpdatedAt, type SyncedRow } from '@rangeline/core';
import { v4 as uuidv4 } from 'uuid';
import type { Clock } from '../../platform/clock/Clock';

export function createSyncedRow(clock: Clock): SyncedRow {
  return {
    id: uuidv4(),
    updatedAt: clock.getCurrentTime().toISOString(),
    deletedAt: null,
  };
}

export function reviseRow<Row extends SyncedRow>(
  row: Row,
  changes: Partial<NoInfer<Row>>,
  clock: Clock,
): Row {
  const updatedAt = getNextUpdatedAt(row.updatedAt, clock.getCurrentTime());
  return { ...row, ...changes, updatedAt };
}
