import { useWindowDimensions } from 'react-native';
import { getMaxFontScale } from './typography';

const LARGE_TEXT_FONT_SCALE = 1.5;

/** The scale of body text. The system's own `fontScale` goes up to 3.6 on iOS. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, getMaxFontScale('body'));
}

/** Whether texts that normally share a row need a line each. */
export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_TEXT_FONT_SCALE;
}
