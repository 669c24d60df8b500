import axios from 'axios';
import { createNativeAppearance } from './appearance/createNativeAppearance';
import { createNativeBilling } from './billing/createNativeBilling';
import { createNativeClipboard } from './clipboard/createNativeClipboard';
import { systemClock } from './clock/systemClock';
import { NativeDateTimePicker } from './dateTimePicker/NativeDateTimePicker';
import { createNativeFiles } from './files/createNativeFiles';
import { createNativeHaptics } from './haptics/createNativeHaptics';
import { createNativeHealthStore } from './health/createNativeHealthStore';
import { createNativeKeystore } from './keystore/createNativeKeystore';
import { createNativeLifecycle } from './lifecycle/createNativeLifecycle';
import { createNativeLinks } from './links/createNativeLinks';
import { createNativeLocale } from './locale/createNativeLocale';
import { createNativeNetwork } from './network/createNativeNetwork';
import { createNativeNotifications } from './notifications/createNativeNotifications';
import type { Platform } from './Platform';
import { createNativeStorage } from './storage/createNativeStorage';
import { NativeAuthorizationWebView } from './webView/NativeAuthorizationWebView';
import { createNativeWidgets } from './widgets/createNativeWidgets';

export function createNativePlatform(apiBaseUrl: string): Platform {
  return {
    storage: createNativeStorage(),
    clock: systemClock,
    locale: createNativeLocale(),
    lifecycle: createNativeLifecycle(),
    links: createNativeLinks(),
    network: createNativeNetwork(),
    httpClient: axios.create({ baseURL: apiBaseUrl }),
    keystore: createNativeKeystore(),
    billing: createNativeBilling(),
    notifications: createNativeNotifications(systemClock),
    health: createNativeHealthStore(),
    widgets: createNativeWidgets(),
    files: createNativeFiles(),
    clipboard: createNativeClipboard(),
    haptics: createNativeHaptics(),
    appearance: createNativeAppearance(),
    DateTimePicker: NativeDateTimePicker,
    AuthorizationWebView: NativeAuthorizationWebView,
  };
}
