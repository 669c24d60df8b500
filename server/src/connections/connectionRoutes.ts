import {
  connectionRunListResponseSchema,
  connectionSchema,
  idSchema,
  providerListResponseSchema,
} from '@rangeline/core';
import { z } from 'zod';
import { requireSession, requireSubscriber } from '../auth/guards';
import type { ServerDependencies } from '../dependencies';
import type { App } from '../http/App';
import { registerAuthorizationRoutes } from './authorization/authorizationRoutes';
import { disconnectProvider } from './authorization/disconnect';
import { getConnection } from './connectionQueries';
import { describeConnection, describeProviders } from './connectionViews';
import { listRuns } from './imports/runHistory';
import { ACCOUNT_RATE_LIMIT } from './rateLimit';
import { requestImport } from './scheduling/importRequests';

const connectionParamsSchema = z.object({ id: idSchema });

export function registerConnectionRoutes(
  app: App,
  dependencies: ServerDependencies,
): void {
  const { database } = dependencies;
  registerAuthorizationRoutes(app, dependencies);

  app.get(
    '/connections',
    {
      onRequest: requireSession(dependencies),
      schema: {
        summary: "List the services and the account's connections",
        tags: ['connections'],
        response: { 200: providerListResponseSchema },
      },
    },
    async ({ session }) => ({
      providers: await describeProviders(dependencies, session.accountId),
    }),
  );

  app.post(
    '/connections/:id/sync',
    {
      onRequest: requireSubscriber(dependencies),
      config: { rateLimit: ACCOUNT_RATE_LIMIT },
      schema: {
        summary: 'Request a run now',
        tags: ['connections'],
        params: connectionParamsSchema,
        response: { 202: connectionSchema },
      },
    },
    async ({ session, params }, reply) => {
      const connection = await getConnection(
        database,
        session.accountId,
        params.id,
      );
      const updatedConnection = await requestImport(dependencies, connection);
      return reply
        .code(202)
        .send(await describeConnection(dependencies, updatedConnection));
    },
  );

  app.get(
    '/connections/:id/runs',
    {
      onRequest: requireSession(dependencies),
      schema: {
        summary: 'List the recent runs, newest first',
        tags: ['connections'],
        params: connectionParamsSchema,
        response: { 200: connectionRunListResponseSchema },
      },
    },
    async ({ session, params }) => {
      const { id } = await getConnection(
        database,
        session.accountId,
        params.id,
      );
      return { runs: await listRuns(database, id) };
    },
  );

  app.delete(
    '/connections/:id',
    {
      onRequest: requireSession(dependencies),
      schema: {
        summary: 'Disconnect a service and keep its imported entries',
        tags: ['connections'],
        params: connectionParamsSchema,
        response: { 204: z.null() },
      },
    },
    async ({ session, params }, reply) => {
      await disconnectProvider(dependencies, session.accountId, params.id);
      return reply.code(204).send(null);
    },
  );
}
