import {
  createMcpHandler,
  validateOriginHeader,
} from '@modelcontextprotocol/server';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Guard } from '../../auth/guards';
import type { App } from '../../http/App';
import { createHttpError, HttpError } from '../../http/HttpError';
import { assertScope } from '../guards';
import { OPEN_API_FIELDS } from '../restRoutes';
import { createMcpServer } from './createMcpServer';
import { TOOLS } from './tools';

export const MCP_PATH = '/mcp';

// A batch would make many calls count as one request toward the rate limit.
const messageSchema = z.looseObject(
  {},
  'Expected one JSON-RPC message; batches are not supported',
);

const toolCallSchema = z.object({
  method: z.literal('tools/call'),
  params: z.object({ name: z.string() }),
});

/** Prevents DNS rebinding. Clients outside a browser send no Origin, and pass. */
function requireOwnOrigin(publicUrl: string): Guard {
  const { hostname } = new URL(publicUrl);
  return async ({ headers }) => {
    if (!validateOriginHeader(headers.origin, [hostname]).ok) {
      throw createHttpError(
        'origin_not_allowed',
        `The Origin header must be absent or have the host ${hostname}`,
      );
    }
  };
}

/** Without this, the SDK would report a tool outside the token's scopes as unknown. */
function assertToolScope({ assistant, body }: FastifyRequest): void {
  const toolName = toolCallSchema.safeParse(body).data?.params.name;
  const tool = TOOLS.find(({ name }) => name === toolName);
  if (tool) {
    assertScope(assistant, tool.scope);
  }
}

/** Has no body, because the SDK takes the one that Fastify has parsed. */
function createFetchRequest(
  url: string,
  { method, headers }: FastifyRequest,
): Request {
  return new Request(url, {
    method,
    headers: Object.entries(headers).map(([name, value]): [string, string] => [
      name,
      String(value),
    ]),
  });
}

export function registerMcpRoutes(app: App, publicUrl: string): void {
  app.post(
    MCP_PATH,
    {
      onRequest: requireOwnOrigin(publicUrl),
      schema: {
        ...OPEN_API_FIELDS,
        operationId: 'sendMcpMessage',
        summary: 'Model Context Protocol over stateless Streamable HTTP',
        body: messageSchema,
      },
    },
    request => {
      assertToolScope(request);
      const handler = createMcpHandler(
        () => createMcpServer(request.assistant, request.log),
        // There are no notifications, and an open stream would outlive a revoked token.
        { maxSubscriptions: 0 },
      );
      return handler.fetch(createFetchRequest(publicUrl + MCP_PATH, request), {
        parsedBody: request.body,
      });
    },
  );

  // The protocol's way to say that there are no event streams and no sessions.
  app.route({
    method: ['GET', 'DELETE'],
    url: MCP_PATH,
    schema: { hide: true },
    handler: () => {
      throw new HttpError(
        405,
        'method_not_allowed',
        'This MCP server is stateless; use POST',
        { allow: 'POST' },
      );
    },
  });
}
