import {
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from '@rangeline/core';
import { requireSubscriber } from '../auth/guards';
import type { ServerDependencies } from '../dependencies';
import type { App } from '../http/App';
import { pullRows } from './pullRows';
import { pushRows } from './pushRows';

const tags = ['Sync'];

export function registerSyncRoutes(
  app: App,
  dependencies: ServerDependencies,
): void {
  const onRequest = requireSubscriber(dependencies);

  app.post(
    '/sync/push',
    {
      onRequest,
      schema: {
        summary: 'Store changed rows; the last write wins',
        tags,
        body: pushRequestSchema,
        response: { 200: pushResponseSchema },
      },
    },
    ({ session, body }) => pushRows(dependencies, session, body),
  );

  app.get(
    '/sync/pull',
    {
      onRequest,
      schema: {
        summary: 'Read one page of the rows that changed after a cursor',
        tags,
        querystring: pullQuerySchema,
        response: { 200: pullResponseSchema },
      },
      // Rows were validated when written. Validating them again would be slow, and a
      // rule that was tightened since would block every pull of the account.
      serializerCompiler: () => page => JSON.stringify(page),
    },
    ({ session, query }) =>
      pullRows(dependencies.database, session.accountId, query.since),
  );
}
