import type {
  DeviceStorage,
  KeyValueStorage,
} from '../../src/platform/storage/KeyValueStorage';

export interface FakeStorage extends DeviceStorage {
  /** The number of successful writes and removals in both stores. */
  getWriteCount(): number;
  /** Lets `writeCount` more writes succeed; every later one throws, as after a kill. */
  failAfterWrites(writeCount: number): void;
  stopFailing(): void;
}

export function createFakeKeyValueStorage(
  beforeWrite: () => void = () => {},
): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getString: key => values.get(key),
    listKeys: () => [...values.keys()],
    setString(key, value) {
      beforeWrite();
      values.set(key, value);
    },
    removeKey(key) {
      beforeWrite();
      values.delete(key);
    },
    clearAll() {
      beforeWrite();
      values.clear();
    },
  };
}

export function createFakeStorage(): FakeStorage {
  let writeCount = 0;
  let writeLimit = Infinity;

  function countWrite(): void {
    if (writeCount >= writeLimit) {
      throw new Error(`Injected storage failure after ${writeCount} writes`);
    }
    writeCount += 1;
  }

  return {
    records: createFakeKeyValueStorage(countWrite),
    entries: createFakeKeyValueStorage(countWrite),
    getWriteCount: () => writeCount,
    failAfterWrites(remainingWriteCount) {
      writeLimit = writeCount + remainingWriteCount;
    },
    stopFailing() {
      writeLimit = Infinity;
    },
  };
}
