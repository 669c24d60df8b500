import notifee, {
  EventType,
  type Event,
  type EventDetail,
} from '@notifee/react-native';
import type { Clock } from '../clock/Clock';
import { createEmitter } from '../createEmitter';
import { ACTION_ID } from './notifeeTriggers';
import type { NotificationLinks } from './Notifications';

// Longer than a cold start.
const PRESS_LIFETIME_MS = 10_000;

function getPressedUrl({
  notification,
  pressAction,
}: EventDetail): string | null {
  const url =
    notification?.data?.[pressAction?.id === ACTION_ID ? 'actionUrl' : 'url'];
  return typeof url === 'string' ? url : null;
}

/**
 * The press that launches the app arrives as the initial notification, as an event
 * before or after navigation is ready, or as both. The latest press is therefore
 * kept for a while, both to be read late and to recognize its duplicate.
 */
export function createNotificationLinks(clock: Clock): NotificationLinks {
  const urlEvents = createEmitter<string>();
  let latestPress: { url: string; expiresAtMs: number } | null = null;

  function getRecentUrl(): string | null {
    const nowMs = clock.getCurrentTime().getTime();
    return latestPress && nowMs < latestPress.expiresAtMs
      ? latestPress.url
      : null;
  }

  function recordPress(url: string): void {
    const expiresAtMs = clock.getCurrentTime().getTime() + PRESS_LIFETIME_MS;
    latestPress = { url, expiresAtMs };
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    const isPress = type === EventType.PRESS || type === EventType.ACTION_PRESS;
    const url = isPress ? getPressedUrl(detail) : null;
    if (url && url !== getRecentUrl()) {
      recordPress(url);
      urlEvents.emit(url);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  // Android reports a press here whenever the app was not in the foreground.
  notifee.onBackgroundEvent(handleEvent);

  return {
    async getInitialUrl() {
      const initialNotification = await notifee.getInitialNotification();
      const url = initialNotification && getPressedUrl(initialNotification);
      // An event takes precedence: Android's initial notification lacks the pressed
      // action, and can be left over from an earlier activity of this process.
      if (url && latestPress === null) {
        recordPress(url);
      }
      return getRecentUrl();
    },
    onUrl: urlEvents.subscribe,
  };
}
