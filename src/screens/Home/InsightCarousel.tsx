import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import {
  getInsightKey,
  InsightRow,
  useInsights,
} from '../../components/insights';
import { Card } from '../../components/ui';
import { useTrackedMetrics } from '../../store/hooks';
import { spacing } from '../../theme';

// Further milestones at risk are listed on their dashboards.
const MAX_CARD_COUNT = 6;
const CARD_WIDTH = 280;
const CARD_GAP = spacing.md;
// Keeps the edge of the next card in view.
const MAX_WINDOW_FRACTION = 0.86;

export function InsightCarousel(): ReactElement | null {
  const navigation = useNavigation();
  const insights = useInsights(useTrackedMetrics()).slice(0, MAX_CARD_COUNT);
  const { width, fontScale } = useWindowDimensions();
  const cardWidth = Math.min(
    CARD_WIDTH * fontScale,
    width * MAX_WINDOW_FRACTION,
  );
  if (insights.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={cardWidth + CARD_GAP}
      decelerationRate="fast"
      style={styles.carousel}
      contentContainerStyle={styles.content}
    >
      {insights.map(insight => (
        <Card
          key={getInsightKey(insight)}
          style={[styles.card, { width: cardWidth }]}
        >
          <InsightRow
            insight={insight}
            hasMetricName
            onPress={() =>
              navigation.navigate('MetricDetail', {
                metricId: insight.metric.id,
              })
            }
          />
        </Card>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  carousel: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { flexGrow: 1, gap: CARD_GAP, paddingHorizontal: spacing.lg },
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
  },
});
