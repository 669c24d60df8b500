import { URL_PREFIX } from '../../../src/navigation/deepLinks';
import type { Platform } from '../../../src/platform/Platform';
import { createDeviceServices } from '../../../src/services/createDeviceServices';
import type { Services } from '../../../src/services/createServices';
import { buildDataSet } from '../../sampleData';
import { DEVICE_START_EVENT, type DeviceSettings } from '../PreviewDevice';
import { renderRoot } from '../renderRoot';
import { createPreviewPlatform } from './createPreviewPlatform';
import { DeviceScreen } from './DeviceScreen';
import { openPreviewStorage } from './openPreviewStorage';

const HAS_LAUNCHED_KEY = 'hasLaunched';

function storeInitialRows(
  platform: Platform,
  { dataSet = 'empty', rows = {} }: DeviceSettings,
): void {
  if (sessionStorage.getItem(HAS_LAUNCHED_KEY)) {
    return;
  }
  sessionStorage.setItem(HAS_LAUNCHED_KEY, 'true');
  const { tracker } = createDeviceServices(platform);
  tracker.storeRows(buildDataSet(dataSet, platform));
  tracker.storeRows(rows);
}

/** React Navigation's web build takes deep links only from the browser's history. */
function navigateToUrl(url: string): void {
  window.history.pushState(null, '', url.replace(URL_PREFIX, '/'));
  window.dispatchEvent(new PopStateEvent('popstate'));
}

/** Runs the app in the whole of this window. */
export async function startDevice(settings: DeviceSettings): Promise<void> {
  const [storage] = await Promise.all([
    openPreviewStorage(),
    // A phone has its fonts before the first layout.
    ...Array.from(document.fonts, font => font.load()),
  ]);
  const platform = createPreviewPlatform(settings, storage);
  storeInitialRows(platform, settings);
  platform.links.onUrl(navigateToUrl);
  platform.notifications.onUrl(navigateToUrl);

  async function restartApp(): Promise<void> {
    await storage.flushWrites();
    window.location.reload();
  }

  async function resetDevice(): Promise<void> {
    storage.records.clearAll();
    storage.entries.clearAll();
    storage.system.clearAll();
    await storage.flushWrites();
    window.location.replace('/');
  }

  function publishDevice(services: Services): void {
    window.previewDevice = {
      services,
      fakes: platform,
      backendUrl: settings.backendUrl,
      flushStorage: storage.flushWrites,
      restartApp,
      resetDevice,
    };
    window.frameElement?.dispatchEvent(new Event(DEVICE_START_EVENT));
  }

  const { hasSystemBars } = settings;
  document.documentElement.classList.toggle('system-bars', hasSystemBars);
  renderRoot(
    <DeviceScreen
      platform={platform}
      hasSystemBars={hasSystemBars}
      onStart={publishDevice}
    />,
  );
}
