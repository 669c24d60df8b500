import type { Unsubscribe } from '../Unsubscribe';

/** URLs that open this app, and the URLs and settings that it opens. */
export interface Links {
  /** The URL that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  onUrl(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
}
