import type { Timestamp } from '@rangeline/core';
import type { Unsubscribe } from '../Unsubscribe';

export type RepeatInterval = 'daily' | 'weekly';

export interface NotificationContent {
  title: string;
  body: string;
  /** The deep link that a press on the notification opens. */
  url: string;
  /** The deep link that its action button opens. */
  actionUrl: string;
}

/** A notification that the system delivers later, also while the app is closed. */
export interface Trigger extends NotificationContent {
  id: string;
  /** The first delivery, which must be in the future. */
  dueAt: Timestamp;
  repeatInterval: RepeatInterval | null;
}

export interface NotificationLabels {
  /** The name of the channel in Android's settings. */
  channelName: string;
  actionTitle: string;
}

export interface NotificationLinks {
  /** The deep link of the notification that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  /** Reports the deep link of each pressed notification or action. */
  onUrl(listener: (url: string) => void): Unsubscribe;
}

export interface Notifications extends NotificationLinks {
  /** The number of pending triggers that the system keeps for one app. */
  maxTriggerCount: number;
  /** Also false before the first prompt, which Android does not tell from a denial. */
  hasPermission(): Promise<boolean>;
  /** Prompts unless the user has already decided. */
  requestPermission(): Promise<void>;
  listTriggerIds(): Promise<string[]>;
  /** Replaces pending triggers with the same id. One failure does not stop the others. */
  scheduleTriggers(
    triggers: Trigger[],
    labels: NotificationLabels,
    signal: AbortSignal,
  ): Promise<void>;
  cancelTriggers(triggerIds: string[]): Promise<void>;
  dismissDeliveredNotifications(): Promise<void>;
}
