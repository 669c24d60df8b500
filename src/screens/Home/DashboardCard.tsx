import type { Dashboard } from '@rangeline/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/ui';
import { useDashboardMetrics } from '../../store/hooks';
import { resolvePaletteColor, spacing } from '../../theme';
import { CardReading } from './CardReading';
import { DashboardLink } from './DashboardLink';

const MAX_READING_COUNT = 3;

export function DashboardCard({
  dashboard,
}: {
  dashboard: Dashboard;
}): ReactElement {
  const trackedMetrics = useDashboardMetrics(dashboard.id);
  return (
    <Card tint={resolvePaletteColor(dashboard.color)} style={styles.card}>
      <DashboardLink dashboard={dashboard} hasChevron />
      {trackedMetrics.length > 0 && (
        <View style={styles.readings}>
          {trackedMetrics.slice(0, MAX_READING_COUNT).map(trackedMetric => (
            <CardReading
              key={trackedMetric.metric.id}
              trackedMetric={trackedMetric}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  readings: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: 14,
    paddingTop: 0,
  },
});
