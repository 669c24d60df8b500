import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChangeBadge } from '../../components/metric/ChangeBadge';
import { RangeBadge } from '../../components/metric/RangeBadge';
import { ValueText } from '../../components/metric/ValueText';
import { Text } from '../../components/ui';
import { useFormatter } from '../../store/hooks';
import type { TrackedMetric } from '../../store/tracker';
import { spacing, useIsLargeText } from '../../theme';
import { describeCurrentValue } from './describeCurrentValue';

export function CurrentValue({
  trackedMetric,
}: {
  trackedMetric: TrackedMetric;
}): ReactElement {
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  const [areBadgesWrapped, setAreBadgesWrapped] = useState(isLargeText);
  const { summary, valueText, dayText, rangeStatus, change } =
    describeCurrentValue(trackedMetric, formatter);
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View accessible style={styles.value}>
          <ValueText
            variant="display"
            valueText={valueText}
            unit={trackedMetric.metric.unit}
            maxLength={10}
          />
          <Text variant="caption" color="textMuted">
            {dayText}
          </Text>
        </View>
        <View
          style={[
            styles.badges,
            isLargeText && styles.fullWidth,
            areBadgesWrapped && styles.leftAligned,
          ]}
          onLayout={({ nativeEvent }) =>
            setAreBadgesWrapped(nativeEvent.layout.x === 0)
          }
        >
          <RangeBadge status={rangeStatus} />
          {change && <ChangeBadge change={change} />}
        </View>
      </View>
      {summary.trend === null && (
        <Text variant="caption" color="textMuted">
          {formatter.t('metricDetail.trendHint')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingHorizontal: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  value: { flexGrow: 1, flexShrink: 1 },
  // Stacked beside the value, or in one line below a long one.
  badges: {
    flexDirection: 'row',
    flexBasis: 156,
    flexGrow: 1,
    flexShrink: 1,
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 6,
  },
  fullWidth: { flexBasis: '100%' },
  leftAligned: { justifyContent: 'flex-start' },
});
