import type { StoreApi } from 'zustand';
import { isSyncAllowed } from '../account/accountState';
import type { AccountServices } from '../account/createAccountServices';
import type { Unsubscribe } from '../platform/Unsubscribe';
import type { DeviceServices } from '../services/createDeviceServices';
import {
  getConnectionState,
  listConnections,
  type ProviderListState,
} from './connectionState';

const RUN_POLL_MS = 1000;
const DELAYED_RUN_POLL_MS = 5000;
const IDLE_POLL_MS = 60_000;

function getPollDelayMs(
  state: ProviderListState,
  hasSubscription: boolean,
): number {
  const runStates = listConnections(state.providers)
    .filter(connection => connection.currentRun)
    .map(connection =>
      getConnectionState(connection, { ...state, hasSubscription }),
    );
  if (runStates.length === 0 || !hasSubscription) {
    return IDLE_POLL_MS;
  }
  return state.loadError || runStates.every(runState => runState === 'slow')
    ? DELAYED_RUN_POLL_MS
    : RUN_POLL_MS;
}

/** Whether a run has started, advanced or ended, so that the server may have new entries. */
function hasRunAdvanced(
  state: ProviderListState,
  previousState: ProviderListState,
): boolean {
  return (
    state.providers !== previousState.providers &&
    listConnections(state.providers).length > 0
  );
}

/** Keeps the provider list current in the foreground, and pulls the entries of running imports. */
export function startConnectionPolling(
  { platform, session, sync }: DeviceServices & AccountServices,
  store: StoreApi<ProviderListState>,
  refreshProviders: () => void,
): Unsubscribe {
  const { lifecycle, network } = platform;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refreshInForeground(): void {
    // The response schedules the next poll.
    clearTimeout(timer);
    if (lifecycle.isForeground()) {
      refreshProviders();
    }
  }

  const unsubscribeFunctions = [
    lifecycle.onForeground(refreshInForeground),
    network.onChange(refreshInForeground),
    store.subscribe((state, previousState) => {
      const hasSubscription = isSyncAllowed(session.store.getState());
      clearTimeout(timer);
      timer = setTimeout(
        refreshInForeground,
        getPollDelayMs(state, hasSubscription),
      );
      if (hasRunAdvanced(state, previousState)) {
        sync.syncNow();
      }
    }),
    session.store.subscribe((state, previousState) => {
      if (
        state.account?.userId !== previousState.account?.userId ||
        state.subscription.active !== previousState.subscription.active
      ) {
        refreshInForeground();
      }
    }),
    // A push that links a metric has started its import by the time that it returns.
    sync.store.subscribe((status, previousStatus) => {
      const hasPushed = status.pendingCount < previousStatus.pendingCount;
      if (hasPushed && listConnections(store.getState().providers).length > 0) {
        refreshInForeground();
      }
    }),
  ];
  refreshInForeground();

  return () => {
    clearTimeout(timer);
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  };
}
