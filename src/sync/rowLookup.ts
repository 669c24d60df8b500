import {
  createEmptyRowSet,
  groupByKey,
  type RowSet,
  type SyncedRow,
} from '@rangeline/core';
import type { RecordRepository } from '../storage/recordRepository';
import type { Repositories } from '../storage/repositories';
import type { RowKeys } from './rowKeySet';

function listIds(rows: SyncedRow[] = []): string[] {
  return rows.map(row => row.id);
}

export function getRowKeys(rows: Partial<RowSet>): RowKeys[] {
  const entriesByMetricId = groupByKey(
    rows.entries ?? [],
    entry => entry.metricId,
  );
  const entryKeys = [...entriesByMetricId].map(
    ([metricId, entries]): RowKeys => ({
      table: 'entries',
      metricId,
      ids: listIds(entries),
    }),
  );
  return [
    { table: 'dashboards', ids: listIds(rows.dashboards) },
    { table: 'metrics', ids: listIds(rows.metrics) },
    { table: 'milestones', ids: listIds(rows.milestones) },
    ...entryKeys,
  ];
}

function findRecords<Row>(
  repository: RecordRepository<Row>,
  ids: string[],
): Row[] {
  return ids.flatMap(id => repository.findRow(id) ?? []);
}

/** Returns the stored rows of `keys`, tombstones included, and skips keys without a row. */
export function findRows(repositories: Repositories, keys: RowKeys[]): RowSet {
  const rows = createEmptyRowSet();
  for (const { table, metricId, ids } of keys) {
    if (metricId) {
      rows.entries.push(
        ...repositories.entries.findEntries(metricId, ids).values(),
      );
    } else if (table === 'dashboards') {
      rows.dashboards.push(...findRecords(repositories.dashboards, ids));
    } else if (table === 'metrics') {
      rows.metrics.push(...findRecords(repositories.metrics, ids));
    } else {
      rows.milestones.push(...findRecords(repositories.milestones, ids));
    }
  }
  return rows;
}
