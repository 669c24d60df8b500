import type {
  DeviceStorage,
  KeyValueStorage,
} from '../../../src/platform/storage/KeyValueStorage';
import { getDeviceNumber } from '../deviceNumber';
import { openBrowserStorage } from './openBrowserStorage';

export interface PreviewStorage extends DeviceStorage {
  /** What a phone keeps outside the app, such as the keystore. */
  system: KeyValueStorage;
  flushWrites(): Promise<void>;
}

export async function openPreviewStorage(): Promise<PreviewStorage> {
  const stores = await Promise.all(
    ['records', 'entries', 'system'].map(storeName =>
      openBrowserStorage(`device-${getDeviceNumber()}-${storeName}`),
    ),
  );
  const [records, entries, system] = stores;
  return {
    records,
    entries,
    system,
    async flushWrites() {
      await Promise.all(stores.map(store => store.flushWrites()));
    },
  };
}
