import {
  createFakeServer,
  type FakeServer,
} from '../dev/fakes/server/createFakeServer';
import { SIGN_IN_CODE } from '../dev/fakes/server/routes';
import { createAccountServices } from '../src/account/createAccountServices';
import type { SignIn } from '../src/account/createSignIn';
import { createDeviceServices } from '../src/services/createDeviceServices';
import {
  createTestPlatform,
  type TestPlatformOptions,
} from './createTestPlatform';

const EMAIL = 'name@example.com';

export interface ServerPlatformOptions extends TestPlatformOptions {
  /** Pass another device's server to share it. */
  server?: FakeServer;
  email?: string;
}

/** A signed-out device that reaches the in-memory server. */
export function createServerPlatform(options: ServerPlatformOptions = {}) {
  const platform = createTestPlatform(options);
  const server = options.server ?? createFakeServer(platform.clock);
  platform.httpClient = server.httpClient;
  return {
    platform,
    server,
    account: server.getAccount(options.email ?? EMAIL),
  };
}

/** A device on which a subscriber has signed in and synced once. */
export async function createSubscriberPlatform(
  options?: ServerPlatformOptions,
) {
  const { platform, server, account } = createServerPlatform(options);
  account.setSubscriptionActive(true);

  const { signIn, sync } = createAccountServices(
    createDeviceServices(platform),
  );
  await signInWithCode(signIn, account.email);
  await sync.syncNow();
  server.requests.length = 0;
  return { platform, server, account };
}

export async function signInWithCode(signIn: SignIn, email = EMAIL) {
  await signIn.requestCode(email);
  await signIn.completeSignIn(await signIn.verifyCode(email, SIGN_IN_CODE));
}
