import { isLive, type Entry, type Metric } from '@rangeline/core';
import { selectTrackedMetric } from '../store/tracker';
import { yieldToUi, type CycleContext } from './cycleContext';

const ENTRIES_BETWEEN_YIELDS = 5000;

function queueDashboardsAndMetrics({
  repositories,
  syncQueue,
  checkpoints,
}: CycleContext): string[] {
  const dashboards = repositories.dashboards.listRows();
  const liveDashboardIds = new Set(
    dashboards.filter(isLive).map(({ id }) => id),
  );
  const metrics = repositories.metrics.listRows();
  syncQueue.enqueueRows({
    dashboards,
    metrics: metrics.filter(metric => liveDashboardIds.has(metric.dashboardId)),
  });
  const unqueuedMetricIds = metrics.map(metric => metric.id);
  checkpoints.updateCheckpoint({ unqueuedMetricIds });
  return unqueuedMetricIds;
}

async function queueHistory(
  { repositories, syncQueue, signal }: CycleContext,
  metric: Metric,
): Promise<void> {
  const entries: Entry[] = [];
  for (const month of repositories.entries.listMonths(metric.id)) {
    entries.push(...repositories.entries.readMonth(metric.id, month));
    if (entries.length >= ENTRIES_BETWEEN_YIELDS) {
      syncQueue.enqueueRows({ entries: entries.splice(0) });
      await yieldToUi(signal);
    }
  }
  const milestones = repositories.milestones
    .listRows()
    .filter(({ metricId }) => metricId === metric.id);
  syncQueue.enqueueRows({ metrics: [metric], milestones, entries });
  await yieldToUi(signal);
}

/**
 * Queues the rows from before the sign-in, except the children of tombstones. A deleted
 * metric stays in `unqueuedMetricIds`, so its history follows if it is ever restored.
 */
export async function queueExistingRows(context: CycleContext): Promise<void> {
  const { tracker, checkpoints } = context;
  const metricIds = new Set(
    checkpoints.getCheckpoint().unqueuedMetricIds ??
      queueDashboardsAndMetrics(context),
  );
  for (const metricId of metricIds) {
    const trackedMetric = selectTrackedMetric(
      tracker.store.getState(),
      metricId,
    );
    if (trackedMetric) {
      await queueHistory(context, trackedMetric.metric);
      metricIds.delete(metricId);
      checkpoints.updateCheckpoint({ unqueuedMetricIds: [...metricIds] });
    }
  }
}
