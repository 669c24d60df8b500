import {
  createEmptyRowSet,
  groupByKey,
  type RowSet,
  type SyncedRow,
} from '@rangeline/core';
import type { Repositories } from '../storage/repositories';

const RECORD_TABLES = ['dashboards', 'metrics', 'milestones'] as const;

/** Rows that are stored together: a table's name or, for entries, their metric's id. */
export type Partition = string;

export interface RowKeys {
  partition: Partition;
  ids: string[];
}

function isRecordTable(
  partition: Partition,
): partition is (typeof RECORD_TABLES)[number] {
  return RECORD_TABLES.some(table => table === partition);
}

function listIds(rows: readonly SyncedRow[] = []): string[] {
  return rows.map(row => row.id);
}

export function sortParentsFirst(partitions: Partition[]): Partition[] {
  return [
    ...RECORD_TABLES.filter(table => partitions.includes(table)),
    ...partitions.filter(partition => !isRecordTable(partition)),
  ];
}

export function getRowKeys(rows: Partial<RowSet>): RowKeys[] {
  const entriesByMetricId = groupByKey(
    rows.entries ?? [],
    entry => entry.metricId,
  );
  return [
    ...RECORD_TABLES.map(table => ({
      partition: table,
      ids: listIds(rows[table]),
    })),
    ...[...entriesByMetricId].map(([metricId, entries]) => ({
      partition: metricId,
      ids: listIds(entries),
    })),
  ];
}

export function filterKeys(
  keys: RowKeys[],
  isIncluded: (id: string) => boolean,
): RowKeys[] {
  return keys.map(({ partition, ids }) => ({
    partition,
    ids: ids.filter(isIncluded),
  }));
}

export function collectIds(keys: RowKeys[]): Set<string> {
  return new Set(keys.flatMap(({ ids }) => ids));
}

export function listStoredIds(
  repositories: Repositories,
  partition: Partition,
): string[] {
  if (isRecordTable(partition)) {
    return listIds(repositories[partition].listRows());
  }
  const { entries } = repositories;
  return entries
    .listMonths(partition)
    .flatMap(month => listIds(entries.readMonth(partition, month)));
}

/** Returns the stored rows of `keys`, tombstones included, and skips keys without a row. */
export function findRows(repositories: Repositories, keys: RowKeys[]): RowSet {
  const rows = createEmptyRowSet();
  for (const { partition, ids } of keys) {
    if (isRecordTable(partition)) {
      const tableRows: SyncedRow[] = rows[partition];
      tableRows.push(
        ...ids.flatMap(id => repositories[partition].findRow(id) ?? []),
      );
    } else {
      rows.entries.push(
        ...repositories.entries.findEntries(partition, ids).values(),
      );
    }
  }
  return rows;
}
