import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/ui';
import type { MetricEditor } from './useMetricEditor';

export function UnitChangeBanner({
  editor: { trackedMetric, values, initialValues },
}: {
  editor: MetricEditor;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!trackedMetric || values.unit.trim() === initialValues.unit) {
    return null;
  }
  return <Banner tone="warning" message={t('metricEditor.unitNotConverted')} />;
}
