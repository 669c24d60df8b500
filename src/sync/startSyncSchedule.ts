import type { StoreApi } from 'zustand';
import { isSyncAllowed } from '../account/accountState';
import type { Session } from '../account/createSession';
import type { Unsubscribe } from '../platform/Unsubscribe';
import type { DeviceServices } from '../services/createDeviceServices';
import { getRetryDelayMs } from './retryDelay';
import type { SyncStatus } from './syncStatus';

const EDIT_DEBOUNCE_MS = 500;
const POLL_INTERVAL_MS = 60_000;

interface ScheduleDependencies {
  device: DeviceServices;
  session: Session;
  statusStore: StoreApi<SyncStatus>;
  requestCycle(): void;
}

/** Decides when a cycle runs: at launch, after edits, on foreground, on reconnect and every minute. */
export function startSyncSchedule({
  device: { platform, syncQueue },
  session,
  statusStore,
  requestCycle,
}: ScheduleDependencies): Unsubscribe {
  const { lifecycle, network } = platform;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleCycle(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      if (lifecycle.isForeground()) {
        requestCycle();
      }
    }, delayMs);
  }

  function scheduleNextCycle({ failureCount, pendingCount }: SyncStatus): void {
    if (failureCount > 0) {
      scheduleCycle(getRetryDelayMs(failureCount, Math.random()));
    } else {
      scheduleCycle(pendingCount > 0 ? EDIT_DEBOUNCE_MS : POLL_INTERVAL_MS);
    }
  }

  function handleEdit(): void {
    // The end of a running cycle schedules the next one, and an edit must not shorten a backoff.
    const { isSyncing, failureCount } = statusStore.getState();
    if (!isSyncing && failureCount === 0) {
      scheduleCycle(EDIT_DEBOUNCE_MS);
    }
  }

  function handleNetworkChange(isOnline: boolean): void {
    statusStore.setState({ isOnline });
    requestCycle();
  }

  function pushBeforeSuspension(): void {
    if (statusStore.getState().pendingCount > 0) {
      requestCycle();
    }
  }

  const unsubscribeFunctions = [
    syncQueue.onEnqueue(handleEdit),
    network.onChange(handleNetworkChange),
    lifecycle.onForeground(requestCycle),
    lifecycle.onBackground(pushBeforeSuspension),
    statusStore.subscribe((status, previousStatus) => {
      if (previousStatus.isSyncing && !status.isSyncing) {
        scheduleNextCycle(status);
      }
    }),
    session.store.subscribe((state, previousState) => {
      if (isSyncAllowed(state) && !isSyncAllowed(previousState)) {
        requestCycle();
      }
    }),
  ];
  handleNetworkChange(network.isOnline());

  return () => {
    clearTimeout(timer);
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  };
}
