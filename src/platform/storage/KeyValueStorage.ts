/** Synchronous string storage. Each write is atomic; there are no transactions. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  /** Throws when the value cannot be stored. */
  setString(key: string, value: string): void;
  removeKey(key: string): void;
  listKeys(): string[];
  clearAll(): void;
}

/** Two stores, so that listing the keys of `records` does not grow with the history. */
export interface DeviceStorage {
  records: KeyValueStorage;
  entries: KeyValueStorage;
}
