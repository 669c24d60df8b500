import type { Database } from '../database/database';
import { createHttpError, type HttpError } from '../http/HttpError';
import type { ConnectionRow } from './tables';

export function createNotFoundError(connectionId: string): HttpError {
  return createHttpError(
    'connection_not_found',
    `The account has no connection with id ${connectionId}`,
  );
}

export function listConnections(
  database: Database,
  accountId: string,
): Promise<ConnectionRow[]> {
  return database
    .selectFrom('connections')
    .selectAll()
    .where('accountId', '=', accountId)
    .execute();
}

export function getConnection(
  database: Database,
  accountId: string,
  connectionId: string,
): Promise<ConnectionRow> {
  return database
    .selectFrom('connections')
    .selectAll()
    .where('accountId', '=', accountId)
    .where('id', '=', connectionId)
    .executeTakeFirstOrThrow(() => createNotFoundError(connectionId));
}
