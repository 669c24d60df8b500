import {
  createTombstone,
  dashboardSchema,
  getNextSortIndex,
  planReorder,
  type Dashboard,
} from '@rangeline/core';
import type { ActionContext } from './actionContext';
import { createSyncedRow, reviseRow } from './rowVersions';
import { selectDashboardMetrics } from './trackerState';

export type DashboardInput = Pick<Dashboard, 'name' | 'color' | 'symbol'>;

export interface DashboardActions {
  /** Adds the dashboard after the existing ones. */
  createDashboard(input: DashboardInput): Dashboard;
  updateDashboard(dashboardId: string, changes: Partial<DashboardInput>): void;
  reorderDashboard(dashboardId: string, targetIndex: number): void;
  /** Also deletes the dashboard's metrics. */
  deleteDashboard(dashboardId: string): void;
}

export function createDashboardActions({
  store,
  repositories: { dashboards },
  writer,
  clock,
}: ActionContext): DashboardActions {
  return {
    createDashboard(input) {
      const syncedRow = createSyncedRow(clock);
      const dashboard = dashboardSchema.parse({
        ...input,
        ...syncedRow,
        createdAt: syncedRow.updatedAt,
        sortIndex: getNextSortIndex(store.getState().dashboards),
      });
      writer.saveRows({ dashboards: [dashboard] });
      return dashboard;
    },

    updateDashboard(dashboardId, changes) {
      const dashboard = reviseRow(
        dashboards.getRow(dashboardId),
        changes,
        clock,
      );
      writer.saveRows({ dashboards: [dashboardSchema.parse(dashboard)] });
    },

    reorderDashboard(dashboardId, targetIndex) {
      const changes = planReorder(
        store.getState().dashboards,
        dashboardId,
        targetIndex,
      );
      writer.saveRows({
        dashboards: changes.map(change =>
          reviseRow(dashboards.getRow(change.id), change, clock),
        ),
      });
    },

    deleteDashboard(dashboardId) {
      const trackedMetrics = selectDashboardMetrics(
        store.getState(),
        dashboardId,
      );
      writer.saveRows({
        dashboards: [
          createTombstone(
            dashboards.getRow(dashboardId),
            clock.getCurrentTime(),
          ),
        ],
        metrics: trackedMetrics.map(({ metric }) =>
          createTombstone(metric, clock.getCurrentTime()),
        ),
      });
    },
  };
}
