import { HOUR_MS, it as connectionTest } from './support';
import type { ConnectionClient } from './support/ConnectionClient';
import { startOidcServer, submitOidcForms } from './support/oidcServer';

interface OidcFixtures {
  oidcServer: Awaited<ReturnType<typeof startOidcServer>>;
  /** A subscriber who has just connected `oidcServer`. */
  oidcClient: ConnectionClient;
}

const it = connectionTest.extend<OidcFixtures>({
  oidcServer: async ({ server }, provide) => {
    const oidcServer = await startOidcServer(
      `${server.url}/connections/oidc/callback`,
    );
    server.dependencies.connectionSettings.providers = [oidcServer.adapter];
    await provide(oidcServer);
    await oidcServer.close();
  },
  oidcClient: async ({ createClient, oidcServer }, provide) => {
    const client = await createClient({ providerId: oidcServer.adapter.id });
    const callbackUrl = await submitOidcForms(
      await client.startAuthorization(),
    );
    await client.completeAuthorization(callbackUrl);
    await provide(client);
  },
});

// oidc-provider prints a notice for each development default that it uses.
beforeAll(() => {
  vi.spyOn(console, 'info').mockImplementation(() => {});
  vi.spyOn(console, 'warn').mockImplementation(() => {});
});

it('connects with the authorization code flow and PKCE', async ({
  oidcClient,
}) => {
  expect(await oidcClient.getConnection()).toMatchObject({
    status: 'active',
    deniedStreamKeys: [],
  });
});

it('refreshes twice with rotating refresh tokens', async ({
  oidcClient,
  oidcServer,
  server,
}) => {
  server.clock.advanceBy(HOUR_MS);
  await oidcClient.runJob();
  server.clock.advanceBy(HOUR_MS);
  await oidcClient.runJob();

  expect(new Set(oidcServer.refreshTokens).size).toBe(3);
  expect(await oidcClient.getConnection()).toMatchObject({
    status: 'active',
    lastSyncAt: '2026-06-15T14:00:00.000Z',
  });
});

it('revokes the refresh token on disconnect', async ({
  oidcClient,
  oidcServer,
}) => {
  expect(await oidcServer.findLatestRefreshToken()).toBeDefined();

  await oidcClient.disconnectProvider();

  expect(await oidcServer.findLatestRefreshToken()).toBeUndefined();
});

it('becomes revoked when the user ends the grant at the provider', async ({
  oidcClient,
  oidcServer,
}) => {
  await oidcServer.revokeGrant();

  await oidcClient.runJob();

  expect(await oidcClient.getConnection()).toMatchObject({ status: 'revoked' });
});
