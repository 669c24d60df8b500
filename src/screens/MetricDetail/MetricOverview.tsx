import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ChartPeriod } from '../../components/charts/chartPeriod';
import { SectionHeader } from '../../components/ui';
import { SourceNoticeBanner } from '../../sources';
import type { TrackedMetric } from '../../store/tracker';
import { spacing } from '../../theme';
import { ChartCard } from './ChartCard';
import { CurrentValue } from './CurrentValue';
import { InsightSection } from './InsightSection';
import { MilestoneSection } from './MilestoneSection';
import { NoValuesCard } from './NoValuesCard';
import { ReminderSection } from './ReminderSection';

interface MetricOverviewProps {
  trackedMetric: TrackedMetric;
  initialPeriod: ChartPeriod | undefined;
}

/** Everything above the list of values. */
export function MetricOverview({
  trackedMetric,
  initialPeriod,
}: MetricOverviewProps): ReactElement {
  const { t } = useTranslation();
  const [latestValue] = trackedMetric.dailyValues;
  const hasValues = latestValue !== undefined;
  return (
    <View style={styles.stack}>
      {hasValues && <CurrentValue trackedMetric={trackedMetric} />}
      <SourceNoticeBanner metric={trackedMetric.metric} />
      {hasValues ? (
        <ChartCard
          trackedMetric={trackedMetric}
          initialPeriod={initialPeriod}
        />
      ) : (
        <NoValuesCard trackedMetric={trackedMetric} />
      )}
      <MilestoneSection trackedMetric={trackedMetric} />
      <InsightSection trackedMetric={trackedMetric} />
      <ReminderSection trackedMetric={trackedMetric} />
      {hasValues && <SectionHeader title={t('metricDetail.values.title')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md, paddingBottom: spacing.md },
});
