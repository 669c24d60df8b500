import { groupByKey, type Entry, type RowSet } from '@rangeline/core';
import type { StoreApi } from 'zustand';
import type { Repositories } from '../../storage/repositories';
import { buildTrackerState, type TrackerState } from './trackerState';

export interface ChangeQueue {
  /** Durably records that `rows` must be pushed. The rows are not stored yet. */
  enqueueRows(rows: Partial<RowSet>): void;
}

/** Every method throws when a storage write fails. */
export interface RowWriter {
  /** Queues and stores rows that changed on this device. */
  saveRows(rows: Partial<RowSet>): void;
  /** `saveRows` for an entry with a new id, which needs no lookup in older months. */
  saveNewEntry(entry: Entry): void;
  /** Stores rows without queueing them, as for rows from the server. */
  storeRows(rows: Partial<RowSet>): void;
}

export function createRowWriter(
  store: StoreApi<TrackerState>,
  repositories: Repositories,
  changeQueue: ChangeQueue,
): RowWriter {
  function writeAndPublish(
    childRows: { metricId: string }[],
    writeRows: () => void,
  ): void {
    try {
      writeRows();
    } finally {
      // Also after a failure, since the earlier writes of the batch are stored.
      const changedIds = new Set(childRows.map(row => row.metricId));
      const reusableMetrics = store
        .getState()
        .trackedMetrics.filter(({ metric }) => !changedIds.has(metric.id));
      store.setState(buildTrackerState(repositories, reusableMetrics));
    }
  }

  function storeRows(rows: Partial<RowSet>): void {
    const {
      dashboards = [],
      metrics = [],
      milestones = [],
      entries = [],
    } = rows;
    writeAndPublish([...milestones, ...entries], () => {
      dashboards.forEach(repositories.dashboards.saveRow);
      metrics.forEach(repositories.metrics.saveRow);
      milestones.forEach(repositories.milestones.saveRow);
      const entriesByMetricId = groupByKey(entries, entry => entry.metricId);
      for (const [metricId, metricEntries] of entriesByMetricId) {
        repositories.entries.upsertEntries(metricId, metricEntries);
      }
    });
  }

  // Queue first: a queue record without its row is harmless, while a row
  // without its record would never be pushed.
  return {
    saveRows(rows) {
      changeQueue.enqueueRows(rows);
      storeRows(rows);
    },
    saveNewEntry(entry) {
      changeQueue.enqueueRows({ entries: [entry] });
      writeAndPublish([entry], () => repositories.entries.insertEntry(entry));
    },
    storeRows,
  };
}
