import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';
import { IconTile, Text } from '../../components/ui';
import { spacing, useIsShortWindow, useTheme } from '../../theme';

/** The app icon (assets/icon.svg), whose colors are the same in both themes. */
function AppMark(): ReactElement {
  return (
    <Svg width={88} height={88} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={26} fill="#0E3B1E" />
      <Rect y={29} width={100} height={28} fill="#196131" />
      <Path
        d="M18,75L38.5,57L52.5,66L80,42"
        fill="none"
        stroke="#3DD56D"
        strokeWidth={7.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={80} cy={42} r={8} fill="#FFFFFF" />
    </Svg>
  );
}

function DashedLine(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={36} height={2}>
      <Line
        x1={0}
        y1={1}
        x2={36}
        y2={1}
        stroke={colors.neutral}
        strokeWidth={2}
        strokeDasharray="6 4"
      />
    </Svg>
  );
}

export function PaywallHero(): ReactElement {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  return (
    <View style={styles.hero}>
      {!isShortWindow && (
        <View aria-hidden style={styles.illustration}>
          <IconTile icon="weight-scale" color="teal" size={44} />
          <DashedLine />
          <AppMark />
          <DashedLine />
          <IconTile icon="wand-magic-sparkles" color="purple" size={44} />
        </View>
      )}
      <Text variant="title" role="heading" align="center">
        {t('paywall.title')}
      </Text>
      <Text color="textMuted" align="center">
        {t('paywall.tagline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { marginBottom: spacing.sm },
  illustration: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.lg,
  },
});
