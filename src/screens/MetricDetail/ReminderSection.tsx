import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScheduleBanner } from '../../components/reminder/ScheduleBanner';
import { ListCard, ListRow, SectionHeader } from '../../components/ui';
import { useMetricReminders } from '../../reminders/hooks';
import type { TrackedMetric } from '../../store/tracker';
import { resolvePaletteColor } from '../../theme';
import { ReminderRow } from './ReminderRow';

export function ReminderSection({
  trackedMetric: { metric, dashboard },
}: {
  trackedMetric: TrackedMetric;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reminders = useMetricReminders(metric.id);
  const enabledIds = reminders
    .filter(({ enabled }) => enabled)
    .map(({ id }) => id);
  const color = resolvePaletteColor(dashboard.color);

  function openEditor(reminderId?: string): void {
    navigation.navigate('ReminderEditor', { metricId: metric.id, reminderId });
  }

  return (
    <>
      <SectionHeader
        title={t('reminders.title')}
        action={{
          label: t('common.add'),
          spokenLabel: t('reminders.add'),
          onPress: openEditor,
        }}
      />
      {enabledIds.length > 0 && <ScheduleBanner reminderIds={enabledIds} />}
      <ListCard>
        {reminders.length === 0 && (
          <ListRow
            icon="bell"
            iconColor={color}
            title={t('reminders.emptyTitle')}
            subtitle={t('reminders.emptyMessage')}
            onPress={openEditor}
          />
        )}
        {reminders.map(reminder => (
          <ReminderRow
            key={reminder.id}
            reminder={reminder}
            color={color}
            onEdit={() => openEditor(reminder.id)}
          />
        ))}
      </ListCard>
    </>
  );
}
