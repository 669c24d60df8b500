import { randomUUID } from 'node:crypto';
import type { DevBackend } from '../../dev/server/startDevBackend';
import {
  createSubscriberLogin,
  type TestLogin,
} from '../../dev/server/testLogins';
import type { Device } from './harness';

export function createEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export function readSignInCode(backend: DevBackend, email: string) {
  const [{ subject }] = backend.mailServer.listMail(email);
  return subject.replace(/\D/g, '');
}

export async function syncDevice(device: Device) {
  const handle = await device.getHandle();
  await handle.evaluate(({ services }) => services.sync.syncNow());
}

/** Signs in without the screens, and waits for the first sync, which uploads the device's rows. */
export async function signInSubscriber(
  device: Device,
  backend: DevBackend,
  email = createEmail(),
): Promise<TestLogin> {
  const login = await createSubscriberLogin(backend, { email });
  const handle = await device.getHandle();
  await handle.evaluate(
    ({ services }, credentials) => services.signIn.completeSignIn(credentials),
    { token: login.token, account: { userId: login.accountId, email } },
  );
  await syncDevice(device);
  return login;
}
