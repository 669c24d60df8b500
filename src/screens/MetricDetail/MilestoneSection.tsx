import { shiftDate } from '@rangeline/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { MilestoneCard } from '../../components/milestone/MilestoneCard';
import { Button, ListCard, ListRow, SectionHeader } from '../../components/ui';
import { useFormatter } from '../../store/hooks';
import type { TrackedMetric } from '../../store/tracker';
import { resolvePaletteColor } from '../../theme';

// Earlier milestones appear on request, because their status needs older history.
const RECENT_DAYS = 30;

/** Open milestones, the nearest first, and then ended ones, the latest first. */
export function MilestoneSection({
  trackedMetric,
}: {
  trackedMetric: TrackedMetric;
}): ReactElement {
  const { metric, dashboard, milestones } = trackedMetric;
  const { t, currentDate } = useFormatter();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);

  const recentDate = shiftDate(currentDate, -RECENT_DAYS);
  const visibleMilestones = [
    ...milestones.filter(({ targetDate }) => targetDate >= currentDate),
    ...milestones
      .filter(({ targetDate }) => targetDate < currentDate)
      .reverse(),
  ].filter(({ targetDate }) => isExpanded || targetDate >= recentDate);
  const hiddenCount = milestones.length - visibleMilestones.length;

  function openEditor(milestoneId?: string): void {
    navigation.navigate('MilestoneEditor', {
      metricId: metric.id,
      milestoneId,
    });
  }

  return (
    <>
      <SectionHeader
        title={t('metricDetail.milestones.title')}
        action={{
          label: t('common.add'),
          spokenLabel: t('metricDetail.milestones.add'),
          onPress: openEditor,
        }}
      />
      {milestones.length === 0 && (
        <ListCard>
          <ListRow
            icon="flag-checkered"
            iconColor={resolvePaletteColor(dashboard.color)}
            title={t('metricDetail.milestones.emptyTitle')}
            subtitle={t('metricDetail.milestones.emptyMessage')}
            onPress={openEditor}
          />
        </ListCard>
      )}
      {visibleMilestones.map(milestone => (
        <MilestoneCard
          key={milestone.id}
          trackedMetric={trackedMetric}
          milestone={milestone}
          onPress={() => openEditor(milestone.id)}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="link"
          label={t('metricDetail.milestones.showEarlier', {
            count: hiddenCount,
          })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
