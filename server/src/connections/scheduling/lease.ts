import type { Database } from '../../database/database';
import {
  RELEASED_LEASE,
  type ConnectionRow,
  type ConnectionUpdate,
} from '../tables';

/** Longer than three request timeouts; a run renews its lease at least every second request. */
const LEASE_DURATION_MS = 60_000;

/**
 * The right to run one connection. Unlike a database lock, it holds no pooled
 * connection while a provider is slow, and it expires if its worker is killed.
 */
export interface Lease {
  connectionId: string;
  runId: string;
}

/** Ends a run without an outcome: it has lost its lease, a link has changed, or its worker is stopping. */
export class RunCancelledError extends Error {}

function calculateExpiry(now: Date): string {
  return new Date(now.getTime() + LEASE_DURATION_MS).toISOString();
}

function updateLeasedConnection(
  database: Database,
  { connectionId, runId }: Lease,
  update: ConnectionUpdate,
): Promise<ConnectionRow | undefined> {
  return database
    .updateTable('connections')
    .set(update)
    .where('id', '=', connectionId)
    .where('runId', '=', runId)
    .returningAll()
    .executeTakeFirst();
}

/** Returns undefined if the connection is not due, which includes one that is running. */
export function acquireLease(
  database: Database,
  { connectionId, runId }: Lease,
  now: Date,
): Promise<ConnectionRow | undefined> {
  return database
    .updateTable('connections')
    .set({
      runId,
      runStartedAt: now.toISOString(),
      leaseExpiresAt: calculateExpiry(now),
      nextSyncAt: null,
    })
    .where('id', '=', connectionId)
    .where('dueAt', '<=', now.toISOString())
    .returningAll()
    .executeTakeFirst();
}

/** Throws `RunCancelledError` after a disconnect, a reconnect or a takeover by another worker. */
export async function renewLease(
  database: Database,
  lease: Lease,
  now: Date,
  update: ConnectionUpdate = {},
): Promise<void> {
  const connection = await updateLeasedConnection(database, lease, {
    ...update,
    leaseExpiresAt: calculateExpiry(now),
  });
  if (!connection) {
    throw new RunCancelledError(`Run ${lease.runId} has lost its lease`);
  }
}

/** Returns undefined, and changes nothing, if the lease is already lost. */
export function releaseLease(
  database: Database,
  lease: Lease,
  update: ConnectionUpdate,
): Promise<ConnectionRow | undefined> {
  return updateLeasedConnection(database, lease, {
    ...update,
    ...RELEASED_LEASE,
  });
}
