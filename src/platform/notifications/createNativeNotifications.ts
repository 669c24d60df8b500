import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Clock } from '../clock/Clock';
import { createNotificationLinks } from './createNotificationLinks';
import { CHANNEL_ID, scheduleTriggers } from './notifeeTriggers';
import type { Notifications } from './Notifications';

async function hasPermission(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  const isAuthorized =
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL;
  return isAuthorized && !(await notifee.isChannelBlocked(CHANNEL_ID));
}

/** Call at the entry point's module scope: a background event renders no component. */
export function createNativeNotifications(clock: Clock): Notifications {
  return {
    ...createNotificationLinks(clock),
    maxTriggerCount: Platform.OS === 'ios' ? 64 : 50,
    hasPermission,
    async requestPermission() {
      await notifee.requestPermission({ badge: false, carPlay: false });
    },
    listTriggerIds: () => notifee.getTriggerNotificationIds(),
    scheduleTriggers,
    cancelTriggers: triggerIds =>
      notifee.cancelTriggerNotifications(triggerIds),
    dismissDeliveredNotifications: () => notifee.cancelDisplayedNotifications(),
  };
}
