import type { Connection, Provider } from '@rangeline/core';
import type { ServerDependencies } from '../dependencies';
import { listConnections } from './connectionQueries';
import { listLinks } from './imports/links';
import { calculateImportProgress } from './imports/windows';
import { getProvider } from './providers/providerLookup';
import type { ConnectionRow } from './tables';

function getCurrentRun(
  { dueAt, runStartedAt }: ConnectionRow,
  now: Date,
): Connection['currentRun'] {
  if (dueAt !== null && dueAt <= now.toISOString()) {
    return { state: 'queued', since: dueAt };
  }
  return runStartedAt ? { state: 'running', since: runStartedAt } : null;
}

export async function describeConnection(
  dependencies: ServerDependencies,
  connection: ConnectionRow,
): Promise<Connection> {
  const provider = getProvider(
    dependencies.connectionSettings,
    connection.provider,
  );
  const links = await listLinks(dependencies, { connection, provider });
  return {
    id: connection.id,
    provider: connection.provider,
    status: connection.status,
    lastSyncAt: connection.lastSyncAt,
    errorCode: connection.errorCode,
    errorMessage: connection.errorMessage,
    nextSyncAt: connection.nextSyncAt,
    currentRun: getCurrentRun(connection, dependencies.clock.getCurrentTime()),
    deniedStreamKeys: provider.streams
      .filter(({ scope }) => !connection.grantedScopes.includes(scope))
      .map(({ key }) => key),
    importProgress: calculateImportProgress(
      links.map(({ checkpoint }) => checkpoint),
    ),
  };
}

export async function describeProviders(
  dependencies: ServerDependencies,
  accountId: string,
): Promise<Provider[]> {
  const connections = await listConnections(dependencies.database, accountId);
  const { providers } = dependencies.connectionSettings;
  return Promise.all(
    providers.map(async ({ id, name, symbol, color, streams }) => {
      const connection = connections.find(({ provider }) => provider === id);
      return {
        id,
        name,
        symbol,
        color,
        streams,
        connection: connection
          ? await describeConnection(dependencies, connection)
          : null,
      };
    }),
  );
}
