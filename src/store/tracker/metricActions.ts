import {
  createTombstone,
  getNextSortIndex,
  metricSchema,
  planReorder,
  type Metric,
  type SyncedRow,
} from '@rangeline/core';
import type { ActionContext } from './actionContext';
import { createSyncedRow, reviseRow } from './rowVersions';
import { selectDashboardMetrics } from './trackerState';

export type MetricInput = Omit<Metric, keyof SyncedRow | 'sortIndex'>;

export const METRIC_DEFAULTS: Omit<MetricInput, 'dashboardId' | 'name'> = {
  unit: '',
  decimals: 1,
  aggregation: 'last',
  rangeMin: null,
  rangeMax: null,
  higherIsBetter: true,
  source: 'manual',
  sourceRef: null,
  importStartDate: null,
  widgetPinned: false,
};

export interface MetricActions {
  /** Adds the metric at the end of its dashboard. */
  createMetric(input: MetricInput): Metric;
  /** A new `dashboardId` moves the metric to the end of that dashboard. */
  updateMetric(metricId: string, changes: Partial<MetricInput>): void;
  reorderMetric(metricId: string, targetIndex: number): void;
  deleteMetric(metricId: string): void;
}

export function createMetricActions({
  store,
  repositories: { metrics },
  writer,
  clock,
}: ActionContext): MetricActions {
  function listMetrics(dashboardId: string): Metric[] {
    return selectDashboardMetrics(store.getState(), dashboardId).map(
      ({ metric }) => metric,
    );
  }

  return {
    createMetric(input) {
      const metric = metricSchema.parse({
        ...input,
        ...createSyncedRow(clock),
        sortIndex: getNextSortIndex(listMetrics(input.dashboardId)),
      });
      writer.saveRows({ metrics: [metric] });
      return metric;
    },

    updateMetric(metricId, changes) {
      const storedMetric = metrics.getRow(metricId);
      const metric = reviseRow(storedMetric, changes, clock);
      if (metric.dashboardId !== storedMetric.dashboardId) {
        metric.sortIndex = getNextSortIndex(listMetrics(metric.dashboardId));
      }
      writer.saveRows({ metrics: [metricSchema.parse(metric)] });
    },

    reorderMetric(metricId, targetIndex) {
      const siblings = listMetrics(metrics.getRow(metricId).dashboardId);
      const changes = planReorder(siblings, metricId, targetIndex);
      writer.saveRows({
        metrics: changes.map(change =>
          reviseRow(metrics.getRow(change.id), change, clock),
        ),
      });
    },

    deleteMetric(metricId) {
      writer.saveRows({
        metrics: [
          createTombstone(metrics.getRow(metricId), clock.getCurrentTime()),
        ],
      });
    },
  };
}
