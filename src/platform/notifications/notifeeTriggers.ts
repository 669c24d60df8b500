import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  RepeatFrequency,
  TriggerType,
  type Notification,
  type TimestampTrigger,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { LIGHT_COLORS } from '../../theme/colors';
import type { NotificationLabels, Trigger } from './Notifications';

export const CHANNEL_ID = 'reminders';
export const ACTION_ID = 'add-value';
const CATEGORY_ID = 'reminder';

const REPEAT_FREQUENCIES = {
  daily: RepeatFrequency.DAILY,
  weekly: RepeatFrequency.WEEKLY,
};

/** Notifee parses text as HTML on Android, so markup in a metric's name would vanish. */
function escapeAndroidHtml(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}

function buildNotification(
  { id, title, body, url, actionUrl }: Trigger,
  actionTitle: string,
): Notification {
  return {
    id,
    title: escapeAndroidHtml(title),
    body: escapeAndroidHtml(body),
    data: { url, actionUrl },
    android: {
      channelId: CHANNEL_ID,
      category: AndroidCategory.REMINDER,
      smallIcon: 'ic_notification',
      color: LIGHT_COLORS.accent,
      showTimestamp: true,
      // A press opens the app only with a `pressAction` that has a `launchActivity`.
      pressAction: { id: 'default', launchActivity: 'default' },
      actions: [
        {
          title: actionTitle,
          pressAction: { id: ACTION_ID, launchActivity: 'default' },
        },
      ],
    },
    ios: { categoryId: CATEGORY_ID, sound: 'default' },
  };
}

function buildTimestampTrigger({
  dueAt,
  repeatInterval,
}: Trigger): TimestampTrigger {
  return {
    type: TriggerType.TIMESTAMP,
    timestamp: Date.parse(dueAt),
    repeatFrequency: repeatInterval
      ? REPEAT_FREQUENCIES[repeatInterval]
      : RepeatFrequency.NONE,
    // Notifee silently drops an exact alarm without the SCHEDULE_EXACT_ALARM permission.
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  };
}

export async function scheduleTriggers(
  triggers: Trigger[],
  { channelName, actionTitle }: NotificationLabels,
  signal: AbortSignal,
): Promise<void> {
  // Notifee ignores the channel on iOS and the categories on Android.
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.setNotificationCategories([
    {
      id: CATEGORY_ID,
      actions: [{ id: ACTION_ID, title: actionTitle, foreground: true }],
    },
  ]);

  const errors: unknown[] = [];
  for (const trigger of triggers) {
    if (signal.aborted) {
      return;
    }
    try {
      await notifee.createTriggerNotification(
        buildNotification(trigger, actionTitle),
        buildTimestampTrigger(trigger),
      );
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}
