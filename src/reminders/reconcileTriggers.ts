import { getAddValueUrl, getMetricUrl } from '../navigation/deepLinks';
import type { Trigger } from '../platform/notifications/Notifications';
import type { DeviceServices } from '../services/createDeviceServices';
import { selectTrackedMetric } from '../store/tracker';
import type { Reminders } from './createReminders';
import { planTriggers } from './planTriggers';
import type { ActiveReminder } from './reminderTriggers';

export interface ScheduleStatus {
  problem: 'permissionDenied' | 'schedulingFailed' | null;
  overLimitIds: string[];
}

export function listActiveReminders(
  { tracker, localization }: DeviceServices,
  reminders: Reminders,
): ActiveReminder[] {
  const trackerState = tracker.store.getState();
  const body = localization.store.getState().t('reminders.notification.body');
  return reminders.store.getState().reminders.flatMap(reminder => {
    const metric = selectTrackedMetric(trackerState, reminder.metricId)?.metric;
    if (!reminder.enabled || !metric) {
      return [];
    }
    const content = {
      title: metric.name,
      body,
      url: getMetricUrl(metric.id),
      actionUrl: getAddValueUrl(metric.id),
    };
    return { ...reminder, content };
  });
}

async function replaceTriggers(
  { platform: { notifications }, localization }: DeviceServices,
  triggers: Trigger[],
  signal: AbortSignal,
): Promise<void> {
  const plannedIds = new Set(triggers.map(({ id }) => id));
  const pendingIds = await notifications.listTriggerIds();
  const obsoleteIds = pendingIds.filter(id => !plannedIds.has(id));
  // Cancel first, so that the pending triggers never exceed the system's limit.
  if (obsoleteIds.length > 0) {
    await notifications.cancelTriggers(obsoleteIds);
  }
  // Pending triggers are scheduled again: on Android, a repeat drifts when the UTC
  // offset changes, and a force stop removes the alarm of a trigger that stays listed.
  if (triggers.length > 0) {
    const { t } = localization.store.getState();
    const labels = {
      channelName: t('reminders.title'),
      actionTitle: t('reminders.notification.action'),
    };
    await notifications.scheduleTriggers(triggers, labels, signal);
  }
}

/** Makes the system's pending triggers equal to the plan for `activeReminders`. */
export async function reconcileTriggers(
  device: DeviceServices,
  activeReminders: ActiveReminder[],
  signal: AbortSignal,
): Promise<ScheduleStatus> {
  const { notifications, clock } = device.platform;
  const hasPermission = await notifications.hasPermission();
  const { timeZone } = device.calendar.store.getState().localeSettings;
  const { triggers, overLimitIds } = planTriggers(
    activeReminders,
    { now: clock.getCurrentTime(), timeZone },
    notifications.maxTriggerCount,
  );
  await replaceTriggers(device, hasPermission ? triggers : [], signal);
  // Delivered notifications show metric names, which must not outlast deleted data.
  if (activeReminders.length === 0) {
    await notifications.dismissDeliveredNotifications();
  }
  const isDenied = !hasPermission && triggers.length > 0;
  return { problem: isDenied ? 'permissionDenied' : null, overLimitIds };
}
