import axios from 'axios';
import type { Clock } from '../../../src/platform/clock/Clock';
import { createNativeLocale } from '../../../src/platform/locale/createNativeLocale';
import type { Platform } from '../../../src/platform/Platform';
import { createFakeKeystore } from '../../../test/createFakeKeystore';
import { createFakeAppearance } from '../../fakes/createFakeAppearance';
import { createFakeBilling } from '../../fakes/createFakeBilling';
import { createFakeHealthStore } from '../../fakes/createFakeHealthStore';
import {
  createFakeLifecycle,
  type FakeLifecycle,
} from '../../fakes/createFakeLifecycle';
import { createFakeLinks } from '../../fakes/createFakeLinks';
import { createFakeNetwork } from '../../fakes/createFakeNetwork';
import { createFakeNotifications } from '../../fakes/createFakeNotifications';
import { createFakeWidgets } from '../../fakes/createFakeWidgets';
import { fakeHaptics } from '../../fakes/fakeHaptics';
import type { DeviceSettings, PreviewDevice } from '../PreviewDevice';
import { createBrowserFiles } from './createBrowserFiles';
import { PreviewDateTimePicker } from './dateTimePicker/PreviewDateTimePicker';
import type { PreviewStorage } from './openPreviewStorage';
import { PreviewWebView } from './PreviewWebView';

const HEALTH_READ_DELAY_MS = 80;

export type PreviewPlatform = Platform & PreviewDevice['fakes'];

/** The app is in the background while its tab is hidden. */
function createTabLifecycle(): FakeLifecycle {
  const lifecycle = createFakeLifecycle();
  document.addEventListener('visibilitychange', () =>
    document.hidden ? lifecycle.enterBackground() : lifecycle.enterForeground(),
  );
  return lifecycle;
}

export function createPreviewPlatform(
  { backendUrl, clockOffsetMs = 0 }: DeviceSettings,
  storage: PreviewStorage,
): PreviewPlatform {
  const clock: Clock = {
    getCurrentTime: () => new Date(Date.now() + clockOffsetMs),
  };
  return {
    storage,
    clock,
    // react-native-localize has a web build.
    locale: createNativeLocale(),
    lifecycle: createTabLifecycle(),
    links: createFakeLinks(),
    network: createFakeNetwork(),
    httpClient: axios.create({ baseURL: backendUrl }),
    keystore: createFakeKeystore(storage.system),
    billing: createFakeBilling(clock, storage.system),
    notifications: createFakeNotifications(clock, storage.system),
    health: createFakeHealthStore(clock, storage.system, HEALTH_READ_DELAY_MS),
    widgets: createFakeWidgets(),
    files: createBrowserFiles(),
    clipboard: { copyText: text => navigator.clipboard.writeText(text) },
    haptics: fakeHaptics,
    appearance: createFakeAppearance(),
    DateTimePicker: PreviewDateTimePicker,
    AuthorizationWebView: PreviewWebView,
  };
}
