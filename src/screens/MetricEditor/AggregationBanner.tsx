import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/ui';
import type { MetricEditor } from './useMetricEditor';

/** Only suggests the source's aggregation, since it also changes the metric's existing days. */
export function AggregationBanner({
  editor: { source, values, updateValues },
}: {
  editor: MetricEditor;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!source || source.aggregation === values.aggregation) {
    return null;
  }

  const { name, aggregation } = source;
  const suggested = t(`metricEditor.aggregation.${aggregation}`);
  const current = t(`metricEditor.aggregation.${values.aggregation}`);
  return (
    <Banner
      tone="warning"
      message={t('metricEditor.aggregation.mismatch', {
        name,
        suggested,
        current,
      })}
      action={{
        label: t('metricEditor.aggregation.useSuggested', { suggested }),
        onPress: () => updateValues({ aggregation }),
      }}
    />
  );
}
