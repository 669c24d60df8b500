import type { AssistantToken, TokenRequest } from '@rangeline/core';
import { buildToken } from './assistantBuilders';
import { createSubscriberPlatform } from './createSubscriberPlatform';

/** A subscriber's device, whose in-memory server has `initialTokens`. */
export async function createTokenFixture(initialTokens: AssistantToken[] = []) {
  const fixture = await createSubscriberPlatform();
  const remote = { tokens: initialTokens };
  const { server } = fixture;
  server.addRoute('GET /tokens', () => ({ tokens: remote.tokens }));
  server.addRoute('DELETE /tokens/:id', ({ params }) => {
    remote.tokens = remote.tokens.filter(({ id }) => id !== params.id);
  });
  server.addRoute(
    'POST /tokens',
    ({ body }) => {
      const token = buildToken(body as TokenRequest);
      remote.tokens = [token, ...remote.tokens];
      return {
        ...token,
        token: 'rla_secret',
        mcpUrl: 'https://api.rangeline.test/mcp',
      };
    },
    'subscriber',
  );
  return { ...fixture, remote };
}
