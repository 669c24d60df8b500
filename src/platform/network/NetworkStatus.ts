import type { Unsubscribe } from '../Unsubscribe';

export interface NetworkStatus {
  isOnline(): boolean;
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}
