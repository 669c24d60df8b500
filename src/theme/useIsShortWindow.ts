import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 640;

/** Whether an illustration would push a screen's controls out of view. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
}
