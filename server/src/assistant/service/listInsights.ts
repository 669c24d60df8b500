import {
  generateInsights,
  groupByKey,
  type InsightSource,
} from '@rangeline/core';
import type { DashboardFilter, InsightList } from '@rangeline/core/assistant';
import type { AssistantContext } from '../AssistantContext';
import {
  extendHistories,
  extendToStreakStart,
  loadHistories,
} from '../data/histories';
import {
  loadMetrics,
  loadMilestones,
  type VisibleMetric,
} from '../data/visibleRows';
import { createInsightView } from './createViews';
import { selectPage } from './pagination';

async function loadInsightSources(
  context: AssistantContext,
  metrics: VisibleMetric[],
): Promise<InsightSource[]> {
  const { currentDate } = context;
  const allMilestones = await loadMilestones(context, metrics);
  // A milestone that has ended cannot be at risk, so its days are not read.
  const milestonesByMetricId = groupByKey(
    allMilestones.filter(({ targetDate }) => targetDate >= currentDate),
    milestone => milestone.metricId,
  );

  const histories = await loadHistories(context, metrics);
  await extendHistories(context, histories, metric => {
    const milestones = milestonesByMetricId.get(metric.id) ?? [];
    const startDates = milestones.map(milestone => milestone.startDate);
    return startDates.sort().at(0) ?? currentDate;
  });
  await extendToStreakStart(context, histories);

  return histories.map(({ metric, dailyValues }) => ({
    metric,
    dailyValues,
    milestones: milestonesByMetricId.get(metric.id) ?? [],
  }));
}

export async function listInsights(
  context: AssistantContext,
  { dashboardId, offset }: DashboardFilter,
): Promise<InsightList> {
  const { currentDate } = context;
  const metrics = await loadMetrics(context, dashboardId);
  const sources = await loadInsightSources(context, metrics);
  const insights = generateInsights(sources, currentDate);
  const { items, pageInfo } = selectPage(insights, offset);
  return { ...pageInfo, currentDate, insights: items.map(createInsightView) };
}
