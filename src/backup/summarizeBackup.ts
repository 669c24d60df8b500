import {
  compareSortIndex,
  groupByKey,
  type Dashboard,
  type Timestamp,
} from '@rangeline/core';
import type { Backup } from './backupFormat';

interface DashboardSummary {
  dashboard: Dashboard;
  metricCount: number;
  entryCount: number;
}

export interface BackupSummary {
  exportedAt: Timestamp;
  counts: Record<'metrics' | 'entries' | 'milestones' | 'reminders', number>;
  /** In display order. */
  dashboards: DashboardSummary[];
}

export function summarizeBackup(backup: Backup): BackupSummary {
  const entriesByMetricId = groupByKey(backup.entries, entry => entry.metricId);

  function summarizeDashboard(dashboard: Dashboard): DashboardSummary {
    const metrics = backup.metrics.filter(
      metric => metric.dashboardId === dashboard.id,
    );
    const entryCount = metrics.reduce(
      (count, { id }) => count + (entriesByMetricId.get(id)?.length ?? 0),
      0,
    );
    return { dashboard, metricCount: metrics.length, entryCount };
  }

  return {
    exportedAt: backup.exportedAt,
    counts: {
      metrics: backup.metrics.length,
      entries: backup.entries.length,
      milestones: backup.milestones.length,
      reminders: backup.reminders.length,
    },
    dashboards: [...backup.dashboards]
      .sort(compareSortIndex)
      .map(summarizeDashboard),
  };
}
