import { createTemporaryDatabase } from '../../dev/server/databases';
import {
  startDevBackend,
  type DevBackendOptions,
} from '../../dev/server/startDevBackend';
import {
  createSubscriberLogin,
  createTestLogin,
  setSubscriptionActive,
  type TestLogin,
  type TestLoginOptions,
} from '../../dev/server/testLogins';
import { createHttpClient, type HttpClient } from './httpClient';
import { createTestClock } from './testClock';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = TestLogin & HttpClient;

type TestServerOptions = Omit<
  DevBackendOptions,
  'databaseUrl' | 'port' | 'clock' | 'logStream'
>;

/** Starts the real backend on a database of its own, with a clock that the test controls. */
export async function startTestServer(options: TestServerOptions = {}) {
  const temporaryDatabase = await createTemporaryDatabase();
  const clock = createTestClock();
  const logLines: string[] = [];
  const backend = await startDevBackend({
    runsWorkers: false,
    ...options,
    databaseUrl: temporaryDatabase.url,
    port: 0,
    clock,
    env: { LOG_LEVEL: 'debug', ...options.env },
    logStream: { write: line => logLines.push(line) },
  }).catch(async error => {
    await temporaryDatabase.drop();
    throw error;
  });

  const createClient = (token?: string) => createHttpClient(backend.url, token);
  const createUser = (login: TestLogin): TestUser => ({
    ...login,
    ...createClient(login.token),
  });

  return {
    ...backend,
    clock,
    databaseUrl: temporaryDatabase.url,
    database: backend.dependencies.database,
    /** Sends no token. */
    client: createClient(),
    createClient,
    createAccount: async (loginOptions?: TestLoginOptions) =>
      createUser(await createTestLogin(backend, loginOptions)),
    createSubscriber: async (loginOptions?: TestLoginOptions) =>
      createUser(await createSubscriberLogin(backend, loginOptions)),
    setSubscriptionActive: ({ email }: TestLogin, isActive: boolean) =>
      setSubscriptionActive(backend, email, isActive),
    readLog: () => logLines.join(''),
    stop: async () => {
      await backend.stop();
      await temporaryDatabase.drop();
    },
  };
}
