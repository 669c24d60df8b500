import { AppState } from 'react-native';
import { createEmitter } from '../createEmitter';
import type { AppLifecycle } from './AppLifecycle';

/** Ignores iOS's `inactive` state, which a system prompt or Control Center also causes. */
export function createNativeLifecycle(): AppLifecycle {
  const foregroundEvents = createEmitter();
  const backgroundEvents = createEmitter();
  let isForeground = AppState.currentState !== 'background';

  AppState.addEventListener('change', state => {
    if (state === 'active' && !isForeground) {
      isForeground = true;
      foregroundEvents.emit();
    } else if (state === 'background' && isForeground) {
      isForeground = false;
      backgroundEvents.emit();
    }
  });

  return {
    isForeground: () => isForeground,
    onForeground: foregroundEvents.subscribe,
    onBackground: backgroundEvents.subscribe,
  };
}
