import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader, ScrollScreen } from '../../components/layout';
import { MetricRemovedScreen } from '../../components/metric/MetricRemoved';
import { Button, StateMessage } from '../../components/ui';
import { useTrackedMetric } from '../../store/hooks';
import { MilestoneEditor } from './MilestoneEditor';

export function MilestoneEditorScreen({
  route,
}: StaticScreenProps<{
  metricId: string;
  milestoneId?: string;
}>): ReactElement {
  const { metricId, milestoneId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const trackedMetric = useTrackedMetric(metricId);
  if (!trackedMetric) {
    return <MetricRemovedScreen />;
  }

  const milestone = trackedMetric.milestones.find(
    ({ id }) => id === milestoneId,
  );
  if (milestoneId !== undefined && !milestone) {
    return (
      <ScrollScreen header={<ScreenHeader />}>
        <StateMessage
          icon="trash-can"
          color="neutral"
          title={t('milestone.editor.removedTitle')}
          message={t('milestone.editor.removedMessage')}
        >
          <Button label={t('common.close')} onPress={navigation.goBack} />
        </StateMessage>
      </ScrollScreen>
    );
  }
  return (
    <MilestoneEditor
      key={milestoneId ?? metricId}
      trackedMetric={trackedMetric}
      milestone={milestone}
    />
  );
}
