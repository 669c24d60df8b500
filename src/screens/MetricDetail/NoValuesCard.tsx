import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, StateMessage } from '../../components/ui';
import type { TrackedMetric } from '../../store/tracker';
import { resolvePaletteColor } from '../../theme';

export function NoValuesCard({
  trackedMetric: { metric, dashboard },
}: {
  trackedMetric: TrackedMetric;
}): ReactElement {
  const { t } = useTranslation();
  const color = resolvePaletteColor(dashboard.color);
  const messageKey = metric.source === 'manual' ? 'manual' : 'imported';
  return (
    <Card tint={color}>
      <StateMessage
        icon={metric.aggregation === 'sum' ? 'chart-simple' : 'chart-line'}
        color={color}
        title={t('reading.noValue')}
        message={t(`metricDetail.emptyMessage.${messageKey}`)}
      />
    </Card>
  );
}
