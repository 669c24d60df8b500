import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  applyOpacity,
  radii,
  spacing,
  TINT_OPACITY,
  useFontScale,
  useTheme,
} from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** The colors that stay readable as text on their own tint. */
export type Tone = 'success' | 'warning' | 'danger' | 'textMuted';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  spokenLabel?: string;
}

export function Badge({
  label,
  tone,
  icon,
  spokenLabel,
}: BadgeProps): ReactElement {
  const backgroundColor = applyOpacity(useTheme().colors[tone], TINT_OPACITY);
  const iconSize = 11 * useFontScale();
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={iconSize} color={tone} />}
      <Text
        variant="caption"
        weight="semiBold"
        color={tone}
        aria-label={spokenLabel}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radii.inset,
  },
  label: { flexShrink: 1 },
});
