import { searchMetrics } from '@rangeline/core';
import type { MetricFilter, MetricList } from '@rangeline/core/assistant';
import type { AssistantContext } from '../AssistantContext';
import { loadHistories } from '../data/histories';
import { loadMetrics } from '../data/visibleRows';
import { createMetricView } from './createViews';
import { selectPage } from './pagination';

export async function listMetrics(
  context: AssistantContext,
  { dashboardId, query, offset }: MetricFilter,
): Promise<MetricList> {
  const { currentDate } = context;
  const metrics = await loadMetrics(context, dashboardId);
  const matches = searchMetrics(metrics, query ?? '');
  const { items, pageInfo } = selectPage(matches, offset);
  const histories = await loadHistories(context, items);
  return {
    ...pageInfo,
    currentDate,
    metrics: histories.map(history => createMetricView(history, currentDate)),
  };
}
