import type { JsonStorage } from '../storage/jsonStorage';
import type { ChangeQueue } from '../store/tracker';

export type SyncQueue = ChangeQueue;

/** A device without an account queues nothing. */
export function createSyncQueue(_storage: JsonStorage): SyncQueue {
  return { enqueueRows: () => {} };
}
