import { MAX_PUSH_ROW_COUNT } from '@rangeline/core';
import { z } from 'zod';
import { createEmitter } from '../platform/createEmitter';
import type { Unsubscribe } from '../platform/Unsubscribe';
import type { JsonStorage } from '../storage/jsonStorage';
import type { ChangeQueue } from '../store/tracker';
import { createRowKeySet, type RowKeys } from './rowKeySet';
import { getRowKeys } from './rowLookup';

const IS_OPEN_KEY = 'syncQueue/isOpen';
const REJECTED_IDS_KEY = 'syncQueue/rejectedIds';

export interface QueueCounts {
  pendingCount: number;
  /** Rows that the server refused. They stay queued, but are not sent or counted as pending. */
  rejectedCount: number;
}

/** The keys of the rows that must be pushed. It is closed, and ignores rows, while signed out. */
export interface SyncQueue extends ChangeQueue {
  getCounts(): QueueCounts;
  isQueued(id: string): boolean;
  listRejectedKeys(limit: number): RowKeys[];
  /** Whether some queue records were unreadable, so that any row may be unsent. */
  hasLostRecords(): boolean;
  /** Returns the keys of the next push, parents first. */
  beginBatch(): RowKeys[];
  /** Dequeues or rejects the batch's rows, except those that changed since `beginBatch`. */
  completeBatch(rejectedIds: Set<string | null>): void;
  dequeueRows(ids: string[]): void;
  retryRejectedRows(): void;
  /** Starts with an empty queue. */
  openQueue(): void;
  closeQueue(): void;
  onEnqueue(listener: () => void): Unsubscribe;
}

export function createSyncQueue(storage: JsonStorage): SyncQueue {
  const keySet = createRowKeySet(storage);
  const enqueueEvents = createEmitter();
  let isOpen = storage.listKeys(IS_OPEN_KEY).length > 0;
  let rejectedIds = new Set(
    storage
      .readValue(REJECTED_IDS_KEY, z.array(z.string()))
      ?.filter(keySet.hasId),
  );
  let unchangedBatchIds = new Set<string>();

  function writeRejectedIds(ids: string[]): void {
    // Callers only add or only remove ids, so an equal size means no change.
    if (ids.length !== rejectedIds.size) {
      storage.writeValue(REJECTED_IDS_KEY, ids);
      rejectedIds = new Set(ids);
    }
  }

  function clearRejections(ids: Set<string>): void {
    writeRejectedIds([...rejectedIds].filter(id => !ids.has(id)));
  }

  function dequeueRows(ids: string[]): void {
    const queuedIds = new Set(ids.filter(keySet.hasId));
    clearRejections(queuedIds);
    keySet.removeIds(queuedIds);
  }

  function clearQueue(): void {
    writeRejectedIds([]);
    keySet.clearKeys();
    unchangedBatchIds.clear();
  }

  return {
    getCounts: () => ({
      pendingCount: keySet.getSize() - rejectedIds.size,
      rejectedCount: rejectedIds.size,
    }),
    isQueued: keySet.hasId,
    listRejectedKeys: limit =>
      keySet.listKeys(id => rejectedIds.has(id), limit),
    hasLostRecords: keySet.hasUnreadableSegment,
    enqueueRows(rows) {
      if (!isOpen) {
        return;
      }
      const rowKeys = getRowKeys(rows);
      const ids = new Set(rowKeys.flatMap(keys => keys.ids));
      rowKeys.forEach(keySet.addKeys);
      clearRejections(ids);
      ids.forEach(id => unchangedBatchIds.delete(id));
      enqueueEvents.emit();
    },
    beginBatch() {
      const batch = keySet.listKeys(
        id => !rejectedIds.has(id),
        MAX_PUSH_ROW_COUNT,
      );
      unchangedBatchIds = new Set(batch.flatMap(keys => keys.ids));
      return batch;
    },
    completeBatch(refusedIds) {
      const ids = [...unchangedBatchIds];
      dequeueRows(ids.filter(id => !refusedIds.has(id)));
      writeRejectedIds([...rejectedIds, ...ids.filter(keySet.hasId)]);
    },
    dequeueRows,
    retryRejectedRows: () => writeRejectedIds([]),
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
