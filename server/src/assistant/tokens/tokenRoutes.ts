import {
  createdTokenSchema,
  idSchema,
  tokenListResponseSchema,
  tokenRequestSchema,
} from '@rangeline/core';
import { z } from 'zod';
import { requireSession, requireSubscriber } from '../../auth/guards';
import type { ServerDependencies } from '../../dependencies';
import type { App } from '../../http/App';
import { MCP_PATH } from '../mcp/mcpRoutes';
import { createToken, listTokens, revokeToken } from './tokenManagement';

const tags = ['Assistant tokens'];

/** Listing and revoking need no subscription, so that a former subscriber stays in control. */
export function registerTokenRoutes(
  app: App,
  dependencies: ServerDependencies,
): void {
  const { database, clock, config } = dependencies;

  app.post(
    '/tokens',
    {
      onRequest: requireSubscriber(dependencies),
      schema: {
        summary: 'Create an assistant token',
        tags,
        body: tokenRequestSchema,
        response: { 201: createdTokenSchema },
      },
    },
    async ({ session, body }, reply) => {
      const token = await createToken(
        database,
        session,
        body,
        clock.getCurrentTime(),
      );
      return reply
        .code(201)
        .header('cache-control', 'no-store')
        .send({ ...token, mcpUrl: config.PUBLIC_URL + MCP_PATH });
    },
  );

  app.get(
    '/tokens',
    {
      onRequest: requireSession(dependencies),
      schema: {
        summary: 'List the assistant tokens that are not revoked',
        tags,
        response: { 200: tokenListResponseSchema },
      },
    },
    async ({ session }) => ({
      tokens: await listTokens(database, session.accountId),
    }),
  );

  app.delete(
    '/tokens/:id',
    {
      onRequest: requireSession(dependencies),
      schema: {
        summary: 'Revoke an assistant token',
        tags,
        params: z.object({ id: idSchema }),
        response: { 204: z.null() },
      },
    },
    async ({ session, params }, reply) => {
      await revokeToken(
        database,
        session.accountId,
        params.id,
        clock.getCurrentTime(),
      );
      return reply.code(204).send(null);
    },
  );
}
