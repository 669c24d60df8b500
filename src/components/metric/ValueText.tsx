import { clampValue } from '@rangeline/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  getMaxFontScale,
  spacing,
  typography,
  type TextVariant,
} from '../../theme';
import { Text } from '../ui';

type ValueVariant = 'display' | 'tileValue' | 'heading' | 'body';

const UNIT_VARIANTS: Record<ValueVariant, TextVariant> = {
  display: 'heading',
  tileValue: 'label',
  heading: 'label',
  body: 'caption',
};

// The characters of body text that fit in a card in a 320-point window.
const DEFAULT_MAX_LENGTH = 22;

interface ValueTextProps {
  valueText: string;
  unit: string;
  variant?: ValueVariant;
  /** The available width, in characters of `variant` at the default text size. */
  maxLength?: number;
}

/** A number with its small muted unit, which wraps below it when both do not fit. */
export function ValueText({
  valueText,
  unit,
  variant = 'body',
  maxLength = DEFAULT_MAX_LENGTH,
}: ValueTextProps): ReactElement {
  // With a `lineHeight`, iOS' `adjustsFontSizeToFit` can shrink text that fits to 4 points.
  const fittingScale = maxLength / valueText.length;
  const fontSize = Math.max(
    typography.caption.fontSize,
    typography[variant].fontSize * Math.min(fittingScale, 1),
  );
  const maxFontScale = clampValue(fittingScale, 1, getMaxFontScale(variant));
  return (
    <View style={styles.row}>
      <Text
        variant={variant}
        weight="semiBold"
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale}
        style={{ fontSize }}
      >
        {valueText}
      </Text>
      {unit ? (
        <Text
          variant={UNIT_VARIANTS[variant]}
          weight="medium"
          color="textMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScale}
        >
          {unit}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
});
