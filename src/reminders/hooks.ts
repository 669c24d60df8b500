import type { Reminder } from '@rangeline/core';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../services/ServicesContext';
import { useCurrentTime, useLocaleSettings } from '../store/hooks';
import type { ZonedTime } from './occurrences';
import type { ScheduleStatus } from './reconcileTriggers';

/** The earliest time of day first. */
export function useMetricReminders(metricId: string): Reminder[] {
  return useStore(
    useServices().reminders.store,
    useShallow(({ reminders }) =>
      reminders
        .filter(reminder => reminder.metricId === metricId)
        .sort((first, second) => first.time.localeCompare(second.time)),
    ),
  );
}

/** Re-renders only when the selected value differs in a shallow comparison. */
export function useScheduleStatus<Value>(
  selector: (status: ScheduleStatus) => Value,
): Value {
  return useStore(useServices().reminderScheduler.store, useShallow(selector));
}

/** Re-renders once a minute. */
export function useZonedTime(): ZonedTime {
  return { now: useCurrentTime(), timeZone: useLocaleSettings().timeZone };
}

/** Returns a function that stores a reminder and, if it is enabled, asks for the permission. */
export function useSaveReminder(): (reminder: Reminder) => void {
  const { reminders, reminderScheduler } = useServices();
  return reminder => {
    reminders.saveReminders([reminder]);
    if (reminder.enabled) {
      reminderScheduler.requestPermission();
    }
  };
}
