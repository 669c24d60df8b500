import axios, { type AxiosInstance } from 'axios';
import { randomUUID } from 'node:crypto';
import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { createFakeServer } from '../../dev/fakes/server/createFakeServer';
import { SIGN_IN_CODE } from '../../dev/fakes/server/routes';
import { NOW } from '../builders';
import { launchDevice } from '../fixtures/createSyncFixture';
import { createTestPlatform } from '../createTestPlatform';
import { startTestServer } from '../server/testServer';

interface Backend {
  httpClient: AxiosInstance;
  readCode(email: string): string;
  stop(): Promise<void>;
}

export const BACKENDS: { name: string; startBackend(): Promise<Backend> }[] = [
  {
    name: 'the in-memory server',
    startBackend: async () => ({
      httpClient: createFakeServer(createFakeClock(NOW)).httpClient,
      readCode: () => SIGN_IN_CODE,
      stop: async () => {},
    }),
  },
  {
    name: 'the real server',
    async startBackend() {
      const { url, mailServer, stop } = await startTestServer();
      return {
        httpClient: axios.create({ baseURL: url, proxy: false }),
        readCode: email =>
          mailServer.listMail(email)[0].subject.replace(/\D/g, ''),
        stop,
      };
    },
  },
];

function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** Runs a backend for the enclosing suite. Tests reach it through the app's own client. */
export function setUpBackend(startBackend: () => Promise<Backend>) {
  let backend: Backend;
  beforeAll(async () => {
    backend = await startBackend();
    return backend.stop;
  });

  function createDevice() {
    return launchDevice({
      ...createTestPlatform(),
      httpClient: backend.httpClient,
    });
  }

  async function requestCode(email = createEmail()) {
    const device = createDevice();
    await device.signIn.requestCode(email);
    return { ...device, email, code: backend.readCode(email) };
  }

  async function signInDevice(email?: string) {
    const device = await requestCode(email);
    await device.signIn.completeSignIn(
      await device.signIn.verifyCode(device.email, device.code),
    );
    return device;
  }

  async function signInSubscriber() {
    const device = await signInDevice();
    await device.subscription.purchaseSubscription();
    return device;
  }

  return { createDevice, requestCode, signInDevice, signInSubscriber };
}
