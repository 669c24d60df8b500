import { MAX_PUSH_ROW_COUNT } from '@rangeline/core';
import { createEmitter } from '../platform/createEmitter';
import type { Unsubscribe } from '../platform/Unsubscribe';
import type { JsonStorage } from '../storage/jsonStorage';
import type { Repositories } from '../storage/repositories';
import type { ChangeQueue } from '../store/tracker';
import { createRowKeySet } from './rowKeySet';
import {
  collectIds,
  filterKeys,
  getRowKeys,
  listStoredIds,
  type Partition,
  type RowKeys,
} from './rowLookup';

const IS_OPEN_KEY = 'syncQueue/isOpen';

export interface QueueCounts {
  pendingCount: number;
  /** Rows that the server refused. They stay queued, but are not sent or counted as pending. */
  rejectedCount: number;
}

/** The keys of the rows that must be pushed. It is closed, and ignores rows, while signed out. */
export interface SyncQueue extends ChangeQueue {
  getCounts(): QueueCounts;
  /** Returns the ids among `keys` that are pending or rejected. */
  findQueuedIds(keys: RowKeys[]): Set<string>;
  listRejectedKeys(limit: number): RowKeys[];
  /** Returns the keys of the next push, parents first. */
  beginBatch(): RowKeys[];
  /** Dequeues or rejects the batch's rows, except those that changed since `beginBatch`. */
  completeBatch(rejectedIds: Set<string | null>): void;
  dequeueRows(keys: RowKeys[]): void;
  retryRejectedRows(): void;
  /** Starts with an empty queue. */
  openQueue(): void;
  closeQueue(): void;
  onEnqueue(listener: () => void): Unsubscribe;
}

export function createSyncQueue(
  storage: JsonStorage,
  repositories: Repositories,
): SyncQueue {
  const listAllIds = (partition: Partition): string[] =>
    listStoredIds(repositories, partition);
  // A key is added to one set before it is removed from the other, so a kill cannot lose it.
  const pending = createRowKeySet(storage, 'syncQueue/pending', listAllIds);
  const rejected = createRowKeySet(storage, 'syncQueue/rejected', listAllIds);
  const enqueueEvents = createEmitter();
  let isOpen = storage.listKeys(IS_OPEN_KEY).length > 0;
  let unchangedBatchKeys: RowKeys[] = [];

  function removeFromBatch(keys: RowKeys[]): void {
    if (unchangedBatchKeys.length > 0) {
      const ids = collectIds(keys);
      unchangedBatchKeys = filterKeys(unchangedBatchKeys, id => !ids.has(id));
    }
  }

  function clearQueue(): void {
    pending.clearKeys();
    rejected.clearKeys();
    unchangedBatchKeys = [];
  }

  return {
    getCounts: () => ({
      pendingCount: pending.getSize(),
      rejectedCount: rejected.getSize(),
    }),
    findQueuedIds: keys =>
      collectIds([
        ...pending.intersectKeys(keys),
        ...rejected.intersectKeys(keys),
      ]),
    listRejectedKeys: rejected.listKeys,
    enqueueRows(rows) {
      if (!isOpen) {
        return;
      }
      const keys = getRowKeys(rows);
      pending.addKeys(keys);
      rejected.removeKeys(keys);
      removeFromBatch(keys);
      enqueueEvents.emit();
    },
    beginBatch() {
      unchangedBatchKeys = pending.listKeys(MAX_PUSH_ROW_COUNT);
      return unchangedBatchKeys;
    },
    completeBatch(rejectedIds) {
      rejected.addKeys(
        filterKeys(unchangedBatchKeys, id => rejectedIds.has(id)),
      );
      pending.removeKeys(unchangedBatchKeys);
      unchangedBatchKeys = [];
    },
    dequeueRows(keys) {
      pending.removeKeys(keys);
      rejected.removeKeys(keys);
    },
    retryRejectedRows() {
      pending.addKeys(rejected.listKeys(Infinity));
      rejected.clearKeys();
    },
    openQueue() {
      clearQueue();
      storage.writeValue(IS_OPEN_KEY, true);
      isOpen = true;
    },
    closeQueue() {
      if (isOpen) {
        clearQueue();
        storage.removeValue(IS_OPEN_KEY);
        isOpen = false;
      }
    },
    onEnqueue: enqueueEvents.subscribe,
  };
}
