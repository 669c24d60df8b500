import { useMemo, useState, type ReactElement } from 'react';
import { buildChartModel } from '../../components/charts/chartModel';
import {
  CHART_PERIODS,
  getInitialPeriod,
  type ChartPeriod,
} from '../../components/charts/chartPeriod';
import { MetricChart } from '../../components/charts/MetricChart';
import { Card, SegmentedControl } from '../../components/ui';
import { useFormatter } from '../../store/hooks';
import type { TrackedMetric } from '../../store/tracker';
import { resolvePaletteColor } from '../../theme';
import { StatisticsRow } from './StatisticsRow';

interface ChartCardProps {
  trackedMetric: TrackedMetric;
  initialPeriod: ChartPeriod | undefined;
}

export function ChartCard({
  trackedMetric: { metric, dashboard, dailyValues },
  initialPeriod,
}: ChartCardProps): ReactElement {
  const { t, currentDate } = useFormatter();
  const [period, setPeriod] = useState(
    () => initialPeriod ?? getInitialPeriod(dailyValues, currentDate),
  );
  const model = useMemo(
    () => buildChartModel(metric, dailyValues, period, currentDate),
    [metric, dailyValues, period, currentDate],
  );
  return (
    <Card>
      <SegmentedControl
        label={t('metricDetail.period.label')}
        segments={CHART_PERIODS.map(value => ({
          value,
          label: t(`metricDetail.period.short.${value}`),
          spokenLabel: t(`metricDetail.period.spoken.${value}`),
        }))}
        value={period}
        onChange={setPeriod}
      />
      <MetricChart
        model={model}
        metric={metric}
        color={resolvePaletteColor(dashboard.color)}
      />
      <StatisticsRow statistics={model.statistics} metric={metric} />
    </Card>
  );
}
