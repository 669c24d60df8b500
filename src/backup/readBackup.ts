import { entrySchema, type Entry } from '@rangeline/core';
import { z } from 'zod';
import type { PickedFile } from '../platform/files/Files';
import { BackupError } from './BackupError';
import { backupSchema, type Backup } from './backupFormat';
import { drainInBatches, type ReportProgress } from './progress';
import { readBackupJson } from './readBackupJson';
import { validateIntegrity } from './validateIntegrity';

// Entries are validated in batches, since all at once would block the UI for seconds.
const backupWithRawEntriesSchema = backupSchema.extend({
  entries: z.custom<unknown[]>(Array.isArray),
});

function parseField<Value>(
  schema: z.ZodType<Value>,
  json: unknown,
  path: PropertyKey[],
): Value {
  const result = schema.safeParse(json);
  if (!result.success) {
    throw new BackupError('invalidField', [
      ...path,
      ...result.error.issues[0].path,
    ]);
  }
  return result.data;
}

async function parseEntries(
  rawEntries: unknown[],
  reportProgress: ReportProgress,
): Promise<Entry[]> {
  const entryCount = rawEntries.length;
  const entries: Entry[] = [];
  for (const batch of drainInBatches(rawEntries)) {
    for (const json of batch) {
      entries.push(parseField(entrySchema, json, ['entries', entries.length]));
    }
    await reportProgress({
      step: 'validating',
      fraction: entries.length / entryCount,
    });
  }
  return entries;
}

/** Validates the whole file and writes nothing. Rejects with a `BackupError` that names the cause. */
export async function readBackup(
  file: PickedFile,
  reportProgress: ReportProgress,
): Promise<Backup> {
  await reportProgress({ step: 'reading' });
  const fields = parseField(
    backupWithRawEntriesSchema,
    await readBackupJson(file),
    [],
  );
  const entries = await parseEntries(fields.entries, reportProgress);
  const backup = { ...fields, entries };
  validateIntegrity(backup);
  return backup;
}
