import type { Clock } from '../../src/platform/clock/Clock';
import { createEmitter } from '../../src/platform/createEmitter';
import type { Notifications } from '../../src/platform/notifications/Notifications';

export type FakeNotifications = Notifications;

export function createFakeNotifications(_clock: Clock): FakeNotifications {
  const urlEvents = createEmitter<string>();
  return { getInitialUrl: async () => null, onUrl: urlEvents.subscribe };
}
