import { DARK_COLORS, LIGHT_COLORS, type ColorRole } from './colors';
import { DARK_PALETTE, LIGHT_PALETTE, type PaletteColor } from './palette';

/** Components take colors by name and resolve them in the active theme. */
export type ColorName = ColorRole | PaletteColor;

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
}

export const LIGHT_THEME: Theme = {
  scheme: 'light',
  colors: { ...LIGHT_COLORS, ...LIGHT_PALETTE },
};

export const DARK_THEME: Theme = {
  scheme: 'dark',
  colors: { ...DARK_COLORS, ...DARK_PALETTE },
};
