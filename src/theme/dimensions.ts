export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
};

export const radii = { inset: 14, card: 20, sheet: 28, capsule: 999 };

export const sizes = {
  touchTarget: 44,
  control: 52,
  /** Forms and lists are centered at this width in a wider pane. */
  maxContentWidth: 640,
  /** From this window width, home is a sidebar. */
  tabletBreakpoint: 700,
};
