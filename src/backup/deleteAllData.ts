import type { Services } from '../services/createServices';

/** `accountData` includes `device`, and `account` includes both. */
export type DeletionScope = 'device' | 'accountData' | 'account';

// The server deletes every row and revokes each connection before it answers.
const DELETION_TIMEOUT_MS = 90_000;

/**
 * Erases the device only after the server has confirmed its part. `App` then starts new
 * services, which remove the token, notifications, widget data and temporary files.
 * Every launch does that, so a kill in between leaves nothing behind either.
 */
export async function deleteAllData(
  { api, sync, healthImport, erasableStorage }: Services,
  scope: DeletionScope,
): Promise<void> {
  const resumeImports = healthImport.pauseImports();
  const resumeSync = await sync.pauseSync();
  try {
    if (scope !== 'device') {
      await api.sendRequest({
        method: 'DELETE',
        url: scope === 'account' ? '/account' : '/account/data',
        timeout: DELETION_TIMEOUT_MS,
      });
    }
    erasableStorage.eraseAll();
  } catch (error) {
    resumeSync();
    resumeImports();
    throw error;
  }
}
