import type { DashboardList, PageRequest } from '@rangeline/core/assistant';
import type { AssistantContext } from '../AssistantContext';
import { loadDashboards, loadMetrics } from '../data/visibleRows';
import { selectPage } from './pagination';

export async function listDashboards(
  context: AssistantContext,
  { offset }: PageRequest,
): Promise<DashboardList> {
  const { items, pageInfo } = selectPage(await loadDashboards(context), offset);
  const metrics = await loadMetrics(context);
  return {
    ...pageInfo,
    dashboards: items.map(({ id, name }) => ({
      id,
      name,
      metricCount: metrics.filter(metric => metric.dashboardId === id).length,
    })),
  };
}
