import axios from 'axios';
import { createFakeAppearance } from '../dev/fakes/createFakeAppearance';
import { createFakeBilling } from '../dev/fakes/createFakeBilling';
import { createFakeClipboard } from '../dev/fakes/createFakeClipboard';
import { createFakeClock } from '../dev/fakes/createFakeClock';
import { createFakeFiles } from '../dev/fakes/createFakeFiles';
import { createFakeHealthStore } from '../dev/fakes/createFakeHealthStore';
import { createFakeLifecycle } from '../dev/fakes/createFakeLifecycle';
import { createFakeLinks } from '../dev/fakes/createFakeLinks';
import { createFakeLocale } from '../dev/fakes/createFakeLocale';
import { createFakeNetwork } from '../dev/fakes/createFakeNetwork';
import { createFakeNotifications } from '../dev/fakes/createFakeNotifications';
import { createFakeStorage } from '../dev/fakes/createFakeStorage';
import { createFakeWidgets } from '../dev/fakes/createFakeWidgets';
import { fakeHaptics } from '../dev/fakes/fakeHaptics';
import type { LocaleSettings } from '../src/platform/locale/DeviceLocale';
import type { Platform } from '../src/platform/Platform';
import { NOW } from './builders';
import { createFakeKeystore } from './createFakeKeystore';

export interface TestPlatformOptions {
  now?: string;
  locale?: Partial<LocaleSettings>;
}

/** A device made of fakes. It imports no React Native module, so it also runs in Node. */
export function createTestPlatform({
  now = NOW,
  locale,
}: TestPlatformOptions = {}) {
  const clock = createFakeClock(now);
  return {
    storage: createFakeStorage(),
    clock,
    locale: createFakeLocale(locale),
    lifecycle: createFakeLifecycle(),
    links: createFakeLinks(),
    network: createFakeNetwork(),
    httpClient: axios.create({
      adapter: () => Promise.reject(new Error('This device has no server')),
    }),
    keystore: createFakeKeystore(),
    billing: createFakeBilling(clock),
    notifications: createFakeNotifications(clock),
    health: createFakeHealthStore(clock),
    widgets: createFakeWidgets(),
    files: createFakeFiles(),
    clipboard: createFakeClipboard(),
    haptics: fakeHaptics,
    appearance: createFakeAppearance(),
    // `renderApp` passes fake views.
    DateTimePicker: () => null,
    AuthorizationWebView: () => null,
  } satisfies Platform;
}

export type TestPlatform = ReturnType<typeof createTestPlatform>;
