import { test } from 'vitest';
import type { FakeProvider } from '../../../../../dev/providers/FakeProvider';
import {
  startTestServer,
  type TestServer,
} from '../../../../../test/server/testServer';
import { ConnectionClient } from './ConnectionClient';
import { EMPTY_SERVICES } from './testServices';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

interface ClientOptions {
  providerId?: string;
  timeZone?: string;
}

interface ConnectionFixtures {
  /** One for each test file. Each test starts at 2026-06-15T12:00Z. */
  server: TestServer;
  /** Demo Scale, without samples, grants or faults. Its access tokens last an hour. */
  provider: FakeProvider;
  /** Creates a subscriber without a connection. */
  createClient: (options?: ClientOptions) => Promise<ConnectionClient>;
  /** A subscriber who has just connected `provider`; the first run is due. */
  client: ConnectionClient;
}

export const it = test.extend<ConnectionFixtures>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer({
        fakeProviders: { services: EMPTY_SERVICES },
      });
      await provide(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
  provider: [
    async ({ server }, provide) => {
      const { providers } = server.fakeProviders;
      server.clock.setTime('2026-06-15T12:00:00.000Z');
      providers.forEach(provider => provider.resetState());
      await server.database.deleteFrom('connections').execute();
      await provide(providers[0]);
    },
    { auto: true },
  ],
  createClient: ({ server }, provide) =>
    provide(async ({ providerId = 'demo-scale', timeZone } = {}) => {
      const user = await server.createSubscriber({ timeZone });
      return new ConnectionClient(server, user, providerId);
    }),
  client: async ({ createClient, provider }, provide) => {
    const client = await createClient();
    await client.connectProvider();
    provider.clearRequests();
    await provide(client);
  },
});
