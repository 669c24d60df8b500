import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CHART_PERIODS } from '../../components/charts/chartPeriod';
import { Screen, ScreenHeader } from '../../components/layout';
import { MetricRemovedScreen } from '../../components/metric/MetricRemoved';
import { Button, IconButton } from '../../components/ui';
import { useTrackedMetric } from '../../store/hooks';
import { MetricOverview } from './MetricOverview';
import { ValueList } from './ValueList';

export function MetricDetailScreen({
  route,
}: StaticScreenProps<{ metricId: string; period?: string }>): ReactElement {
  const { metricId, period } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const trackedMetric = useTrackedMetric(metricId);
  if (!trackedMetric) {
    return <MetricRemovedScreen />;
  }

  const editButton = (
    <IconButton
      icon="pen"
      label={t('metricDetail.edit')}
      onPress={() => navigation.navigate('MetricEditor', { metricId })}
    />
  );
  return (
    <Screen
      header={
        <ScreenHeader title={trackedMetric.metric.name} action={editButton} />
      }
      footer={
        <Button
          icon="plus"
          label={t('metricDetail.addValue')}
          onPress={() => navigation.navigate('EntryEditor', { metricId })}
        />
      }
    >
      <ValueList
        // A deep link can change the metric of the open screen.
        key={metricId}
        trackedMetric={trackedMetric}
        header={
          <MetricOverview
            trackedMetric={trackedMetric}
            initialPeriod={CHART_PERIODS.find(name => name === period)}
          />
        }
      />
    </Screen>
  );
}
