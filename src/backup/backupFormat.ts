import { reminderSchema, rowSetSchema, timestampSchema } from '@rangeline/core';
import { z } from 'zod';

export const BACKUP_FORMAT = 'rangeline-backup';
/** Raise it when an older app would lose or misread a part of the file. */
export const BACKUP_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 150;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1_000_000;

/** A backup file is one JSON object with `format`, `version` and these fields. */
export const backupSchema = rowSetSchema.extend({
  exportedAt: timestampSchema,
  reminders: z.array(reminderSchema),
});

export type Backup = z.infer<typeof backupSchema>;
