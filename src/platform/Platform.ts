import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';
import type { SystemAppearance } from './appearance/SystemAppearance';
import type { Billing } from './billing/Billing';
import type { Clipboard } from './clipboard/Clipboard';
import type { Clock } from './clock/Clock';
import type { DateTimePickerProps } from './dateTimePicker/DateTimePickerProps';
import type { Files } from './files/Files';
import type { Haptics } from './haptics/Haptics';
import type { HealthStore } from './health/HealthStore';
import type { Keystore } from './keystore/Keystore';
import type { AppLifecycle } from './lifecycle/AppLifecycle';
import type { Links } from './links/Links';
import type { DeviceLocale } from './locale/DeviceLocale';
import type { NetworkStatus } from './network/NetworkStatus';
import type { Notifications } from './notifications/Notifications';
import type { DeviceStorage } from './storage/KeyValueStorage';
import type { AuthorizationWebViewProps } from './webView/AuthorizationWebViewProps';
import type { Widgets } from './widgets/Widgets';

/** Everything that the app needs from outside itself. The entry point passes it to `App`. */
export interface Platform {
  storage: DeviceStorage;
  clock: Clock;
  locale: DeviceLocale;
  lifecycle: AppLifecycle;
  links: Links;
  network: NetworkStatus;
  /** Has the backend's address as its `baseURL`. */
  httpClient: AxiosInstance;
  keystore: Keystore;
  billing: Billing;
  notifications: Notifications;
  health: HealthStore;
  widgets: Widgets;
  files: Files;
  clipboard: Clipboard;
  haptics: Haptics;
  appearance: SystemAppearance;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  AuthorizationWebView: ComponentType<AuthorizationWebViewProps>;
}
