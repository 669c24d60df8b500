import type { Reminder } from '@rangeline/core';
import { createReminders } from '../src/reminders/createReminders';
import { createReminderScheduler } from '../src/reminders/createReminderScheduler';
import { buildDashboard, buildMetric } from './builders';
import {
  flushPromises,
  launchDevice,
  type SyncDevice,
} from './createSyncFixture';
import {
  createTestPlatform,
  type TestPlatform,
  type TestPlatformOptions,
} from './createTestPlatform';

/** A device that stores `reminders` and has the notification permission. */
export function createReminderPlatform(
  reminders: Reminder[],
  options?: TestPlatformOptions,
) {
  const platform = createTestPlatform(options);
  const { tracker, recordStorage } = launchDevice(platform);
  tracker.storeRows({
    dashboards: [buildDashboard()],
    metrics: [buildMetric()],
  });
  createReminders(recordStorage).saveReminders(reminders);
  platform.notifications.setPermission('granted');
  return platform;
}

/** Starts the reminder scheduler on `device` and waits for its first reconciliation. */
export async function startScheduler(device: SyncDevice) {
  const reminders = createReminders(device.recordStorage);
  const scheduler = createReminderScheduler(device, reminders);
  const stopScheduler = scheduler.start();
  await flushPromises();
  return { ...device, reminders, scheduler, stopScheduler };
}

export function createReminderFixture(
  reminders: Reminder[],
  options?: TestPlatformOptions,
) {
  return startScheduler(
    launchDevice(createReminderPlatform(reminders, options)),
  );
}

export function listDueTimes({ notifications }: TestPlatform) {
  return notifications.listTriggers().map(({ dueAt }) => dueAt);
}
