import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sparkline } from '../../components/charts/Sparkline';
import { StatusDot } from '../../components/metric/StatusDot';
import { ValueText } from '../../components/metric/ValueText';
import { Card, Text } from '../../components/ui';
import type { TrackedMetric } from '../../store/tracker';
import { resolvePaletteColor, spacing } from '../../theme';
import { TrendBadge } from './TrendBadge';
import { useWidgetMetric } from './useWidgetMetric';

/** A widget that one metric fills. */
export function TilePreview({
  trackedMetric,
}: {
  trackedMetric: TrackedMetric;
}): ReactElement {
  const metric = useWidgetMetric(trackedMetric);
  const [day] = metric.days;
  return (
    <Card
      accessible
      role="img"
      aria-label={day.accessibilityLabel}
      style={styles.card}
    >
      <View style={styles.row}>
        <Text
          variant="label"
          color="textMuted"
          numberOfLines={1}
          style={styles.flexibleText}
        >
          {metric.name}
        </Text>
        <StatusDot status={metric.rangeStatus} />
      </View>
      <ValueText
        variant="tileValue"
        valueText={metric.valueText}
        unit={metric.unitText}
        maxLength={8}
      />
      <Sparkline
        shape={metric.sparkline}
        color={resolvePaletteColor(trackedMetric.dashboard.color)}
      />
      <View style={styles.row}>
        {day.trend && <TrendBadge trend={day.trend} />}
        <Text
          variant="caption"
          color="textMuted"
          align="right"
          numberOfLines={1}
          style={styles.flexibleText}
        >
          {day.dayText}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'space-between',
    gap: spacing.xs,
    minHeight: 158,
    padding: spacing.md,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  flexibleText: { flex: 1 },
});
