import type { ApiClient } from '../api/ApiClient';
import type { Platform } from '../platform/Platform';
import type { Session } from './createSession';

interface TimeZoneDependencies {
  platform: Platform;
  session: Session;
  api: ApiClient;
}

/**
 * The server dates the entries of services and assistants in the account's time zone. It is
 * not sent with the sign-in code, so that a zone unknown to the server cannot block a sign-in.
 */
export async function reportTimeZone({
  platform,
  session,
  api,
}: TimeZoneDependencies): Promise<void> {
  const { timeZone } = platform.locale.getSettings();
  const { account, reportedTimeZone } = session.store.getState();
  if (!account || timeZone === reportedTimeZone) {
    return;
  }
  try {
    await api.sendRequest({
      method: 'PUT',
      url: '/account/time-zone',
      data: { timeZone },
    });
    session.updateState({ reportedTimeZone: timeZone });
  } catch {
    // The calendar changes every minute, which retries the request.
  }
}
