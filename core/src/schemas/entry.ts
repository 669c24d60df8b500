import { z } from 'zod';
import {
  flagSchema,
  idSchema,
  makeOptional,
  syncedRowSchema,
  textSchema,
  timestampSchema,
  valueSchema,
} from './fields';

export const MAX_NOTE_LENGTH = 500;
export const MAX_UTC_OFFSET_MINUTES = 18 * 60;

export const externalIdSchema = textSchema.min(1).max(200);

// Compiled, because a restore or a first sync validates a whole history.
export const entrySchema = z.compile(
  syncedRowSchema.extend({
    metricId: idSchema,
    value: valueSchema,
    recordedAt: timestampSchema,
    /** The offset in force at `recordedAt` where the value was recorded; east is positive. */
    utcOffsetMinutes: z
      .int()
      .min(-MAX_UTC_OFFSET_MINUTES)
      .max(MAX_UTC_OFFSET_MINUTES),
    note: makeOptional(textSchema.max(MAX_NOTE_LENGTH)),
    origin: z.enum(['manual', 'health', 'external', 'assistant']),
    externalId: makeOptional(externalIdSchema),
    /** True once the user has edited or deleted an imported entry. */
    isUserEdited: flagSchema,
  }),
);

export type Entry = z.infer<typeof entrySchema>;
