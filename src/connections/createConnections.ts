import type { Connection } from '@rangeline/core';
import { createStore, type StoreApi } from 'zustand';
import type { AccountServices } from '../account/createAccountServices';
import { classifyFailure } from '../api/requestFailure';
import type { Unsubscribe } from '../platform/Unsubscribe';
import type { DeviceServices } from '../services/createDeviceServices';
import {
  deleteConnection,
  fetchProviders,
  requestRun,
  sendCallbackUrl,
} from './connectionsApi';
import type { ProviderListState } from './connectionState';
import { readCachedProviders, writeCachedProviders } from './providerCache';
import { startConnectionPolling } from './startConnectionPolling';

/** The services that the account can connect. Actions reject with an `ApiError`. */
export interface Connections {
  store: StoreApi<ProviderListState>;
  /** Never rejects: a failure sets `loadError` and keeps the last known list. */
  refreshProviders(): Promise<void>;
  completeAuthorization(providerId: string, callbackUrl: string): Promise<void>;
  /** The result has no `currentRun` while the service's rate limit is in force. */
  syncConnection(connection: Connection): Promise<Connection>;
  removeConnection(connection: Connection): Promise<void>;
  start(): Unsubscribe;
}

export function createConnections(
  services: DeviceServices & AccountServices,
): Connections {
  const { platform, recordStorage, session, api } = services;
  let latestRequestId = 0;

  function getUserId(): string | undefined {
    return session.store.getState().account?.userId;
  }

  const store = createStore<ProviderListState>(() => ({
    providers: readCachedProviders(recordStorage, getUserId()),
    checkedAt: null,
    loadError: null,
  }));

  function publishResult(result: Partial<ProviderListState>): void {
    // Discards the responses in flight, which are older than `result`.
    latestRequestId += 1;
    const previousProviders = store.getState().providers;
    const { providers = previousProviders, loadError = null } = result;
    const hasChanged =
      JSON.stringify(providers) !== JSON.stringify(previousProviders);
    if (hasChanged) {
      writeCachedProviders(recordStorage, getUserId(), providers);
    }
    store.setState({
      providers: hasChanged ? providers : previousProviders,
      checkedAt: platform.clock.getCurrentTime().toISOString(),
      loadError,
    });
  }

  function publishConnection(
    providerId: string,
    connection: Connection | null,
  ): void {
    const providers = store
      .getState()
      .providers?.map(provider =>
        provider.id === providerId ? { ...provider, connection } : provider,
      );
    publishResult({ providers });
  }

  async function refreshProviders(): Promise<void> {
    if (!getUserId()) {
      return;
    }
    latestRequestId += 1;
    const requestId = latestRequestId;
    const result = await fetchProviders(api).then(
      providers => ({ providers }),
      error => ({ loadError: classifyFailure(error) }),
    );
    if (requestId === latestRequestId) {
      publishResult(result);
    }
  }

  session.store.subscribe((state, previousState) => {
    if (state.account?.userId !== previousState.account?.userId) {
      publishResult({ providers: null });
    }
  });

  return {
    store,
    refreshProviders,
    async completeAuthorization(providerId, callbackUrl) {
      const connection = await sendCallbackUrl(api, providerId, callbackUrl);
      publishConnection(providerId, connection);
    },
    async syncConnection({ id, provider }) {
      const connection = await requestRun(api, id);
      publishConnection(provider, connection);
      return connection;
    },
    async removeConnection({ id, provider }) {
      await deleteConnection(api, id);
      publishConnection(provider, null);
    },
    start: () => startConnectionPolling(services, store, refreshProviders),
  };
}
