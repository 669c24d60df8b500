import { useEffect } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const SLIDE_DISTANCE = 80;
const SLIDE_TIMING = { duration: 220 };

interface SheetMotion {
  offsetY: SharedValue<number>;
  dragGesture: PanGesture;
}

/** Slides a sheet in, and calls `onDismiss` when it is dragged down. */
export function useSheetMotion(onDismiss: () => void): SheetMotion {
  const offsetY = useSharedValue(SLIDE_DISTANCE);
  useEffect(() => offsetY.set(withTiming(0, SLIDE_TIMING)), [offsetY]);

  const dragGesture = usePanGesture({
    activeOffsetY: 10,
    onUpdate: ({ translationY }) => {
      offsetY.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, canceled }) => {
      // The sheet always returns, because an unsaved form can refuse to close.
      offsetY.set(withTiming(0, SLIDE_TIMING));
      if (!canceled && translationY > SLIDE_DISTANCE) {
        scheduleOnRN(onDismiss);
      }
    },
  });
  return { offsetY, dragGesture };
}
