import { createStore, entries, promisifyRequest } from 'idb-keyval';
import type { KeyValueStorage } from '../../../src/platform/storage/KeyValueStorage';

type Write = (objectStore: IDBObjectStore) => void;

export interface BrowserStorage extends KeyValueStorage {
  /** Resolves when IndexedDB has every write so far. */
  flushWrites(): Promise<void>;
}

/** Holds all values in memory, because the app reads synchronously and IndexedDB cannot. */
export async function openBrowserStorage(
  databaseName: string,
): Promise<BrowserStorage> {
  const withObjectStore = createStore(databaseName, 'values');
  const values = new Map(await entries<string, string>(withObjectStore));
  const pendingWrites: Write[] = [];
  let lastCommit = Promise.resolve();

  // Writes of one task share a transaction, since a long history has thousands.
  function enqueueWrite(write: Write): void {
    pendingWrites.push(write);
    if (pendingWrites.length > 1) {
      return;
    }
    lastCommit = withObjectStore('readwrite', objectStore => {
      pendingWrites.splice(0).forEach(applyWrite => applyWrite(objectStore));
      return promisifyRequest(objectStore.transaction);
    });
  }

  return {
    getString: key => values.get(key),
    listKeys: () => [...values.keys()],
    setString(key, value) {
      values.set(key, value);
      enqueueWrite(objectStore => objectStore.put(value, key));
    },
    removeKey(key) {
      values.delete(key);
      enqueueWrite(objectStore => objectStore.delete(key));
    },
    clearAll() {
      values.clear();
      enqueueWrite(objectStore => objectStore.clear());
    },
    flushWrites: () => lastCommit,
  };
}
