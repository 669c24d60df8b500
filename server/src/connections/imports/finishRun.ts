import type { ConnectionErrorCode, ConnectionRun } from '@rangeline/core';
import type { ServerDependencies } from '../../dependencies';
import type { ConnectionError } from '../ConnectionError';
import { enqueueImport } from '../scheduling/importQueue';
import { releaseLease } from '../scheduling/lease';
import {
  calculateNextSyncTime,
  calculateRetryTime,
} from '../scheduling/nextSyncTime';
import { ACTIVE_STATE } from '../tables';
import { clearPageTokens } from './checkpoints';
import type { ImportRun } from './ImportRun';
import { recordRun } from './runHistory';

function summarizeRun(
  { lease, startedAt, counts }: ImportRun,
  errorCode: ConnectionErrorCode | null,
  now: Date,
): ConnectionRun {
  return {
    id: lease.runId,
    startedAt,
    finishedAt: now.toISOString(),
    outcome: errorCode ? 'failed' : 'succeeded',
    errorCode,
    ...counts,
  };
}

export async function finishSuccessfulRun(
  dependencies: ServerDependencies,
  run: ImportRun,
): Promise<void> {
  const { database, clock } = dependencies;
  const now = clock.getCurrentTime();
  const isRunRequested = await database
    .transaction()
    .execute(async transaction => {
      const connection = await releaseLease(transaction, run.lease, {
        ...ACTIVE_STATE,
        lastSyncAt: now.toISOString(),
      });
      if (!connection) {
        return false;
      }
      await recordRun(transaction, connection.id, summarizeRun(run, null, now));
      // A request during the run has set `nextSyncAt`, which then stays.
      await transaction
        .updateTable('connections')
        .set({
          nextSyncAt: connection.nextSyncAt ?? calculateNextSyncTime(now),
        })
        .where('id', '=', connection.id)
        .execute();
      return connection.nextSyncAt !== null;
    });
  if (isRunRequested) {
    await enqueueImport(dependencies, run.connection);
  }
}

export async function finishFailedRun(
  { database, clock }: ServerDependencies,
  run: ImportRun,
  { code, message, retryAfter }: ConnectionError,
): Promise<void> {
  const now = clock.getCurrentTime();
  const isRevoked = code === 'access_revoked';
  const failureCount = run.connection.failureCount + 1;
  await database.transaction().execute(async transaction => {
    const connection = await releaseLease(transaction, run.lease, {
      status: isRevoked ? 'revoked' : 'error',
      errorCode: code,
      errorMessage: message,
      failureCount,
      nextSyncAt: isRevoked
        ? null
        : calculateRetryTime(now, failureCount, retryAfter),
    });
    if (!connection) {
      return;
    }
    await recordRun(transaction, connection.id, summarizeRun(run, code, now));
    // A page token can itself cause a failure. After a rate limit it stays, or a
    // window with more pages than the limit allows would never complete.
    if (code !== 'rate_limited') {
      await clearPageTokens(transaction, connection.id);
    }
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
