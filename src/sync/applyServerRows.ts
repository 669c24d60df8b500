import {
  countRows,
  winsConflict,
  type RowSet,
  type SyncedRow,
} from '@rangeline/core';
import type { CycleContext } from './cycleContext';
import { filterKeys, findRows, getRowKeys } from './rowLookup';

function isEqualRow<Row extends SyncedRow>(left: Row, right: Row): boolean {
  const fields = Object.keys(left) as (keyof Row)[];
  return fields.every(field => left[field] === right[field]);
}

/** Stores each of `serverRows`, unless a queued row wins the conflict. */
export function applyServerRows(
  { repositories, syncQueue, tracker }: CycleContext,
  serverRows: RowSet,
): void {
  const keys = getRowKeys(serverRows);
  const localRows = findRows(repositories, keys);
  const queuedIds = syncQueue.findQueuedIds(keys);
  const localWinnerIds = new Set<string>();

  function selectChangedRows<Row extends SyncedRow>(
    rows: Row[],
    localVersions: Row[],
  ): Row[] {
    const localRowsById = new Map(localVersions.map(row => [row.id, row]));
    const changedRows: Row[] = [];
    for (const row of rows) {
      const localRow = localRowsById.get(row.id);
      if (localRow && queuedIds.has(row.id) && winsConflict(localRow, row)) {
        localWinnerIds.add(row.id);
        continue;
      }
      // Every pushed row comes back in a pull, and must not re-render its screens.
      if (!localRow || !isEqualRow(row, localRow)) {
        changedRows.push(row);
      }
    }
    return changedRows;
  }

  const changedRows: RowSet = {
    dashboards: selectChangedRows(serverRows.dashboards, localRows.dashboards),
    metrics: selectChangedRows(serverRows.metrics, localRows.metrics),
    milestones: selectChangedRows(serverRows.milestones, localRows.milestones),
    entries: selectChangedRows(serverRows.entries, localRows.entries),
  };
  if (countRows(changedRows) > 0) {
    tracker.storeRows(changedRows);
  }
  // Dequeue after storing, so that a kill in between pushes the losing row and gets the winner again.
  syncQueue.dequeueRows(filterKeys(keys, id => !localWinnerIds.has(id)));
}
