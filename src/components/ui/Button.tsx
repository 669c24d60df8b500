import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  radii,
  sizes,
  spacing,
  useIsLargeText,
  useTheme,
  type ColorName,
} from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant =
  'primary' | 'secondary' | 'destructive' | 'primaryDestructive' | 'link';

interface VariantColors {
  background?: ColorName;
  foreground: ColorName;
}

const VARIANT_COLORS: Record<ButtonVariant, VariantColors> = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surfaceInset', foreground: 'text' },
  destructive: { background: 'surfaceInset', foreground: 'danger' },
  primaryDestructive: { background: 'danger', foreground: 'onAccent' },
  link: { foreground: 'accent' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `secondary` and `destructive` belong on a card. */
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** For a `label` that is ambiguous without its surroundings. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  spokenLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  // A large label needs the whole width.
  const isIconHidden = useIsLargeText() || isLoading;
  return (
    <Touchable
      aria-label={spokenLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        background ? { backgroundColor: colors[background] } : styles.link,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isIconHidden && (
        <Icon name={icon} size={14} color={foreground} />
      )}
      <Text
        weight={background ? 'semiBold' : 'medium'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.capsule,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  link: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
