import { sql } from 'kysely';
import type { ServerDependencies } from '../../dependencies';
import type { ConnectionError } from '../ConnectionError';
import { enqueueImport } from '../scheduling/importQueue';
import { releaseLease } from '../scheduling/lease';
import {
  calculateNextSyncTime,
  calculateRetryTime,
} from '../scheduling/nextSyncTime';
import {
  ACTIVE_STATE,
  type ConnectionRow,
  type ConnectionUpdate,
} from '../tables';
import { updateCheckpoints } from './checkpoints';
import type { ImportRun } from './ImportRun';
import { recordRun } from './runHistory';

/** Returns undefined, and stores nothing, if the run has lost its lease. */
function saveOutcome(
  { database, clock }: ServerDependencies,
  { lease, startedAt, counts }: ImportRun,
  update: ConnectionUpdate,
): Promise<ConnectionRow | undefined> {
  return database.transaction().execute(async transaction => {
    const connection = await releaseLease(transaction, lease, update);
    if (connection) {
      await recordRun(transaction, connection.id, {
        id: lease.runId,
        startedAt,
        finishedAt: clock.getCurrentTime().toISOString(),
        outcome: connection.errorCode ? 'failed' : 'succeeded',
        errorCode: connection.errorCode,
        ...counts,
      });
    }
    return connection;
  });
}

export async function finishSuccessfulRun(
  dependencies: ServerDependencies,
  run: ImportRun,
): Promise<void> {
  const now = dependencies.clock.getCurrentTime();
  const scheduledAt = calculateNextSyncTime(now);
  const connection = await saveOutcome(dependencies, run, {
    ...ACTIVE_STATE,
    lastSyncAt: now.toISOString(),
    // A request during the run has set `next_sync_at`, which then stays.
    nextSyncAt: sql`coalesce(next_sync_at, ${scheduledAt})`,
  });
  if (connection && connection.nextSyncAt !== scheduledAt) {
    await enqueueImport(dependencies, connection);
  }
}

export async function finishFailedRun(
  dependencies: ServerDependencies,
  run: ImportRun,
  { code, message, retryAfter }: ConnectionError,
): Promise<void> {
  const { database, clock } = dependencies;
  const isRevoked = code === 'access_revoked';
  const failureCount = run.connection.failureCount + 1;
  // A page token can itself cause a failure. After a rate limit it stays, or a
  // window with more pages than the limit allows would never complete.
  if (code !== 'rate_limited') {
    await updateCheckpoints(database, run.connection.id, {
      historyPageToken: null,
    });
  }
  await saveOutcome(dependencies, run, {
    status: isRevoked ? 'revoked' : 'error',
    errorCode: code,
    errorMessage: message,
    failureCount,
    nextSyncAt: isRevoked
      ? null
      : calculateRetryTime(clock.getCurrentTime(), failureCount, retryAfter),
  });
}

/** If the run still holds its lease, a new run continues from the checkpoints at once. */
export async function finishCancelledRun(
  dependencies: ServerDependencies,
  run: ImportRun,
): Promise<void> {
  const connection = await releaseLease(dependencies.database, run.lease, {
    nextSyncAt: dependencies.clock.getCurrentTime().toISOString(),
  });
  if (connection) {
    await enqueueImport(dependencies, connection);
  }
}
