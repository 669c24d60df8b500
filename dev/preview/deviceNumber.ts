// Each device has its own browser tab, because iframes in one tab share a history, so
// that Back on one device would navigate the other. A tab's name survives reloads.
const TAB_NAME_PREFIX = 'rangeline-device-';

export function getDeviceNumber(): number {
  const tab = window.frameElement ? window.parent : window;
  return Number(tab.name.replace(TAB_NAME_PREFIX, '')) || 1;
}

export function openNextDevice(): void {
  window.open('/', `${TAB_NAME_PREFIX}${getDeviceNumber() + 1}`);
}
