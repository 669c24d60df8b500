import type { Unsubscribe } from '../Unsubscribe';

export interface Notifications {
  /** The deep link of the notification that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  /** Reports the deep link of each pressed notification or action. */
  onUrl(listener: (url: string) => void): Unsubscribe;
}
