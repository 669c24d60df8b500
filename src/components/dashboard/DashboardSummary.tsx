import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DashboardInput, TrackedMetric } from '../../store/tracker';
import {
  getMaxFontScale,
  LIMITED_FONT_SCALE,
  resolvePaletteColor,
  spacing,
} from '../../theme';
import { StatusDot } from '../metric/StatusDot';
import { IconTile, resolveIconName, Text } from '../ui';
import { describeTargetCounts } from './describeTargetCounts';

// A longer title is set smaller, so that it fits in two lines on a phone.
const MAX_LARGE_TITLE_LENGTH = 18;

interface DashboardSummaryProps {
  dashboard: DashboardInput;
  trackedMetrics: TrackedMetric[];
  isScreenTitle?: boolean;
}

/** A dashboard's symbol and name, with its counts of metrics on and off target. */
export function DashboardSummary({
  dashboard,
  trackedMetrics,
  isScreenTitle = false,
}: DashboardSummaryProps): ReactElement {
  const { t } = useTranslation();
  const variant = isScreenTitle ? 'title' : 'heading';
  const isLongName = dashboard.name.length > MAX_LARGE_TITLE_LENGTH;
  return (
    <View style={styles.summary}>
      <IconTile
        icon={resolveIconName(dashboard.symbol)}
        color={resolvePaletteColor(dashboard.color)}
        size={44}
      />
      <View style={styles.texts}>
        <Text
          variant={variant}
          role={isScreenTitle ? 'heading' : undefined}
          maxFontSizeMultiplier={
            isLongName ? LIMITED_FONT_SCALE : getMaxFontScale(variant)
          }
          style={isScreenTitle && isLongName && styles.longTitle}
        >
          {dashboard.name}
        </Text>
        <View style={styles.counts}>
          {describeTargetCounts(trackedMetrics, t).map(({ status, text }) => (
            <View key={status} style={styles.count}>
              {status !== 'none' && (
                <View aria-hidden style={styles.dot}>
                  <StatusDot status={status} />
                </View>
              )}
              <Text variant="caption" color="textMuted">
                {text}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1 },
  longTitle: { fontSize: 21, lineHeight: 28, letterSpacing: -0.3 },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    marginTop: 2,
  },
  count: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  // Aligns the dot, rather than its ring, with the name.
  dot: { marginLeft: -3 },
});
