import type { ApiClient } from '../api/ApiClient';
import { createApiClient } from '../api/createApiClient';
import type { Unsubscribe } from '../platform/Unsubscribe';
import type { DeviceServices } from '../services/createDeviceServices';
import { createSyncEngine, type SyncEngine } from '../sync/createSyncEngine';
import { createSession, type Session } from './createSession';
import { createSignIn, type SignIn } from './createSignIn';
import {
  createSubscriptionService,
  type SubscriptionService,
} from './createSubscriptionService';
import { reportTimeZone } from './reportTimeZone';

/** The link between the device and its account on the server. */
export interface AccountServices {
  session: Session;
  api: ApiClient;
  subscription: SubscriptionService;
  sync: SyncEngine;
  signIn: SignIn;
}

export function createAccountServices(device: DeviceServices): AccountServices {
  const { platform, recordStorage } = device;
  const session = createSession(recordStorage, platform.keystore);
  const api = createApiClient(platform, session);
  const subscription = createSubscriptionService(platform, session, api);
  const sync = createSyncEngine(device, session, api);
  const signIn = createSignIn({ platform, session, api, subscription, sync });
  return { session, api, subscription, sync, signIn };
}

export function startAccountServices(
  services: DeviceServices & AccountServices,
): Unsubscribe {
  services.session.reconcileKeystore();
  reportTimeZone(services);
  const stopFunctions = [
    services.subscription.start(),
    services.sync.start(),
    services.calendar.store.subscribe(() => reportTimeZone(services)),
  ];
  return () => stopFunctions.forEach(stopService => stopService());
}
