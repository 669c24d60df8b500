import { timeZoneRequestSchema } from '@rangeline/core';
import { z } from 'zod';
import { requireSession } from '../auth/guards';
import type { ServerDependencies } from '../dependencies';
import type { App } from '../http/App';
import { updateTimeZone } from './accounts';
import { deleteAccount, deleteAccountData } from './deletion';

const tags = ['Account'];
const response = { 204: z.null() };

export function registerAccountRoutes(
  app: App,
  dependencies: ServerDependencies,
): void {
  const onRequest = requireSession(dependencies);

  app.put(
    '/account/time-zone',
    {
      onRequest,
      schema: {
        summary: 'Set the time zone of entries that the server creates',
        tags,
        body: timeZoneRequestSchema,
        response,
      },
    },
    async ({ session, body }, reply) => {
      await updateTimeZone(
        dependencies.database,
        session.accountId,
        body.timeZone,
      );
      return reply.code(204).send(null);
    },
  );

  app.delete(
    '/account/data',
    {
      onRequest,
      schema: {
        summary: 'Delete all data and end every session',
        tags,
        response,
      },
    },
    async ({ session }, reply) => {
      await deleteAccountData(dependencies, session.accountId);
      return reply.code(204).send(null);
    },
  );

  app.delete(
    '/account',
    {
      onRequest,
      schema: { summary: 'Delete the account and its data', tags, response },
    },
    async ({ session }, reply) => {
      await deleteAccount(dependencies, session.accountId);
      return reply.code(204).send(null);
    },
  );
}
