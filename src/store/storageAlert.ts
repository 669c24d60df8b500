import { createStore, type StoreApi } from 'zustand';

/** Tells the user that stored data could not be read. */
export interface StorageAlert {
  store: StoreApi<{ hasUnreadableData: boolean }>;
  reportUnreadableData(): void;
  dismissAlert(): void;
}

export function createStorageAlert(): StorageAlert {
  const store = createStore(() => ({ hasUnreadableData: false }));
  return {
    store,
    reportUnreadableData() {
      // Deferred, because shards load during rendering, when React forbids state updates.
      Promise.resolve().then(() => store.setState({ hasUnreadableData: true }));
    },
    dismissAlert: () => store.setState({ hasUnreadableData: false }),
  };
}
