import type { Platform } from '../platform/Platform';
import { createJsonStorage, type JsonStorage } from '../storage/jsonStorage';
import { migrateStorage } from '../storage/migrations';
import { createRepositories, type Repositories } from '../storage/repositories';
import { createCalendar, type Calendar } from '../store/calendar';
import { createLocalization, type Localization } from '../store/localization';
import { createPreferences, type Preferences } from '../store/preferences';
import { createStorageAlert, type StorageAlert } from '../store/storageAlert';
import { createTracker, type Tracker } from '../store/tracker';
import { createSyncQueue, type SyncQueue } from '../sync/syncQueue';

/** The device's data and settings, on which every feature builds. */
export interface DeviceServices {
  platform: Platform;
  recordStorage: JsonStorage;
  repositories: Repositories;
  storageAlert: StorageAlert;
  syncQueue: SyncQueue;
  tracker: Tracker;
  preferences: Preferences;
  calendar: Calendar;
  localization: Localization;
}

export function createDeviceServices(platform: Platform): DeviceServices {
  const { storage, clock } = platform;
  migrateStorage(storage);

  const storageAlert = createStorageAlert();
  const { reportUnreadableData } = storageAlert;
  const recordStorage = createJsonStorage(
    storage.records,
    reportUnreadableData,
  );
  const entryStorage = createJsonStorage(storage.entries, reportUnreadableData);
  const repositories = createRepositories(recordStorage, entryStorage);
  const syncQueue = createSyncQueue(recordStorage, repositories);
  const preferences = createPreferences(recordStorage);
  const calendar = createCalendar(platform);
  return {
    platform,
    recordStorage,
    repositories,
    storageAlert,
    syncQueue,
    tracker: createTracker(repositories, syncQueue, clock),
    preferences,
    calendar,
    localization: createLocalization(preferences, calendar),
  };
}
