import type { ReactElement } from 'react';
import { StyleSheet, type PressableProps } from 'react-native';
import { Text, Touchable } from '../../../src/components/ui';
import { radii, spacing, useTheme, type ColorName } from '../../../src/theme';

interface ChipProps extends Omit<PressableProps, 'style'> {
  label: string;
  color: ColorName;
  backgroundColor: ColorName;
}

export function Chip({
  label,
  color,
  backgroundColor,
  ...pressableProps
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      hitSlop={spacing.xs}
      style={[styles.chip, { backgroundColor: colors[backgroundColor] }]}
      {...pressableProps}
    >
      <Text variant="label" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radii.capsule,
  },
});
