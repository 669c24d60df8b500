import { z } from 'zod';
import { syncedRowSchema, textSchema, timestampSchema } from './fields';

export const MAX_DASHBOARD_NAME_LENGTH = 40;

export const dashboardSchema = syncedRowSchema.extend({
  name: textSchema.min(1).max(MAX_DASHBOARD_NAME_LENGTH),
  // Not enums, so that a newer app can sync a color or symbol that this version lacks.
  color: textSchema.min(1).max(40),
  symbol: textSchema.min(1).max(40),
  sortIndex: z.int32(),
  createdAt: timestampSchema,
});

export type Dashboard = z.infer<typeof dashboardSchema>;
