import {
  getEntryDate,
  isLive,
  type RowSet,
  type SyncedRow,
} from '@rangeline/core';
import type { Formatter } from '../../format/createFormatter';
import type { Repositories } from '../../storage/repositories';

interface RejectedRowDescription {
  id: string;
  title: string;
  subtitle: string;
  /** Null for a deleted row. */
  editorRoute: { name: string; params: Record<string, string> } | null;
}

export function describeRejectedRows(
  rows: RowSet,
  metrics: Repositories['metrics'],
  { t, formatDay, formatExactNumber }: Formatter,
): RejectedRowDescription[] {
  function describeRow(
    row: SyncedRow,
    description: Omit<RejectedRowDescription, 'id'>,
  ): RejectedRowDescription {
    if (isLive(row)) {
      return { ...description, id: row.id };
    }
    const subtitle = t('sync.rejected.deleted', {
      description: description.subtitle,
    });
    return { ...description, id: row.id, subtitle, editorRoute: null };
  }

  function getMetricName(metricId: string): string {
    return metrics.findRow(metricId)?.name ?? t('sync.rejected.metric');
  }

  return [
    ...rows.dashboards.map(dashboard =>
      describeRow(dashboard, {
        title: dashboard.name,
        subtitle: t('sync.rejected.dashboard'),
        editorRoute: {
          name: 'DashboardEditor',
          params: { dashboardId: dashboard.id },
        },
      }),
    ),
    ...rows.metrics.map(metric =>
      describeRow(metric, {
        title: metric.name,
        subtitle: t('sync.rejected.metric'),
        editorRoute: { name: 'MetricEditor', params: { metricId: metric.id } },
      }),
    ),
    ...rows.milestones.map(({ metricId, ...milestone }) =>
      describeRow(milestone, {
        title: getMetricName(metricId),
        subtitle: t('sync.rejected.milestone', {
          value: formatExactNumber(milestone.targetValue),
        }),
        editorRoute: {
          name: 'MilestoneEditor',
          params: { metricId, milestoneId: milestone.id },
        },
      }),
    ),
    ...rows.entries.map(({ metricId, ...entry }) =>
      describeRow(entry, {
        title: getMetricName(metricId),
        subtitle: t('sync.rejected.entry', {
          value: formatExactNumber(entry.value),
          day: formatDay(getEntryDate(entry)),
        }),
        editorRoute: {
          name: 'EntryEditor',
          params: { metricId, entryId: entry.id },
        },
      }),
    ),
  ];
}
