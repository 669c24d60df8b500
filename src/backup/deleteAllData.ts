import type { ApiError } from '../api/ApiError';
import { sendHttpRequest } from '../api/sendHttpRequest';
import type { Services } from '../services/createServices';

/** `accountData` includes `device`, and `account` includes both. */
export type DeletionScope = 'device' | 'accountData' | 'account';

// The server deletes every row and revokes each connection before it answers.
const DELETION_TIMEOUT_MS = 90_000;

// Not through `api`: the deletion ends the session, and if another request
// learns of that first, `api` would discard the confirmation.
async function deleteOnServer(
  { platform, session }: Services,
  url: string,
): Promise<void> {
  const request = { method: 'DELETE', url, timeout: DELETION_TIMEOUT_MS };
  const token = await session.getToken();
  await sendHttpRequest(platform, request, token ?? undefined).catch(
    async (error: ApiError) => {
      if (error.status === 401) {
        await session.expireSession();
      }
      throw error;
    },
  );
}

/**
 * Erases the device only after the server has confirmed its part. `App` then starts new
 * services, which remove the token, notifications, widget data and temporary files.
 * Every launch does that, so a kill in between leaves nothing behind either.
 */
export async function deleteAllData(
  services: Services,
  scope: DeletionScope,
): Promise<void> {
  const resumeImports = services.healthImport.pauseImports();
  const resumeSync = await services.sync.pauseSync();
  try {
    if (scope !== 'device') {
      const url = scope === 'account' ? '/account' : '/account/data';
      await deleteOnServer(services, url);
    }
    services.erasableStorage.eraseAll();
  } catch (error) {
    resumeSync();
    resumeImports();
    throw error;
  }
}
