import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getInsightKey,
  InsightRow,
  useInsights,
} from '../../components/insights';
import { ListCard, SectionHeader } from '../../components/ui';
import type { TrackedMetric } from '../../store/tracker';

export function InsightSection({
  trackedMetric,
}: {
  trackedMetric: TrackedMetric;
}): ReactElement | null {
  const { t } = useTranslation();
  const insights = useInsights(useMemo(() => [trackedMetric], [trackedMetric]));
  if (insights.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('insights.title')} />
      <ListCard>
        {insights.map(insight => (
          <InsightRow key={getInsightKey(insight)} insight={insight} />
        ))}
      </ListCard>
    </>
  );
}
