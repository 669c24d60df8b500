import {
  createAccountServices,
  startAccountServices,
  type AccountServices,
} from '../account/createAccountServices';
import {
  createAssistantTokens,
  type AssistantTokens,
} from '../assistant/createAssistantTokens';
import {
  createConnections,
  type Connections,
} from '../connections/createConnections';
import {
  createHealthImport,
  type HealthImport,
} from '../health/createHealthImport';
import type { Platform } from '../platform/Platform';
import type { Unsubscribe } from '../platform/Unsubscribe';
import {
  createReminderScheduler,
  type ReminderScheduler,
} from '../reminders/createReminderScheduler';
import { createReminders, type Reminders } from '../reminders/createReminders';
import {
  createErasableStorage,
  type ErasableStorage,
} from '../storage/erasableStorage';
import { startWidgetRefresh } from '../widgets/startWidgetRefresh';
import {
  createDeviceServices,
  type DeviceServices,
} from './createDeviceServices';

/** One app instance's state and logic, without its UI. */
export interface Services extends DeviceServices, AccountServices {
  assistantTokens: AssistantTokens;
  connections: Connections;
  erasableStorage: ErasableStorage;
  healthImport: HealthImport;
  reminders: Reminders;
  reminderScheduler: ReminderScheduler;
}

/** Reads storage and starts nothing, so it is safe to call during rendering. */
export function createServices(platform: Platform): Services {
  const erasableStorage = createErasableStorage(platform.storage);
  const device = createDeviceServices({
    ...platform,
    storage: erasableStorage,
  });
  const account = createAccountServices(device);
  const reminders = createReminders(device.recordStorage);
  const base = { ...device, ...account };
  return {
    ...base,
    assistantTokens: createAssistantTokens(account),
    connections: createConnections(base),
    erasableStorage,
    healthImport: createHealthImport(device),
    reminders,
    reminderScheduler: createReminderScheduler(device, reminders),
  };
}

/** Starts every timer and listener, and returns the function that stops them. */
export function startServices(services: Services): Unsubscribe {
  const { platform, repositories } = services;
  platform.files.deleteTemporaryFiles().catch(() => {
    // The next launch retries, and the system also purges the cache.
  });
  const stopFunctions = [
    platform.lifecycle.onBackground(repositories.entries.clearCache),
    services.calendar.start(),
    startWidgetRefresh(services),
    startAccountServices(services),
    services.connections.start(),
    services.healthImport.start(),
    services.reminderScheduler.start(),
  ];
  return () => stopFunctions.forEach(stopService => stopService());
}
