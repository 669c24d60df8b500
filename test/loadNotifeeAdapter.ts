import { createFakeClock } from '../dev/fakes/createFakeClock';
import { NOW } from './builders';

const EVENT_NAME = 'app.notifee.notification-event';
const IOS_BACKGROUND_EVENT_NAME = 'app.notifee.notification-event-background';

/** The methods of Notifee's NotifeeApiModule.java and NotifeeApiModule.m that the adapter reaches. */
function createNativeModule() {
  return {
    ANDROID_API_LEVEL: 35,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 1 })),
    requestPermission: jest.fn(async () => ({ authorizationStatus: 1 })),
    isChannelBlocked: jest.fn(async () => false),
    createChannel: jest.fn(async () => null),
    setNotificationCategories: jest.fn(async () => null),
    createTriggerNotification: jest.fn(async () => null),
    getTriggerNotificationIds: jest.fn(async () => []),
    cancelAllNotificationsWithIds: jest.fn(async () => null),
    cancelTriggerNotificationsWithIds: jest.fn(async () => null),
    getInitialNotification: jest.fn(async () => null),
  };
}

/**
 * Loads the adapter on Notifee's real JavaScript, validators included, and mocks only
 * its native module. Notifee reads `Platform.OS` on import, so the modules are reset.
 */
export function loadNotifeeAdapter(os: 'ios' | 'android') {
  jest.resetModules();
  const {
    AppRegistry,
    DeviceEventEmitter,
    NativeModules,
    Platform,
  } = require('react-native');
  const nativeModule = createNativeModule();
  const headlessTasks = new Map();
  Platform.OS = os;
  NativeModules.NotifeeApiModule = nativeModule;
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, getTask) => headlessTasks.set(name, getTask));

  const {
    createNativeNotifications,
  } = require('../src/platform/notifications/createNativeNotifications');
  const clock = createFakeClock(NOW);
  return {
    notifications: createNativeNotifications(clock),
    nativeModule,
    clock,
    emitForegroundEvent: (event: object) =>
      DeviceEventEmitter.emit(EVENT_NAME, event),
    emitBackgroundEvent: (event: object) =>
      os === 'ios'
        ? DeviceEventEmitter.emit(IOS_BACKGROUND_EVENT_NAME, event)
        : headlessTasks.get(EVENT_NAME)()(event),
  };
}
