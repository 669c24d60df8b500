import { DAY_MS } from '@rangeline/core';
import type { Clock } from '../../src/platform/clock/Clock';
import { createEmitter } from '../../src/platform/createEmitter';
import type {
  Notifications,
  Trigger,
} from '../../src/platform/notifications/Notifications';
import type { KeyValueStorage } from '../../src/platform/storage/KeyValueStorage';
import { createFakeKeyValueStorage } from './createFakeStorage';

const PERMISSION_KEY = 'notificationPermission';
const MAX_TRIGGER_COUNT = 50;
// Fixed durations as on Android, so that a repeat drifts when the UTC offset changes.
const REPEAT_INTERVALS_MS = { daily: DAY_MS, weekly: 7 * DAY_MS };

export interface FakeNotifications extends Notifications {
  isPermissionDenied(): boolean;
  /** Until this is called, the permission is missing and the first prompt grants it. */
  setPermission(permission: 'granted' | 'denied'): void;
  /** The pending triggers, the earliest first. */
  listTriggers(): Trigger[];
  /** What the notification center shows. */
  listDeliveredTriggers(): Trigger[];
  /** Delivers and returns the triggers that the clock has reached. */
  deliverDueTriggers(): Trigger[];
  /** Delivers and returns the earliest trigger, whatever the time. */
  deliverNextTrigger(): Trigger;
  /** Presses a notification or action with `url` while the app runs. */
  pressNotification(url: string): void;
  /** Makes a notification or action with `url` the cause of the next launch. */
  setInitialUrl(url: string): void;
}

export function createFakeNotifications(
  clock: Clock,
  storage: KeyValueStorage = createFakeKeyValueStorage(),
): FakeNotifications {
  const urlEvents = createEmitter<string>();
  const triggersById = new Map<string, Trigger>();
  let deliveredTriggers: Trigger[] = [];
  let initialUrl: string | null = null;

  function isDue({ dueAt }: Trigger): boolean {
    return dueAt <= clock.getCurrentTime().toISOString();
  }

  function listTriggers(): Trigger[] {
    return [...triggersById.values()].sort((first, second) =>
      first.dueAt.localeCompare(second.dueAt),
    );
  }

  async function scheduleTrigger(trigger: Trigger): Promise<void> {
    if (isDue(trigger)) {
      throw new Error(`dueAt (${trigger.dueAt}) must be in the future`);
    }
    if (
      !triggersById.has(trigger.id) &&
      triggersById.size >= MAX_TRIGGER_COUNT
    ) {
      throw new Error(`At most ${MAX_TRIGGER_COUNT} triggers can be pending`);
    }
    triggersById.set(trigger.id, trigger);
  }

  function deliverTrigger(trigger: Trigger): Trigger {
    const { id, dueAt, repeatInterval } = trigger;
    if (repeatInterval) {
      const nextMs = Date.parse(dueAt) + REPEAT_INTERVALS_MS[repeatInterval];
      triggersById.set(id, {
        ...trigger,
        dueAt: new Date(nextMs).toISOString(),
      });
    } else {
      triggersById.delete(id);
    }
    deliveredTriggers.push(trigger);
    return trigger;
  }

  return {
    maxTriggerCount: MAX_TRIGGER_COUNT,
    getInitialUrl: async () => initialUrl,
    onUrl: urlEvents.subscribe,
    hasPermission: async () => storage.getString(PERMISSION_KEY) === 'granted',
    async requestPermission() {
      storage.setString(
        PERMISSION_KEY,
        storage.getString(PERMISSION_KEY) ?? 'granted',
      );
    },
    listTriggerIds: async () => [...triggersById.keys()],
    async scheduleTriggers(triggers, _labels, signal) {
      if (!signal.aborted) {
        await Promise.all(triggers.map(scheduleTrigger));
      }
    },
    async cancelTriggers(triggerIds) {
      triggerIds.forEach(id => triggersById.delete(id));
    },
    async dismissDeliveredNotifications() {
      deliveredTriggers = [];
    },
    listDeliveredTriggers: () => deliveredTriggers,
    isPermissionDenied: () => storage.getString(PERMISSION_KEY) === 'denied',
    setPermission: permission => storage.setString(PERMISSION_KEY, permission),
    listTriggers,
    deliverDueTriggers: () => listTriggers().filter(isDue).map(deliverTrigger),
    deliverNextTrigger() {
      const [trigger] = listTriggers();
      if (!trigger) {
        throw new Error('No trigger is pending');
      }
      return deliverTrigger(trigger);
    },
    pressNotification: urlEvents.emit,
    setInitialUrl(url) {
      initialUrl = url;
    },
  };
}
