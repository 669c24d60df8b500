import type { Trigger } from '../platform/notifications/Notifications';
import { findNextOccurrence, type ZonedTime } from './occurrences';
import { listReminderTriggers, type ActiveReminder } from './reminderTriggers';

const MAX_MONTH_COUNT = 12;

export interface TriggerPlan {
  triggers: Trigger[];
  /** The reminders whose triggers would exceed `maxTriggerCount`. */
  overLimitIds: string[];
}

/** Omits a reminder that will not occur again. */
function sortByNextOccurrence(
  reminders: ActiveReminder[],
  zonedTime: ZonedTime,
): ActiveReminder[] {
  return reminders
    .flatMap(reminder => {
      const occurrence = findNextOccurrence(reminder, zonedTime);
      return occurrence
        ? { reminder, nextMs: occurrence.instant.getTime() }
        : [];
    })
    .sort((first, second) => first.nextMs - second.nextMs)
    .map(({ reminder }) => reminder);
}

/**
 * Returns the triggers that should exist. A reminder is scheduled whole or not at
 * all, the earliest first. Monthly reminders share the remaining capacity.
 */
export function planTriggers(
  reminders: ActiveReminder[],
  zonedTime: ZonedTime,
  maxTriggerCount: number,
): TriggerPlan {
  const scheduledReminders: ActiveReminder[] = [];
  const overLimitIds: string[] = [];
  let remainingCount = maxTriggerCount;
  for (const reminder of sortByNextOccurrence(reminders, zonedTime)) {
    const requiredCount = listReminderTriggers(reminder, zonedTime, 1).length;
    if (requiredCount <= remainingCount) {
      scheduledReminders.push(reminder);
      remainingCount -= requiredCount;
    } else {
      overLimitIds.push(reminder.id);
    }
  }

  const monthlyReminders = scheduledReminders.filter(
    ({ rule }) => rule === 'monthly',
  );
  const extraMonthCount = Math.floor(
    remainingCount / Math.max(monthlyReminders.length, 1),
  );
  const monthCount = Math.min(1 + extraMonthCount, MAX_MONTH_COUNT);
  const triggers = scheduledReminders.flatMap(reminder =>
    listReminderTriggers(reminder, zonedTime, monthCount),
  );
  return { triggers, overLimitIds };
}
