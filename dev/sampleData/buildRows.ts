import {
  createEmptyRowSet,
  getNextSortIndex,
  getZonedDate,
  shiftDate,
  type Dashboard,
  type Metric,
  type Milestone,
  type RowSet,
} from '@rangeline/core';
import { buildEntries } from './buildEntries';
import { createRowId } from './ids';
import type { DashboardSpec, EndTime, MetricSpec } from './specs';

function buildDashboard(
  { seed, fields }: DashboardSpec,
  sortIndex: number,
  now: Date,
): Dashboard {
  return {
    id: createRowId('dashboard', seed),
    sortIndex,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    deletedAt: null,
    ...fields,
  };
}

function buildMetric(
  { seed, fields }: MetricSpec,
  sortIndex: number,
  dashboard: Dashboard,
): Metric {
  return {
    id: createRowId('metric', seed),
    dashboardId: dashboard.id,
    decimals: 0,
    aggregation: 'last',
    rangeMin: null,
    rangeMax: null,
    higherIsBetter: false,
    source: 'manual',
    sourceRef: null,
    importStartDate: null,
    sortIndex,
    widgetPinned: false,
    updatedAt: dashboard.updatedAt,
    deletedAt: null,
    ...fields,
  };
}

function buildMilestones(
  { seed, milestones = [] }: MetricSpec,
  metric: Metric,
  { now, timeZone }: EndTime,
): Milestone[] {
  const currentDate = getZonedDate(now, timeZone);
  return milestones.map(({ startDay, targetDay, ...values }, index) => ({
    id: createRowId('milestone', seed, index),
    metricId: metric.id,
    startDate: shiftDate(currentDate, startDay),
    targetDate: shiftDate(currentDate, targetDay),
    updatedAt: metric.updatedAt,
    deletedAt: null,
    ...values,
  }));
}

export function buildRows(specs: DashboardSpec[], endTime: EndTime): RowSet {
  const rows = createEmptyRowSet();
  for (const dashboardSpec of specs) {
    const dashboard = buildDashboard(
      dashboardSpec,
      getNextSortIndex(rows.dashboards),
      endTime.now,
    );
    rows.dashboards.push(dashboard);
    for (const metricSpec of dashboardSpec.metrics) {
      const metric = buildMetric(
        metricSpec,
        getNextSortIndex(rows.metrics),
        dashboard,
      );
      rows.metrics.push(metric);
      rows.milestones.push(...buildMilestones(metricSpec, metric, endTime));
      rows.entries.push(...buildEntries(metricSpec, metric, endTime));
    }
  }
  return rows;
}
