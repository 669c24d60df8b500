import {
  roundValue,
  summarizeMetric,
  type Insight,
  type LocalDate,
  type Metric,
  type Milestone,
  type MilestoneProgress,
} from '@rangeline/core';
import type {
  InsightView,
  MetricLabel,
  MetricView,
  MilestoneView,
} from '@rangeline/core/assistant';
import type { MetricHistory } from '../data/histories';

export function createMetricLabel({
  id,
  name,
  unit,
  aggregation,
}: Metric): MetricLabel {
  return { id, name, unit, aggregation };
}

export function createMetricView(
  { metric, dailyValues }: MetricHistory,
  currentDate: LocalDate,
): MetricView {
  const { current, previous, rangeStatus, trend } = summarizeMetric(
    metric,
    dailyValues,
    currentDate,
  );
  return {
    ...createMetricLabel(metric),
    dashboardId: metric.dashboardId,
    dashboardName: metric.dashboardName,
    decimals: metric.decimals,
    source: metric.source,
    higherIsBetter: metric.higherIsBetter,
    rangeMin: metric.rangeMin,
    rangeMax: metric.rangeMax,
    currentValue: current?.value ?? null,
    currentValueDate: current?.date ?? null,
    previousValue: previous?.value ?? null,
    previousValueDate: previous?.date ?? null,
    rangeStatus,
    trend,
  };
}

export function createMilestoneView(
  milestone: Milestone,
  progress: MilestoneProgress,
): MilestoneView {
  const { id, startValue, startDate, targetValue, targetDate } = milestone;
  return {
    id,
    startValue,
    startDate,
    targetValue,
    targetDate,
    ...progress,
    completedFraction: roundValue(progress.completedFraction),
    elapsedFraction: roundValue(progress.elapsedFraction),
  };
}

export function createInsightView(insight: Insight): InsightView {
  const metric = createMetricLabel(insight.metric);
  if (insight.type !== 'milestoneAtRisk') {
    return { ...insight, metric };
  }
  const { type, milestone, progress } = insight;
  return { type, metric, milestone: createMilestoneView(milestone, progress) };
}
