import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, typography, type TextVariant } from '../../theme';
import { Text } from '../ui';

type ValueVariant = 'display' | 'tileValue' | 'heading' | 'body';

const UNIT_VARIANTS: Record<ValueVariant, TextVariant> = {
  display: 'heading',
  tileValue: 'label',
  heading: 'label',
  body: 'caption',
};

interface ValueTextProps {
  valueText: string;
  unit: string;
  variant?: ValueVariant;
  /** A longer `valueText` is set smaller, so that it takes the width of this many characters. */
  maxLength?: number;
}

/** A number with its small muted unit, which wraps below it when both do not fit. */
export function ValueText({
  valueText,
  unit,
  variant = 'body',
  maxLength = Infinity,
}: ValueTextProps): ReactElement {
  const scale = Math.min(1, maxLength / valueText.length);
  const fontSize = Math.max(
    typography.caption.fontSize,
    typography[variant].fontSize * scale,
  );
  return (
    <View style={styles.row}>
      <Text
        variant={variant}
        weight="semiBold"
        numberOfLines={1}
        adjustsFontSizeToFit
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
