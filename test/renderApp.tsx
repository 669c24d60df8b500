import type { RowSet } from '@rangeline/core';
import { renderAsync } from '@testing-library/react-native';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
} from 'react-native-reanimated';
import { App } from '../src/App';
import { createDeviceServices } from '../src/services/createDeviceServices';
import type { Services } from '../src/services/createServices';
import { createTestPlatform, type TestPlatform } from './createTestPlatform';
import { FakeAuthorizationWebView, FakeDateTimePicker } from './fakeViews';

// The test renderer has no native views, which Reanimated reports for every animated ref.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

interface RenderAppOptions {
  /** Pass an earlier render's platform to relaunch on the same device. */
  platform?: TestPlatform;
  /** Stored before the launch. */
  rows?: Partial<RowSet>;
  /** The deep link that launches the app, without the scheme. */
  path?: string;
}

export async function renderApp({
  platform = createTestPlatform(),
  rows = {},
  path,
}: RenderAppOptions = {}) {
  createDeviceServices(platform).tracker.storeRows(rows);
  platform.links.setInitialUrl(path ? `rangeline://${path}` : null);

  let services!: Services;
  await renderAsync(
    <App
      platform={{
        ...platform,
        DateTimePicker: FakeDateTimePicker,
        AuthorizationWebView: FakeAuthorizationWebView,
      }}
      onStart={startedServices => {
        services = startedServices;
      }}
    />,
  );
  return { platform, services };
}
