// Weights are selected by family name: Android ignores a custom font that has a `fontWeight`.
export const fonts = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
};

export const typography = {
  display: {
    fontFamily: fonts.semiBold,
    fontSize: 44,
    lineHeight: 54,
    letterSpacing: -1,
  },
  title: {
    fontFamily: fonts.semiBold,
    fontSize: 28,
    lineHeight: 36,
    letterSpacing: -0.6,
  },
  tileValue: {
    fontFamily: fonts.semiBold,
    fontSize: 26,
    lineHeight: 32,
    letterSpacing: -0.5,
  },
  heading: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
};

export type FontWeight = keyof typeof fonts;
export type TextVariant = keyof typeof typography;

const LARGE_FONT_SIZE = 24;

/** For text that is already large or has no room to wrap, as in the systems' own bars. */
export const LIMITED_FONT_SCALE = 1.4;

export function getMaxFontScale(variant: TextVariant): number {
  return typography[variant].fontSize > LARGE_FONT_SIZE
    ? LIMITED_FONT_SCALE
    : 2;
}
