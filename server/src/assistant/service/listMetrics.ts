import { searchMetrics } from '@rangeline/core';
import type { AssistantContext } from '../AssistantContext';
import { loadHistories } from '../data/histories';
import { loadMetrics } from '../data/visibleRows';
import type { MetricFilter } from '../schemas/requests';
import type { MetricList } from '../schemas/responses';
import { createMetricView } from './createViews';
import { selectPage } from './pagination';

export async function listMetrics(
  context: AssistantContext,
  { dashboardId, query, offset }: MetricFilter,
): Promise<MetricList> {
  const { currentDate } = context;
  const metrics = searchMetrics(await loadMetrics(context, dashboardId), query);
  const { items, pageInfo } = selectPage(metrics, offset);
  const histories = await loadHistories(context, items);
  return {
    ...pageInfo,
    currentDate,
    metrics: histories.map(history => createMetricView(history, currentDate)),
  };
}
