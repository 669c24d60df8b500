import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatusDot } from '../../components/metric/StatusDot';
import { useReading } from '../../components/metric/useReading';
import { ValueText } from '../../components/metric/ValueText';
import {
  Card,
  IconTile,
  resolveIconName,
  Text,
  Touchable,
} from '../../components/ui';
import type { TrackedMetric } from '../../store/tracker';
import { resolvePaletteColor, spacing } from '../../theme';

interface SearchResultProps {
  trackedMetric: TrackedMetric;
}

function SearchResultView({ trackedMetric }: SearchResultProps): ReactElement {
  const navigation = useNavigation();
  const { metric, dashboard } = trackedMetric;
  const reading = useReading(trackedMetric);
  return (
    <Touchable
      aria-label={`${reading.spokenLabel}, ${dashboard.name}`}
      onPress={() =>
        navigation.navigate('MetricDetail', { metricId: metric.id })
      }
    >
      <Card style={styles.card}>
        <IconTile
          icon={resolveIconName(dashboard.symbol)}
          color={resolvePaletteColor(dashboard.color)}
        />
        <View style={styles.texts}>
          <View style={[styles.row, styles.wrappingRow]}>
            <Text weight="medium" style={styles.name}>
              {metric.name}
            </Text>
            {reading.summary.current && (
              <ValueText valueText={reading.valueText} unit={metric.unit} />
            )}
          </View>
          <View style={styles.row}>
            <Text
              variant="caption"
              color="textMuted"
              numberOfLines={1}
              style={styles.name}
            >
              {dashboard.name}
            </Text>
            <Text variant="caption" color="textMuted" style={styles.day}>
              {reading.dayText}
            </Text>
          </View>
        </View>
        <StatusDot status={reading.rangeStatus} />
      </Card>
    </Touchable>
  );
}

export const SearchResult = memo(SearchResultView);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  texts: { flex: 1, paddingLeft: spacing.xs },
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  wrappingRow: { flexWrap: 'wrap' },
  name: { flexShrink: 1 },
  day: { flexShrink: 0 },
});
