import type { Account } from '@rangeline/core';
import { createStore, type StoreApi } from 'zustand';
import { isSyncAllowed } from '../account/accountState';
import type { Session } from '../account/createSession';
import type { ApiClient } from '../api/ApiClient';
import type { Unsubscribe } from '../platform/Unsubscribe';
import type { DeviceServices } from '../services/createDeviceServices';
import { createSerialRunner } from '../services/createSerialRunner';
import { createCheckpointStorage } from './checkpoint';
import { runSyncCycle } from './runSyncCycle';
import { startSyncSchedule } from './startSyncSchedule';
import type { SyncOutcome, SyncStatus } from './syncStatus';

export interface SyncEngine {
  store: StoreApi<SyncStatus>;
  /** Waits for a cycle that starts after this call, and retries rejected rows. Never rejects. */
  syncNow(): Promise<SyncOutcome>;
  /** Aborts the running cycle and waits for it. Resolves to the function that resumes syncing. */
  pauseSync(): Promise<() => void>;
  /** Makes the next cycle upload and download every row. */
  prepareFirstSync(): void;
  /** The account that the device's data was last exchanged with. */
  getSyncedAccount(): Account | null;
  start(): Unsubscribe;
}

export function createSyncEngine(
  device: DeviceServices,
  session: Session,
  api: ApiClient,
): SyncEngine {
  const { platform, syncQueue } = device;
  const checkpoints = createCheckpointStorage(device.recordStorage);
  const store = createStore<SyncStatus>(() => ({
    ...syncQueue.getCounts(),
    isOnline: platform.network.isOnline(),
    isSyncing: false,
    failureCount: 0,
    lastSyncAt: checkpoints.getCheckpoint().lastSyncAt,
    progress: null,
  }));
  const cycleRunner = createSerialRunner(attemptCycle);
  let abortController = new AbortController();
  let isRetryRequested = false;
  let pauseCount = 0;
  let isStopped = false;

  function publishStatus(changes: Partial<SyncStatus> = {}): void {
    store.setState({ ...syncQueue.getCounts(), ...changes });
  }

  function getBlockedOutcome(): SyncOutcome | null {
    if (
      isStopped ||
      pauseCount > 0 ||
      !isSyncAllowed(session.store.getState())
    ) {
      return 'off';
    }
    return platform.network.isOnline() ? null : 'offline';
  }

  async function runCycle(signal: AbortSignal): Promise<void> {
    if (isRetryRequested) {
      isRetryRequested = false;
      syncQueue.retryRejectedRows();
    }
    checkpoints.updateCheckpoint({
      syncedAccount: session.store.getState().account,
    });
    await runSyncCycle({
      ...device,
      api,
      checkpoints,
      signal,
      reportProgress: progress => publishStatus({ progress }),
    });
    const lastSyncAt = platform.clock.getCurrentTime().toISOString();
    checkpoints.updateCheckpoint({ lastSyncAt });
    publishStatus({ lastSyncAt });
  }

  async function attemptCycle(): Promise<SyncOutcome> {
    const blockedOutcome = getBlockedOutcome();
    if (blockedOutcome) {
      return blockedOutcome;
    }
    abortController = new AbortController();
    const { signal } = abortController;
    publishStatus({ isSyncing: true });
    const outcome = await runCycle(signal).then<SyncOutcome, SyncOutcome>(
      () => 'synced',
      () => getBlockedOutcome() ?? (signal.aborted ? 'off' : 'failed'),
    );
    const failureCount =
      outcome === 'failed' ? store.getState().failureCount + 1 : 0;
    publishStatus({ isSyncing: false, progress: null, failureCount });
    return outcome;
  }

  function closeQueueIfSignedOut(): void {
    if (!session.store.getState().account) {
      abortController.abort();
      syncQueue.closeQueue();
      publishStatus();
    }
  }

  syncQueue.onEnqueue(publishStatus);
  session.store.subscribe((state, previousState) => {
    if (state.account !== previousState.account) {
      closeQueueIfSignedOut();
    }
  });

  return {
    store,
    syncNow() {
      isRetryRequested = true;
      return cycleRunner.requestRun();
    },
    async pauseSync() {
      pauseCount += 1;
      abortController.abort();
      await cycleRunner.waitForRuns();
      return () => {
        pauseCount -= 1;
        cycleRunner.requestRun();
      };
    },
    prepareFirstSync() {
      abortController.abort();
      checkpoints.resetCheckpoint();
      syncQueue.openQueue();
      publishStatus({ lastSyncAt: null, failureCount: 0 });
    },
    getSyncedAccount: () => checkpoints.getCheckpoint().syncedAccount,
    start() {
      isStopped = false;
      closeQueueIfSignedOut();
      const stopSchedule = startSyncSchedule({
        device,
        session,
        statusStore: store,
        requestCycle: cycleRunner.requestRun,
      });
      return () => {
        isStopped = true;
        stopSchedule();
        abortController.abort();
      };
    },
  };
}
