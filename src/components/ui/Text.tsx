import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {
  fonts,
  getMaxFontScale,
  typography,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../../theme';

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
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[textStyle, style]}
      {...textProps}
    />
  );
}
