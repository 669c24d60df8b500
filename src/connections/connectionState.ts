import type { Connection, Provider, Timestamp } from '@rangeline/core';
import type { RequestFailure } from '../api/requestFailure';

const SLOW_RUN_MS = 10_000;
// The server syncs hourly, so this is three missed runs.
const OVERDUE_SYNC_MS = 3 * 60 * 60_000;

export interface ProviderListState {
  /** The last known list; null before the account's first response. */
  providers: Provider[] | null;
  /** When the latest request ended, with or without a response; null before the first one. */
  checkedAt: Timestamp | null;
  loadError: RequestFailure | null;
}

export interface ConnectionContext extends Pick<
  ProviderListState,
  'checkedAt' | 'loadError'
> {
  hasSubscription: boolean;
}

export type ConnectionState =
  | 'active'
  | 'syncing'
  | 'importing'
  | 'slow'
  | 'overdue'
  | 'error'
  | 'revoked'
  | 'paused'
  | 'disconnected';

export function listConnections(providers: Provider[] | null): Connection[] {
  return (providers ?? []).flatMap(provider => provider.connection ?? []);
}

// Measured to `checkedAt`, not to the current time, so that a cached list raises
// no warning in the moment before its refresh.
function getAgeMs(
  timestamp: Timestamp | null,
  { checkedAt }: ConnectionContext,
): number {
  return timestamp && checkedAt
    ? Date.parse(checkedAt) - Date.parse(timestamp)
    : 0;
}

function getRunState(
  { currentRun, importProgress, status }: Connection,
  context: ConnectionContext,
): ConnectionState | null {
  // After a failed request, the run that was last seen has probably ended.
  if (!currentRun || context.loadError) {
    return null;
  }
  const isLongRun = getAgeMs(currentRun.since, context) > SLOW_RUN_MS;
  const isAdvancing =
    currentRun.state === 'running' && Boolean(importProgress?.oldestDate);
  if (isLongRun && !isAdvancing) {
    return 'slow';
  }
  if (importProgress) {
    return 'importing';
  }
  return status === 'error' ? 'error' : 'syncing';
}

function getIdleState(
  { status, lastSyncAt }: Connection,
  context: ConnectionContext,
): ConnectionState {
  if (status === 'error') {
    return 'error';
  }
  return getAgeMs(lastSyncAt, context) > OVERDUE_SYNC_MS ? 'overdue' : 'active';
}

export function getConnectionState(
  connection: Connection | null,
  context: ConnectionContext,
): ConnectionState {
  if (!connection) {
    return 'disconnected';
  }
  if (!context.hasSubscription) {
    return 'paused';
  }
  if (connection.status === 'revoked') {
    return 'revoked';
  }
  return getRunState(connection, context) ?? getIdleState(connection, context);
}
