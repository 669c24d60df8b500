import { createEmitter } from '../../src/platform/createEmitter';
import type { AppLifecycle } from '../../src/platform/lifecycle/AppLifecycle';

export interface FakeLifecycle extends AppLifecycle {
  enterForeground(): void;
  enterBackground(): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const foregroundEvents = createEmitter();
  const backgroundEvents = createEmitter();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    onForeground: foregroundEvents.subscribe,
    onBackground: backgroundEvents.subscribe,
    enterForeground() {
      isForeground = true;
      foregroundEvents.emit();
    },
    enterBackground() {
      isForeground = false;
      backgroundEvents.emit();
    },
  };
}
