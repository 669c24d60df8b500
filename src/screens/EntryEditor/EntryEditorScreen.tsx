import { isLive } from '@rangeline/core';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/layout';
import { MetricRemovedMessage } from '../../components/metric/MetricRemoved';
import { StateMessage } from '../../components/ui';
import { useServices } from '../../services/ServicesContext';
import { useTrackedMetric } from '../../store/hooks';
import { EntrySheet } from './EntrySheet';

export function EntryEditorScreen({
  route,
}: StaticScreenProps<{ metricId: string; entryId?: string }>): ReactElement {
  const { metricId, entryId } = route.params;
  const { t } = useTranslation();
  const { tracker } = useServices();
  const trackedMetric = useTrackedMetric(metricId);
  if (!trackedMetric) {
    return (
      <Sheet title={t('entry.value')}>
        <MetricRemovedMessage />
      </Sheet>
    );
  }
  // A deep link can change the params of the open sheet, so each form has a key.
  if (entryId === undefined) {
    return <EntrySheet key={metricId} trackedMetric={trackedMetric} />;
  }

  const entry = tracker.findEntry({ id: entryId, metricId });
  if (!entry || !isLive(entry)) {
    return (
      <Sheet title={t('entry.editTitle')}>
        <StateMessage
          icon="trash-can"
          color="neutral"
          title={t('entry.removedTitle')}
          message={t('entry.removedMessage')}
        />
      </Sheet>
    );
  }
  return (
    <EntrySheet key={entryId} trackedMetric={trackedMetric} entry={entry} />
  );
}
