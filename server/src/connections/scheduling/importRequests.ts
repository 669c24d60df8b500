import { sql } from 'kysely';
import type { ServerDependencies } from '../../dependencies';
import { listConnections } from '../connectionQueries';
import { listLinks } from '../imports/links';
import { hasPendingHistory } from '../imports/windows';
import { findProvider } from '../providers/providerLookup';
import type { ConnectionRow } from '../tables';
import { enqueueImport } from './importQueue';

/**
 * Makes the connection due now, or right after its current run. Does nothing for a
 * connection that is revoked or waits for the end of a rate limit.
 */
export async function requestImport(
  dependencies: ServerDependencies,
  connection: ConnectionRow,
): Promise<ConnectionRow> {
  const now = dependencies.clock.getCurrentTime().toISOString();
  const dueConnection = await dependencies.database
    .updateTable('connections')
    .set({ nextSyncAt: sql`least(next_sync_at, ${now})` })
    .where('id', '=', connection.id)
    .where('status', '!=', 'revoked')
    .where(
      sql<boolean>`(error_code = 'rate_limited' and next_sync_at > ${now}) is not true`,
    )
    .returningAll()
    .executeTakeFirst();
  if (dueConnection) {
    await enqueueImport(dependencies, dueConnection);
  }
  return dueConnection ?? connection;
}

/** Starts the first import of the metrics that a push has linked. */
export async function requestLinkImports(
  dependencies: ServerDependencies,
  accountId: string,
): Promise<void> {
  const { database, connectionSettings } = dependencies;
  for (const connection of await listConnections(database, accountId)) {
    const provider = findProvider(connectionSettings, connection.provider);
    const links = provider
      ? await listLinks(dependencies, { connection, provider })
      : [];
    if (links.some(({ checkpoint }) => hasPendingHistory(checkpoint))) {
      await requestImport(dependencies, connection);
    }
  }
}

/** Fills the gap that a lapsed subscription has left. */
export async function resumeImports(
  dependencies: ServerDependencies,
  accountId: string,
): Promise<void> {
  const connections = await listConnections(dependencies.database, accountId);
  for (const connection of connections) {
    await requestImport(dependencies, connection);
  }
}
