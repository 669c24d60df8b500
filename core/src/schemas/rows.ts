import { z } from 'zod';
import { dashboardSchema } from './dashboard';
import { entrySchema } from './entry';
import type { SyncedRow } from './fields';
import { metricSchema } from './metric';
import { milestoneSchema } from './milestone';

/** Rows of the four synced tables. */
export const rowSetSchema = z.object({
  dashboards: z.array(dashboardSchema),
  metrics: z.array(metricSchema),
  milestones: z.array(milestoneSchema),
  entries: z.array(entrySchema),
});

export type RowSet = z.infer<typeof rowSetSchema>;
export type TableName = keyof RowSet;
export type TableRow<Table extends TableName> = RowSet[Table][number];

/** Parents come before their children. */
export const TABLE_NAMES = [
  'dashboards',
  'metrics',
  'milestones',
  'entries',
] as const satisfies TableName[];

export function createEmptyRowSet(): RowSet {
  return { dashboards: [], metrics: [], milestones: [], entries: [] };
}

export function countRows(rows: Partial<Record<TableName, unknown[]>>): number {
  return TABLE_NAMES.reduce(
    (rowCount, table) => rowCount + (rows[table]?.length ?? 0),
    0,
  );
}

export function isLive(row: Pick<SyncedRow, 'deletedAt'>): boolean {
  return row.deletedAt === null;
}
