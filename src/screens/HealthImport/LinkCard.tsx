import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Banner, Card, ProgressBar, Text } from '../../components/ui';
import { useHealthImportState } from '../../health/hooks';
import { useHealthNotice } from '../../health/useHealthNotice';
import type { Source } from '../../sources';
import { LinkedMetricRow } from '../../sources/SourceRow';
import { useCurrentTime, useFormatter } from '../../store/hooks';
import type { TrackedMetric } from '../../store/tracker';
import { spacing } from '../../theme';

interface LinkCardProps {
  source: Source;
  trackedMetric: TrackedMetric;
}

/** A linked metric with its value, the state of its import and the repair of a problem. */
export function LinkCard({
  source,
  trackedMetric,
}: LinkCardProps): ReactElement {
  const { metric } = trackedMetric;
  const { t, formatTimeAgo } = useFormatter();
  const now = useCurrentTime();
  const notice = useHealthNotice(metric);
  const lastImportedAt = useHealthImportState(
    state => state.statusesByMetricId.get(metric.id)?.lastImportedAt,
  );
  const progressFraction = notice?.progressFraction;
  return (
    <Card>
      <View style={styles.metricRow}>
        <LinkedMetricRow
          source={source}
          trackedMetric={trackedMetric}
          hasIcon
        />
      </View>
      <View style={styles.status}>
        <Badge
          label={notice?.fullLabel ?? t('health.states.imported.label')}
          tone={notice?.tone ?? 'success'}
        />
        {lastImportedAt && (
          <Text variant="caption" color="textMuted">
            {t('health.summary.imported', {
              time: formatTimeAgo(lastImportedAt, now),
            })}
          </Text>
        )}
        {notice && progressFraction !== undefined && (
          <View style={styles.progress}>
            <ProgressBar
              label={notice.message}
              fraction={progressFraction}
              color={source.color}
            />
          </View>
        )}
      </View>
      {notice && progressFraction === undefined && (
        <Banner
          tone={notice.tone}
          icon={notice.icon}
          message={notice.message}
          action={notice.action}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The card's padding replaces the row's.
  metricRow: { marginVertical: -10 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  progress: { flexGrow: 1, minWidth: '30%' },
});
