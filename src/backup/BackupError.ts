type ExportErrorCode = 'writeFailed' | 'exportTooLarge';
type FileErrorCode =
  | 'tooLarge'
  | 'unreadable'
  | 'empty'
  | 'notBackup'
  | 'truncated'
  | 'malformed'
  | 'newerVersion'
  | 'invalidField';
type RestoreErrorCode = 'offline' | 'syncFailed' | 'storageFailed';

export type BackupErrorCode =
  ExportErrorCode | FileErrorCode | RestoreErrorCode | 'unknown';

/** A failed export or restore. The app translates `code`. */
export class BackupError extends Error {
  readonly code: BackupErrorCode;
  /** For `invalidField`, such as `entries.12.value`. */
  readonly fieldPath: string;

  constructor(code: BackupErrorCode, fieldPath: PropertyKey[] = []) {
    super(`Export or restore failed with code ${code}`);
    this.name = 'BackupError';
    this.code = code;
    this.fieldPath = fieldPath.join('.');
  }
}

export function convertToBackupError(
  error: unknown,
  defaultCode: BackupErrorCode,
): BackupError {
  return error instanceof BackupError
    ? error
    : Object.assign(new BackupError(defaultCode), { cause: error });
}
