import { createMMKV } from 'react-native-mmkv';
import type { DeviceStorage, KeyValueStorage } from './KeyValueStorage';

function openKeyValueStorage(id: string): KeyValueStorage {
  // By default, MMKV discards the whole file when a part of it is corrupt.
  const mmkv = createMMKV({ id, recoveryStrategy: 'recover-on-error' });
  return {
    getString: key => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    removeKey: key => mmkv.remove(key),
    listKeys: () => mmkv.getAllKeys(),
    clearAll() {
      mmkv.clearAll();
      mmkv.trim();
    },
  };
}

export function createNativeStorage(): DeviceStorage {
  return {
    records: openKeyValueStorage('records'),
    entries: openKeyValueStorage('entries'),
  };
}
