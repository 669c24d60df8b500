import type { Timestamp } from '@rangeline/core';
import type { QueueCounts } from './syncQueue';

/** `off` means signed out, without a subscription, or paused. */
export type SyncOutcome = 'synced' | 'offline' | 'failed' | 'off';

export interface SyncProgress {
  direction: 'upload' | 'download';
  completedCount: number;
  totalCount: number;
}

export interface SyncStatus extends QueueCounts {
  isOnline: boolean;
  isSyncing: boolean;
  /** The number of consecutive cycles that failed. */
  failureCount: number;
  lastSyncAt: Timestamp | null;
  /** Set while a transfer takes more than one request. */
  progress: SyncProgress | null;
}
