import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatusDot } from '../../components/metric/StatusDot';
import { useReading } from '../../components/metric/useReading';
import { ValueText } from '../../components/metric/ValueText';
import { ListCard, ListRow, resolveIconName } from '../../components/ui';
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
    <ListCard>
      <ListRow
        icon={resolveIconName(dashboard.symbol)}
        iconColor={resolvePaletteColor(dashboard.color)}
        title={metric.name}
        subtitle={`${dashboard.name} · ${reading.dayText}`}
        spokenLabel={`${reading.spokenLabel}, ${dashboard.name}`}
        hasChevron={false}
        onPress={() =>
          navigation.navigate('MetricDetail', { metricId: metric.id })
        }
        accessory={
          reading.summary.current && (
            <View style={styles.reading}>
              <ValueText
                valueText={reading.valueText}
                unit={metric.unit}
                maxLength={9}
              />
              <StatusDot status={reading.rangeStatus} />
            </View>
          )
        }
      />
    </ListCard>
  );
}

export const SearchResult = memo(SearchResultView);

const styles = StyleSheet.create({
  reading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '48%',
  },
});
