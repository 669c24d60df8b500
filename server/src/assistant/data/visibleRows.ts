import {
  compareSortIndex,
  groupByKey,
  type Dashboard,
  type Metric,
  type Milestone,
} from '@rangeline/core';
import { createHttpError } from '../../http/HttpError';
import { getRowFields } from '../../sync/rowColumns';
import type { AssistantContext } from '../AssistantContext';

/** A live metric on a live dashboard. */
export interface VisibleMetric extends Metric {
  dashboardName: string;
}

export async function loadDashboards({
  database,
  accountId,
}: AssistantContext): Promise<Dashboard[]> {
  const dashboards = await database
    .selectFrom('dashboards')
    .select(getRowFields('dashboards'))
    .where('accountId', '=', accountId)
    .where('deletedAt', 'is', null)
    .execute();
  return dashboards.sort(compareSortIndex);
}

function getDashboard(dashboards: Dashboard[], dashboardId: string): Dashboard {
  const dashboard = dashboards.find(({ id }) => id === dashboardId);
  if (!dashboard) {
    throw createHttpError(
      'dashboard_not_found',
      `dashboardId: No dashboard has the id "${dashboardId}". List the dashboards for their ids, or omit dashboardId.`,
    );
  }
  return dashboard;
}

/** Returns the metrics of one dashboard or of all, in the app's order. */
export async function loadMetrics(
  context: AssistantContext,
  dashboardId: string | null = null,
): Promise<VisibleMetric[]> {
  const allDashboards = await loadDashboards(context);
  const dashboards = dashboardId
    ? [getDashboard(allDashboards, dashboardId)]
    : allDashboards;
  const metrics = await context.database
    .selectFrom('metrics')
    .select(getRowFields('metrics'))
    .where('accountId', '=', context.accountId)
    .where('deletedAt', 'is', null)
    .execute();
  const metricsByDashboardId = groupByKey(
    metrics.sort(compareSortIndex),
    metric => metric.dashboardId,
  );
  return dashboards.flatMap(({ id, name: dashboardName }) => {
    const dashboardMetrics = metricsByDashboardId.get(id) ?? [];
    return dashboardMetrics.map(metric => ({ ...metric, dashboardName }));
  });
}

/** Returns the live milestones of `metrics`, the latest target date first. */
export function loadMilestones(
  { database, accountId }: AssistantContext,
  metrics: Metric[],
): Promise<Milestone[]> {
  const metricIds = metrics.map(metric => metric.id);
  return database
    .selectFrom('milestones')
    .select(getRowFields('milestones'))
    .where('accountId', '=', accountId)
    .where('metricId', '=', ({ fn, val }) => fn.any(val(metricIds)))
    .where('deletedAt', 'is', null)
    .orderBy('targetDate', 'desc')
    .orderBy('id')
    .execute();
}
