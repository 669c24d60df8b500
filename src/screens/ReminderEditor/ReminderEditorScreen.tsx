import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { MetricRemovedScreen } from '../../components/metric/MetricRemoved';
import { useMetricReminders } from '../../reminders/hooks';
import { useTrackedMetric } from '../../store/hooks';
import { ReminderEditor } from './ReminderEditor';

export function ReminderEditorScreen({
  route,
}: StaticScreenProps<{ metricId: string; reminderId?: string }>): ReactElement {
  const { metricId, reminderId } = route.params;
  const trackedMetric = useTrackedMetric(metricId);
  const reminder = useMetricReminders(metricId).find(
    ({ id }) => id === reminderId,
  );
  if (!trackedMetric) {
    return <MetricRemovedScreen />;
  }
  return (
    <ReminderEditor
      key={reminderId ?? metricId}
      trackedMetric={trackedMetric}
      reminder={reminder}
    />
  );
}
