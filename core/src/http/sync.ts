import { z } from 'zod';
import { winsConflict } from '../rules/conflict';
import { dashboardSchema } from '../schemas/dashboard';
import { entrySchema } from '../schemas/entry';
import type { SyncedRow } from '../schemas/fields';
import { metricSchema } from '../schemas/metric';
import { milestoneSchema } from '../schemas/milestone';
import { countRows, rowSetSchema, type RowSet } from '../schemas/rows';
import { formatValidationError } from '../schemas/validationMessage';

export const MAX_PUSH_ROW_COUNT = 1000;
export const PULL_PAGE_SIZE = 1000;

/** HTTP status by error code. */
export const SYNC_ERROR_STATUSES = {
  /** This account never issued the cursor. A pull without `since` recovers. */
  invalid_cursor: 400,
  body_too_large: 413,
} as const;

const pushedRowsSchema = z
  .array(z.unknown())
  .nullish()
  .describe('Rows as in GET /sync/pull. An invalid row is rejected alone.')
  .transform(rows => rows ?? []);

/** `POST /sync/push`. Strict, because ignoring an unknown list would lose its rows. */
export const pushRequestSchema = z
  .strictObject({
    dashboards: pushedRowsSchema,
    metrics: pushedRowsSchema,
    milestones: pushedRowsSchema,
    entries: pushedRowsSchema,
  })
  .refine(
    rows => countRows(rows) <= MAX_PUSH_ROW_COUNT,
    `A push must not exceed ${MAX_PUSH_ROW_COUNT} rows`,
  );

const rejectedRowSchema = z.object({
  /** As it was sent, or null if the row had no string id. */
  id: z.string().nullable(),
  code: z.enum(['invalid_row', 'duplicate_id']),
  message: z.string(),
});

export const pushResponseSchema = z.object({
  rejectedRows: z.array(rejectedRowSchema),
  /** The stored versions of the pushed rows that lost or tied their conflict. */
  supersededRows: rowSetSchema,
});

/** `GET /sync/pull`. An absent or empty `since` means everything. */
export const pullQuerySchema = z.object({ since: z.string().optional() });

export const pullResponseSchema = rowSetSchema.extend({
  cursor: z.string(),
  hasMore: z.boolean(),
  /** An upper bound of the rows after this page, for a progress bar. */
  remainingCount: z.int(),
});

export type PushRequest = z.infer<typeof pushRequestSchema>;
export type RejectedRow = z.infer<typeof rejectedRowSchema>;
export type PushResponse = z.infer<typeof pushResponseSchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;

const rowWithIdSchema = z.object({ id: z.string() });

function validateTableRows<Row extends SyncedRow>(
  rowSchema: z.ZodType<Row>,
  pushedRows: unknown[],
): { rows: Row[]; rejectedRows: RejectedRow[] } {
  const rowsById = new Map<string, Row>();
  const rejectedRows: RejectedRow[] = [];
  for (const pushedRow of pushedRows) {
    const { data: row, error } = rowSchema.safeParse(pushedRow);
    if (error) {
      rejectedRows.push({
        id: rowWithIdSchema.safeParse(pushedRow).data?.id ?? null,
        code: 'invalid_row',
        message: formatValidationError(error),
      });
      continue;
    }
    const duplicateRow = rowsById.get(row.id);
    if (duplicateRow) {
      rejectedRows.push({
        id: row.id,
        code: 'duplicate_id',
        message: 'id: Repeated in this push; only its winning version is used',
      });
    }
    if (!duplicateRow || winsConflict(row, duplicateRow)) {
      rowsById.set(row.id, row);
    }
  }
  return { rows: [...rowsById.values()], rejectedRows };
}

/** Validates row by row, so that one invalid row never blocks a device's queue. */
export function validatePushedRows(request: PushRequest): {
  validRows: RowSet;
  rejectedRows: RejectedRow[];
} {
  const dashboards = validateTableRows(dashboardSchema, request.dashboards);
  const metrics = validateTableRows(metricSchema, request.metrics);
  const milestones = validateTableRows(milestoneSchema, request.milestones);
  const entries = validateTableRows(entrySchema, request.entries);
  return {
    validRows: {
      dashboards: dashboards.rows,
      metrics: metrics.rows,
      milestones: milestones.rows,
      entries: entries.rows,
    },
    rejectedRows: [dashboards, metrics, milestones, entries].flatMap(
      result => result.rejectedRows,
    ),
  };
}
