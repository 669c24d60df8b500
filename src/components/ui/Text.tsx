import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {
  fonts,
  typography,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../../theme';

// Text that is already large grows less, as in the systems' own text styles.
const LARGE_FONT_SIZE = 24;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Overrides the variant's weight. */
  weight?: FontWeight;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const variantStyle = typography[variant];
  const textStyle = {
    ...variantStyle,
    fontFamily: weight ? fonts[weight] : variantStyle.fontFamily,
    color: colors[color],
    textAlign: align,
    includeFontPadding: false,
  };
  return (
    <NativeText
      maxFontSizeMultiplier={variantStyle.fontSize > LARGE_FONT_SIZE ? 1.4 : 2}
      style={[textStyle, style]}
      {...textProps}
    />
  );
}
