import type { ClientOptions } from '@modelcontextprotocol/client';
import type { RowSet, TokenRequest } from '@rangeline/core';
import { writeRows } from '../../server/src/sync/writeRows';
import { buildDashboard, buildMetric, NOW } from '../builders';
import { connectMcpClient } from './mcpClient';
import type { TestServer } from './testServer';

interface FixtureOptions extends Partial<RowSet>, Partial<TokenRequest> {
  now?: string;
  timeZone?: string;
}

/** Sets the clock, and creates a subscriber with the default dashboard and metric, and a token. */
export async function createAssistantFixture(
  server: TestServer,
  {
    now = NOW,
    timeZone,
    name = 'Assistant',
    scopes = ['read', 'write'],
    expiresAt,
    ...rows
  }: FixtureOptions = {},
) {
  server.clock.setTime(now);
  const user = await server.createSubscriber({ timeZone });
  await server.database.transaction().execute(transaction =>
    writeRows(transaction, user.accountId, {
      dashboards: [buildDashboard()],
      metrics: [buildMetric()],
      ...rows,
    }),
  );
  const { body } = await user.post('/tokens', { name, scopes, expiresAt });
  const { id: tokenId, token, mcpUrl } = body;
  return {
    user,
    tokenId,
    token,
    assistant: server.createClient(token),
    connectMcp: (options?: ClientOptions) =>
      connectMcpClient(
        { url: mcpUrl, headers: { Authorization: `Bearer ${token}` } },
        options,
      ),
    pullEntries: async () => (await user.get('/sync/pull')).body.entries,
  };
}
