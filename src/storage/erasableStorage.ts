import { createEmitter } from '../platform/createEmitter';
import type {
  DeviceStorage,
  KeyValueStorage,
} from '../platform/storage/KeyValueStorage';
import type { Unsubscribe } from '../platform/Unsubscribe';

/** The device's storage, as one instance of the services sees it. */
export interface ErasableStorage extends DeviceStorage {
  /** Also discards every later write, so that no cache or request in flight can bring data back. */
  eraseAll(): void;
  onErase(listener: () => void): Unsubscribe;
}

export function createErasableStorage({
  records,
  entries,
}: DeviceStorage): ErasableStorage {
  const eraseEvents = createEmitter();
  let isErased = false;

  function guardWrites(storage: KeyValueStorage): KeyValueStorage {
    return {
      ...storage,
      setString(key, value) {
        if (!isErased) {
          storage.setString(key, value);
        }
      },
      removeKey(key) {
        if (!isErased) {
          storage.removeKey(key);
        }
      },
    };
  }

  return {
    records: guardWrites(records),
    entries: guardWrites(entries),
    onErase: eraseEvents.subscribe,
    eraseAll() {
      // In this order, a kill cannot leave entries behind in an app that looks empty.
      entries.clearAll();
      records.clearAll();
      isErased = true;
      eraseEvents.emit();
    },
  };
}
