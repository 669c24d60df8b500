import './reactNativeVersion';
import { startDevice } from './device/startDevice';
import { startHost } from './host/startHost';

const backendUrl = document.documentElement.dataset.backendUrl ?? '';

function startTopLevelPage(): void {
  const wideWindowQuery = window.matchMedia('(min-width: 860px)');
  wideWindowQuery.addEventListener('change', () => window.location.reload());
  if (wideWindowQuery.matches) {
    startHost();
  } else {
    startDevice({ backendUrl, hasSystemBars: false });
  }
}

if (window.deviceSettings) {
  startDevice(window.deviceSettings);
} else if (window.frameElement) {
  startDevice({ backendUrl, hasSystemBars: true });
} else {
  startTopLevelPage();
}
