import { clampValue } from '@rangeline/core';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsTablet } from '../theme';

const SIDEBAR_FRACTION = 0.3;
const MIN_SIDEBAR_WIDTH = 320;
const MAX_SIDEBAR_WIDTH = 380;

interface PaneWidths {
  /** 0 in the phone layout. */
  sidebarWidth: number;
  detailWidth: number;
}

/** Divides the window's safe area between the sidebar and the stack of screens. */
export function usePaneWidths(): PaneWidths {
  const { left, right } = useSafeAreaInsets();
  const safeWidth = useWindowDimensions().width - left - right;
  const sidebarWidth = useIsTablet()
    ? clampValue(
        Math.round(safeWidth * SIDEBAR_FRACTION),
        MIN_SIDEBAR_WIDTH,
        MAX_SIDEBAR_WIDTH,
      )
    : 0;
  return { sidebarWidth, detailWidth: safeWidth - sidebarWidth };
}
