export const LIGHT_COLORS = {
  background: '#F3F5F4',
  surface: '#FFFFFF',
  surfaceInset: '#F0F3F1',
  border: '#E0E5E2',
  text: '#0E1511',
  textMuted: '#56625B',
  accent: '#0A7D33',
  onAccent: '#FFFFFF',
  success: '#08722E',
  danger: '#B7222E',
  warning: '#8A5600',
  neutral: '#7F8A84',
  scrim: '#0E151173',
};

export type ColorRole = keyof typeof LIGHT_COLORS;

export const DARK_COLORS: Record<ColorRole, string> = {
  background: '#0B0D0C',
  surface: '#151817',
  surfaceInset: '#1F2321',
  border: '#2A2F2C',
  text: '#F5F7F6',
  textMuted: '#A3ADA7',
  accent: '#3DD56D',
  onAccent: '#06210F',
  success: '#4ADE80',
  danger: '#FF7B7B',
  warning: '#FBBF24',
  neutral: '#7D8781',
  scrim: '#000000A6',
};
