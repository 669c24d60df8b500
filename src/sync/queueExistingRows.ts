import { isLive, type Metric } from '@rangeline/core';
import { selectTrackedMetric } from '../store/tracker';
import { yieldToUi, type CycleContext } from './cycleContext';

const ENTRIES_BETWEEN_YIELDS = 2000;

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

function queueMilestones(
  { repositories, syncQueue }: CycleContext,
  metric: Metric,
): void {
  const milestones = repositories.milestones.listRows();
  syncQueue.enqueueRows({
    metrics: [metric],
    milestones: milestones.filter(({ metricId }) => metricId === metric.id),
  });
}

/**
 * Queues the rows from before the sign-in, except the children of tombstones. A deleted
 * metric stays in `unqueuedMetricIds`, so its history follows if it is ever restored.
 */
export async function queueExistingRows(context: CycleContext): Promise<void> {
  const { repositories, syncQueue, tracker, checkpoints, signal } = context;
  const metricIds = new Set(
    checkpoints.getCheckpoint().unqueuedMetricIds ??
      queueDashboardsAndMetrics(context),
  );
  let entryCountSinceYield = 0;

  for (const metricId of metricIds) {
    const trackedMetric = selectTrackedMetric(
      tracker.store.getState(),
      metricId,
    );
    if (!trackedMetric) {
      continue;
    }
    queueMilestones(context, trackedMetric.metric);
    for (const month of repositories.entries.listMonths(metricId)) {
      const entries = [...repositories.entries.readMonth(metricId, month)];
      syncQueue.enqueueRows({ entries });
      entryCountSinceYield += entries.length;
      if (entryCountSinceYield >= ENTRIES_BETWEEN_YIELDS) {
        entryCountSinceYield = 0;
        await yieldToUi(signal);
      }
    }
    metricIds.delete(metricId);
    checkpoints.updateCheckpoint({ unqueuedMetricIds: [...metricIds] });
  }
}
