import { z } from 'zod';
import type { PickedFile } from '../platform/files/Files';
import {
  BackupError,
  convertToBackupError,
  type BackupErrorCode,
} from './BackupError';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  MAX_BACKUP_BYTE_COUNT,
} from './backupFormat';

/** The end of the last list and of the object, with no field after it. */
const BACKUP_ENDING = /\][\s,]*\}[^"]*$/;

const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().positive(),
});

function classifySyntaxError(text: string): BackupErrorCode {
  if (text === '') {
    return 'empty';
  }
  if (!text.includes(`"${BACKUP_FORMAT}"`)) {
    return 'notBackup';
  }
  return BACKUP_ENDING.test(text) ? 'malformed' : 'truncated';
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupError(classifySyntaxError(text));
  }
}

/** Returns the content of a backup in a supported version, without validating its rows. */
export async function readBackupJson(file: PickedFile): Promise<unknown> {
  if (file.byteCount > MAX_BACKUP_BYTE_COUNT) {
    throw new BackupError('tooLarge');
  }
  const text = await file.readText().catch(error => {
    throw convertToBackupError(error, 'unreadable');
  });
  // `trim` also removes a byte-order mark.
  const json = parseJson(text.trim());
  const { data: header, error: headerError } = headerSchema.safeParse(json);
  if (headerError) {
    const [{ path }] = headerError.issues;
    throw new BackupError(
      path[0] === 'version' ? 'invalidField' : 'notBackup',
      path,
    );
  }
  if (header.version > BACKUP_VERSION) {
    throw new BackupError('newerVersion');
  }
  return json;
}
