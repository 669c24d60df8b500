import type { Connection, ConnectionRun, Provider } from '@rangeline/core';
import { NOW } from './builders';
import { buildProvider } from './connectionBuilders';
import { createSubscriberPlatform } from './createSubscriberPlatform';

const AUTHORIZATION_URL = 'https://scale.example/authorize?state=abc';
export const REDIRECT_URI = 'https://api.example/connections/callback';

/** A subscriber's device, and an in-memory server that serves `remote` and changes it. */
export async function createConnectionsFixture(
  connection: Partial<Connection> | null = {},
) {
  const { platform, server, account } = await createSubscriberPlatform();
  const remote: { provider: Provider; runs: ConnectionRun[] } = {
    provider: buildProvider(connection),
    runs: [],
  };

  function setConnection(overrides: Partial<Connection> | null) {
    remote.provider = buildProvider(overrides);
    return remote.provider.connection ?? undefined;
  }

  server.addRoute('GET /connections', () => ({ providers: [remote.provider] }));
  server.addRoute('GET /connections/:id/runs', () => ({ runs: remote.runs }));
  server.addRoute('DELETE /connections/:id', () => setConnection(null));
  server.addRoute(
    'POST /connections/:provider/start',
    () => ({ authorizationUrl: AUTHORIZATION_URL, redirectUri: REDIRECT_URI }),
    'subscriber',
  );
  server.addRoute(
    'POST /connections/:provider/complete',
    () => setConnection({}),
    'subscriber',
  );
  server.addRoute(
    'POST /connections/:id/sync',
    () => setConnection({ currentRun: { state: 'queued', since: NOW } }),
    'subscriber',
  );

  function listRequests(endpoint: string) {
    return server.requests.filter(request => request.endpoint === endpoint);
  }

  return { platform, server, account, remote, setConnection, listRequests };
}
