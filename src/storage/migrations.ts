import type { DeviceStorage } from '../platform/storage/KeyValueStorage';

const FORMAT_VERSION_KEY = 'formatVersion';

/** Must be safe to repeat, since a kill can come before the version is saved. */
type Migration = (storage: DeviceStorage) => void;

/** The migration at index `i` upgrades format version `i + 1` to `i + 2`. */
const MIGRATIONS: Migration[] = [];

export function migrateStorage(
  storage: DeviceStorage,
  migrations: Migration[] = MIGRATIONS,
): void {
  const currentVersion = migrations.length + 1;
  const storedText = storage.records.getString(FORMAT_VERSION_KEY);
  if (storedText === undefined) {
    storage.records.setString(FORMAT_VERSION_KEY, String(currentVersion));
    return;
  }

  const storedVersion = Number(storedText);
  if (storedVersion > currentVersion) {
    throw new Error(
      `Stored formatVersion (${storedVersion}) is newer than the supported version (${currentVersion})`,
    );
  }
  for (let version = storedVersion; version < currentVersion; version += 1) {
    migrations[version - 1](storage);
    storage.records.setString(FORMAT_VERSION_KEY, String(version + 1));
  }
}
