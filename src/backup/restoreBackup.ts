import { isSyncAllowed } from '../account/accountState';
import type { Services } from '../services/createServices';
import { BackupError, convertToBackupError } from './BackupError';
import type { Backup } from './backupFormat';
import { mergeBackup, type MergeCounts } from './mergeBackup';
import type { ReportProgress } from './progress';

/** A tombstone that is only on the server would delete its row again after the restore. */
async function pullServerRows(
  { sync }: Services,
  reportProgress: ReportProgress,
): Promise<void> {
  await reportProgress({ step: 'syncing' });
  const outcome = await sync.syncNow();
  if (outcome === 'offline') {
    throw new BackupError('offline');
  }
  if (outcome !== 'synced') {
    throw new BackupError('syncFailed');
  }
}

/** Merges `backup` into the device's data and deletes nothing. Rejects with a `BackupError`. */
export async function restoreBackup(
  services: Services,
  backup: Backup,
  reportProgress: ReportProgress,
): Promise<MergeCounts> {
  if (isSyncAllowed(services.session.store.getState())) {
    await pullServerRows(services, reportProgress);
  }
  // The upload waits, so that it does not slow down the merge.
  const resumeSync = await services.sync.pauseSync();
  const counts = await mergeBackup(services, backup, reportProgress)
    .catch(error => {
      throw convertToBackupError(error, 'storageFailed');
    })
    .finally(resumeSync);
  if (backup.reminders.some(reminder => reminder.enabled)) {
    // A new phone has never been asked, so its reminders would stay silent.
    services.reminderScheduler.requestPermission();
  }
  return counts;
}
