import { createEmitter } from '../../src/platform/createEmitter';
import type { NetworkStatus } from '../../src/platform/network/NetworkStatus';

export interface FakeNetwork extends NetworkStatus {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const changeEvents = createEmitter<boolean>();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    onChange: changeEvents.subscribe,
    setOnline(isNowOnline) {
      isOnline = isNowOnline;
      changeEvents.emit(isOnline);
    },
  };
}
