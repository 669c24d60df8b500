import type { Unsubscribe } from '../Unsubscribe';

export interface AppLifecycle {
  isForeground(): boolean;
  onForeground(listener: () => void): Unsubscribe;
  onBackground(listener: () => void): Unsubscribe;
}
