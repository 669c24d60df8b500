import {
  calculateMilestoneProgress,
  type LocalDate,
  type Milestone,
} from '@rangeline/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getInsightKey,
  InsightRow,
  useInsights,
} from '../../components/insights';
import { MilestoneCard } from '../../components/milestone/MilestoneCard';
import { ListCard, SectionHeader } from '../../components/ui';
import { useCurrentDate } from '../../store/hooks';
import type { TrackedMetric } from '../../store/tracker';
import { spacing } from '../../theme';

interface ActiveMilestone {
  trackedMetric: TrackedMetric;
  milestone: Milestone;
}

function listActiveMilestones(
  trackedMetric: TrackedMetric,
  currentDate: LocalDate,
): ActiveMilestone[] {
  const { milestones, dailyValues } = trackedMetric;
  return milestones
    .filter(
      // The date is compared first, so that a past milestone loads no history.
      milestone =>
        milestone.targetDate >= currentDate &&
        calculateMilestoneProgress(milestone, dailyValues, currentDate)
          .status === 'active',
    )
    .map(milestone => ({ trackedMetric, milestone }));
}

interface ThisWeekSectionProps {
  trackedMetrics: TrackedMetric[];
  hasTwoColumns: boolean;
}

export function ThisWeekSection({
  trackedMetrics,
  hasTwoColumns,
}: ThisWeekSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  // A milestone at risk already has its card.
  const insights = useInsights(trackedMetrics).filter(
    ({ type }) => type !== 'milestoneAtRisk',
  );
  const milestones = trackedMetrics.flatMap(trackedMetric =>
    listActiveMilestones(trackedMetric, currentDate),
  );
  const columnStyle = [styles.stack, hasTwoColumns && styles.column];

  function openMetric(metricId: string): void {
    navigation.navigate('MetricDetail', { metricId });
  }

  if (insights.length === 0 && milestones.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('dashboards.thisWeek')} />
      <View style={[styles.stack, hasTwoColumns && styles.columns]}>
        {insights.length > 0 && (
          <View style={columnStyle}>
            <ListCard>
              {insights.map(insight => (
                <InsightRow
                  key={getInsightKey(insight)}
                  insight={insight}
                  hasMetricName
                  onPress={() => openMetric(insight.metric.id)}
                />
              ))}
            </ListCard>
          </View>
        )}
        {milestones.length > 0 && (
          <View style={columnStyle}>
            {milestones.map(({ trackedMetric, milestone }) => (
              <MilestoneCard
                key={milestone.id}
                trackedMetric={trackedMetric}
                milestone={milestone}
                onPress={() => openMetric(milestone.metricId)}
              />
            ))}
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
