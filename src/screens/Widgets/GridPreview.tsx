import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatusDot } from '../../components/metric/StatusDot';
import { Card, Text } from '../../components/ui';
import { ValueText } from '../../components/metric/ValueText';
import type { TrackedMetric } from '../../store/tracker';
import { spacing } from '../../theme';
import { TrendBadge } from './TrendBadge';
import { useWidgetMetric } from './useWidgetMetric';

function GridCell({
  trackedMetric,
}: {
  trackedMetric: TrackedMetric;
}): ReactElement {
  const metric = useWidgetMetric(trackedMetric);
  const [day] = metric.days;
  return (
    <View
      accessible
      role="img"
      aria-label={day.accessibilityLabel}
      style={styles.cell}
    >
      <View style={styles.row}>
        <StatusDot status={metric.rangeStatus} />
        <Text
          variant="label"
          color="textMuted"
          numberOfLines={1}
          style={styles.name}
        >
          {metric.name}
        </Text>
        {day.isValueFromOtherDay && (
          <Text variant="caption" color="textMuted">
            {day.dayText}
          </Text>
        )}
      </View>
      <View style={[styles.row, styles.valueRow]}>
        <ValueText
          variant="heading"
          valueText={metric.valueText}
          unit={metric.unitText}
        />
        {day.trend && <TrendBadge trend={day.trend} />}
      </View>
    </View>
  );
}

/** The medium widget with two to four metrics. */
export function GridPreview({
  trackedMetrics,
}: {
  trackedMetrics: TrackedMetric[];
}): ReactElement {
  return (
    <Card style={styles.card}>
      {trackedMetrics.map(trackedMetric => (
        <GridCell key={trackedMetric.metric.id} trackedMetric={trackedMetric} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 0,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  cell: { width: '50%', gap: spacing.xs, padding: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  valueRow: { flexWrap: 'wrap', justifyContent: 'space-between' },
  name: { flex: 1 },
});
