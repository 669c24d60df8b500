export { radii, sizes, spacing } from './dimensions';
export { applyOpacity, TINT_OPACITY } from './opacity';
export {
  PALETTE_COLORS,
  resolvePaletteColor,
  type PaletteColor,
} from './palette';
export { createStylesHook, useTheme } from './ThemeContext';
export { ThemeProvider } from './ThemeProvider';
export { DARK_THEME, LIGHT_THEME, type ColorName, type Theme } from './themes';
export {
  fonts,
  getMaxFontScale,
  LIMITED_FONT_SCALE,
  typography,
  type FontWeight,
  type TextVariant,
} from './typography';
export { useFontScale, useIsLargeText } from './useFontScale';
export { useIsShortWindow } from './useIsShortWindow';
export { useIsTablet } from './useIsTablet';
