import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/ui';
import type { MetricEditor } from './useMetricEditor';

export function UnitChangeBanner({
  editor: { trackedMetric, values },
}: {
  editor: MetricEditor;
}): ReactElement | null {
  const { t } = useTranslation();
  const previousUnit = trackedMetric?.metric.unit;
  if (!previousUnit || values.unit.trim() === previousUnit) {
    return null;
  }
  return <Banner tone="warning" message={t('metricEditor.unitNotConverted')} />;
}
