import NativeWidgets from '../specs/NativeWidgets';
import type { Widgets } from './Widgets';

export function createNativeWidgets(): Widgets {
  return {
    writeSnapshot: snapshotJson => NativeWidgets.writeSnapshot(snapshotJson),
  };
}
