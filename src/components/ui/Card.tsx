import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import {
  createStylesHook,
  radii,
  spacing,
  useTheme,
  type ColorName,
} from '../../theme';

interface CardProps extends ViewProps {
  /** Fades from the top left corner. */
  tint?: ColorName;
}

function CornerTint({ color }: { color: ColorName }): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View style={StyleSheet.absoluteFill} aria-hidden>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0.6" y2="0.5">
            <Stop offset="0" stopColor={colors[color]} stopOpacity={0.17} />
            <Stop offset="1" stopColor={colors[color]} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

export function Card({
  tint,
  style,
  children,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...viewProps}>
      {tint && <CornerTint color={tint} />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
}));
