import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  applyOpacity,
  radii,
  sizes,
  spacing,
  TINT_OPACITY,
  useTheme,
} from '../../theme';
import type { Tone } from './Badge';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  success: 'circle-check',
  warning: 'triangle-exclamation',
  danger: 'circle-exclamation',
  textMuted: 'circle-info',
};

interface BannerProps {
  tone: Tone;
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Adds a close button. */
  onDismiss?: () => void;
}

export function Banner({
  tone,
  message,
  icon = DEFAULT_ICONS[tone],
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = applyOpacity(useTheme().colors[tone], TINT_OPACITY);
  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <View style={styles.icon}>
        <Icon name={icon} size={14} color={tone} />
      </View>
      <View style={styles.body}>
        <Text variant="label" weight="regular" role="alert" aria-live="polite">
          {message}
        </Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text
              variant="label"
              weight="semiBold"
              color={tone}
              style={styles.actionLabel}
            >
              {action.label}
            </Text>
            <Icon name="chevron-right" size={10} color={tone} />
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <View style={styles.closeButton}>
          <IconButton
            variant="plain"
            icon="xmark"
            label={t('common.close')}
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.inset,
  },
  icon: { width: 18, alignItems: 'center', paddingTop: 2 },
  body: { flex: 1 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  closeButton: { margin: -spacing.md },
  actionLabel: { flexShrink: 1 },
});
