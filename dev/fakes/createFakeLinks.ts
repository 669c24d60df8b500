import { createEmitter } from '../../src/platform/createEmitter';
import type { Links } from '../../src/platform/links/Links';

export interface FakeLinks extends Links {
  /** What the app has opened; the system settings appear as `app-settings:`. */
  openedUrls: string[];
  setInitialUrl(url: string | null): void;
  /** Delivers `url` to the running app. */
  receiveUrl(url: string): void;
}

export function createFakeLinks(): FakeLinks {
  const urlEvents = createEmitter<string>();
  const openedUrls: string[] = [];
  let initialUrl: string | null = null;

  async function openUrl(url: string): Promise<void> {
    openedUrls.push(url);
  }

  return {
    openedUrls,
    getInitialUrl: async () => initialUrl,
    onUrl: urlEvents.subscribe,
    openUrl,
    openAppSettings: () => openUrl('app-settings:'),
    receiveUrl: urlEvents.emit,
    setInitialUrl(url) {
      initialUrl = url;
    },
  };
}
