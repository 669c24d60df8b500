import { sql } from 'kysely';
import { z } from 'zod';
import type { ServerDependencies } from '../dependencies';
import type { App } from './App';
import { HttpError } from './HttpError';

export function registerHealthRoute(
  app: App,
  { database }: ServerDependencies,
): void {
  app.get(
    '/health',
    {
      schema: {
        summary: 'Check that the database answers',
        security: [],
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async request => {
      try {
        await sql`select 1`.execute(database);
      } catch (error) {
        request.log.error({ err: error }, 'Health check failed');
        throw new HttpError(
          503,
          'database_unavailable',
          'The database does not answer',
        );
      }
      return { status: 'ok' } as const;
    },
  );
}
