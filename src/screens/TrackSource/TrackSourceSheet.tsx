import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/layout';
import { Banner, ListCard, ListRow } from '../../components/ui';
import { useSource } from '../../sources';
import { ExistingMetricList } from './ExistingMetricList';

type TrackSourceSheetProps = StaticScreenProps<{ sourceRef: string }>;

/** Asks whether a source fills a new metric or an existing one. */
export function TrackSourceSheet({
  route,
}: TrackSourceSheetProps): ReactElement {
  const { sourceRef } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const source = useSource(sourceRef);

  function openEditor(metricId?: string): void {
    navigation.dispatch(
      StackActions.replace('MetricEditor', { sourceRef, metricId }),
    );
  }

  if (!source) {
    return (
      <Sheet title={t('sources.track.action')}>
        <Banner tone="warning" message={t('sources.track.unavailable')} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('sources.track.title', { name: source.name })}>
      <ListCard>
        <ListRow
          icon="plus"
          title={t('sources.track.newMetric')}
          subtitle={t('sources.track.newMetricHint')}
          onPress={openEditor}
        />
      </ListCard>
      <ExistingMetricList source={source} onSelect={openEditor} />
    </Sheet>
  );
}
