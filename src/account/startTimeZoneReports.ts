import type { Unsubscribe } from '../platform/Unsubscribe';
import type { DeviceServices } from '../services/createDeviceServices';
import type { AccountServices } from './createAccountServices';

/** The server dates the entries of services and assistants in the account's time zone. */
export function startTimeZoneReports({
  calendar,
  session,
  api,
}: DeviceServices & AccountServices): Unsubscribe {
  async function reportTimeZone(): Promise<void> {
    const { timeZone } = calendar.store.getState().localeSettings;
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

  reportTimeZone();
  return calendar.store.subscribe(reportTimeZone);
}
