import './reactNativeVersion';
import { startDevice } from './device/startDevice';
import { startHost } from './host/startHost';
import type { DeviceSettings } from './PreviewDevice';

const settings: DeviceSettings = {
  backendUrl: document.documentElement.dataset.backendUrl ?? '',
  hasSystemBars: window.frameElement !== null,
  ...window.deviceSettings,
};

function startResponsivePage(): void {
  const wideWindowQuery = window.matchMedia('(min-width: 860px)');
  wideWindowQuery.addEventListener('change', () => window.location.reload());
  if (wideWindowQuery.matches) {
    startHost();
  } else {
    startDevice(settings);
  }
}

// A window with system bars is a device's screen at any width: the host's iframe, or a test's device.
if (settings.hasSystemBars) {
  startDevice(settings);
} else {
  startResponsivePage();
}
