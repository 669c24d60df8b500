import type { Metric } from '@rangeline/core';
import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/vanilla/shallow';
import type { Unsubscribe } from '../platform/Unsubscribe';
import type { DeviceServices } from '../services/createDeviceServices';
import { createSerialRunner } from '../services/createSerialRunner';
import type { TrackerState } from '../store/tracker';
import type { Reminders } from './createReminders';
import {
  listActiveReminders,
  reconcileTriggers,
  type ScheduleStatus,
} from './reconcileTriggers';

/** Keeps the system's triggers consistent with the reminders. No method rejects. */
export interface ReminderScheduler {
  store: StoreApi<ScheduleStatus>;
  /** Waits for a reconciliation that starts after this call. */
  reconcileSchedule(): Promise<void>;
  /** Prompts unless the user has already decided, and then reconciles. */
  requestPermission(): Promise<void>;
  start(): Unsubscribe;
}

function listMetrics({ trackedMetrics }: TrackerState): Metric[] {
  return trackedMetrics.map(({ metric }) => metric);
}

export function createReminderScheduler(
  device: DeviceServices,
  reminders: Reminders,
): ReminderScheduler {
  const { tracker, calendar, localization } = device;
  const { notifications, lifecycle } = device.platform;
  const store = createStore<ScheduleStatus>(() => ({
    problem: null,
    overLimitIds: [],
  }));
  const reconcileSchedule = createSerialRunner(runReconciliation).requestRun;
  let stopController = new AbortController();
  let isRequestingPermission = false;

  async function runReconciliation(): Promise<void> {
    const { signal } = stopController;
    if (signal.aborted) {
      return;
    }
    try {
      const activeReminders = listActiveReminders(device, reminders);
      const status = await reconcileTriggers(device, activeReminders, signal);
      // An open prompt would read as a denial. Its answer starts another run.
      if (!isRequestingPermission) {
        store.setState(status);
      }
    } catch {
      store.setState({ problem: 'schedulingFailed' });
    }
  }

  async function requestPermission(): Promise<void> {
    isRequestingPermission = true;
    try {
      await notifications.requestPermission();
    } catch {
      // The reconciliation reports the missing permission.
    }
    isRequestingPermission = false;
    await reconcileSchedule();
  }

  function serializeInputs(): string {
    const { timeZone } = calendar.store.getState().localeSettings;
    return JSON.stringify([timeZone, listActiveReminders(device, reminders)]);
  }

  function startScheduling(): Unsubscribe {
    stopController = new AbortController();
    let previousInputs = serializeInputs();

    function reconcileIfChanged(): void {
      const inputs = serializeInputs();
      if (inputs !== previousInputs) {
        previousInputs = inputs;
        reconcileSchedule();
      }
    }

    const stopFunctions = [
      reminders.store.subscribe(reconcileIfChanged),
      // Notifies of a new language and of a new time zone.
      localization.store.subscribe(reconcileIfChanged),
      tracker.store.subscribe((state, previousState) => {
        if (!shallow(listMetrics(state), listMetrics(previousState))) {
          reconcileIfChanged();
        }
      }),
      lifecycle.onForeground(reconcileSchedule),
      () => stopController.abort(),
    ];
    reconcileSchedule();
    return () => stopFunctions.forEach(stopListener => stopListener());
  }

  return {
    store,
    reconcileSchedule,
    requestPermission,
    start: startScheduling,
  };
}
