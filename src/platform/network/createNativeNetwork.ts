import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createEmitter } from '../createEmitter';
import type { NetworkStatus } from './NetworkStatus';

export function createNativeNetwork(): NetworkStatus {
  const changeEvents = createEmitter<boolean>();
  let isOnline = true;

  // By default, NetInfo polls a Google server to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    // Null means unknown, which must not block requests.
    const isNowOnline = isConnected !== false;
    if (isNowOnline !== isOnline) {
      isOnline = isNowOnline;
      changeEvents.emit(isOnline);
    }
  });
  // iOS reports no network changes to a suspended app.
  AppState.addEventListener('change', state => {
    if (state === 'active') {
      NetInfo.refresh();
    }
  });

  return { isOnline: () => isOnline, onChange: changeEvents.subscribe };
}
