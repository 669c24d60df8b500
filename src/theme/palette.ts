/** The twelve colors of dashboards, services and list icons. */
export const LIGHT_PALETTE = {
  blue: '#1F63D6',
  sky: '#0A74A6',
  teal: '#0A7C70',
  green: '#15803D',
  lime: '#55790B',
  yellow: '#8F6A00',
  orange: '#BD520A',
  red: '#C62F3B',
  pink: '#BE2A7C',
  purple: '#7D3AD6',
  indigo: '#4A4FD4',
  slate: '#526274',
};

export type PaletteColor = keyof typeof LIGHT_PALETTE;

export const DARK_PALETTE: Record<PaletteColor, string> = {
  blue: '#5B9DFF',
  sky: '#4CC3F5',
  teal: '#36D1BD',
  green: '#4ADE80',
  lime: '#B2E04A',
  yellow: '#F7CE46',
  orange: '#FF9F4A',
  red: '#FF7B7B',
  pink: '#F786C3',
  purple: '#BF93FF',
  indigo: '#8F97FF',
  slate: '#A5B4C4',
};

export const PALETTE_COLORS = Object.keys(LIGHT_PALETTE) as PaletteColor[];

/** A synced row can name a color that this version lacks. */
export function resolvePaletteColor(name: string): PaletteColor {
  return PALETTE_COLORS.find(color => color === name) ?? 'slate';
}
