import { randomUUID } from 'node:crypto';
import type { ServerDependencies } from '../../dependencies';
import { HttpError } from '../../http/HttpError';
import { hasActiveSubscription } from '../../subscription/subscriptions';
import { ConnectionError } from '../ConnectionError';
import { getProvider } from '../providers/providerLookup';
import {
  acquireLease,
  releaseLease,
  RunCancelledError,
} from '../scheduling/lease';
import { calculateNextSyncTime } from '../scheduling/nextSyncTime';
import {
  finishCancelledRun,
  finishFailedRun,
  finishSuccessfulRun,
} from './finishRun';
import { importLinks } from './importLinks';
import { ZERO_COUNTS, type ImportRun } from './ImportRun';

function handleRunError(
  dependencies: ServerDependencies,
  run: ImportRun,
  error: unknown,
): Promise<void> {
  // The account lock throws an `HttpError` once the account is deleted.
  if (error instanceof RunCancelledError || error instanceof HttpError) {
    return finishCancelledRun(dependencies, run);
  }
  const logger = dependencies.logger.child({
    ...run.lease,
    provider: run.provider.id,
  });
  if (error instanceof ConnectionError) {
    logger.warn({ code: error.code }, `Import failed: ${error.message}`);
    return finishFailedRun(dependencies, run, error);
  }
  logger.error({ err: error }, 'Import failed unexpectedly');
  return finishFailedRun(
    dependencies,
    run,
    new ConnectionError('internal_error', 'The import failed unexpectedly'),
  );
}

/** Runs the connection if it is due and no other run holds its lease. */
export async function runImport(
  dependencies: ServerDependencies,
  connectionId: string,
  stopSignal?: AbortSignal,
): Promise<void> {
  const { database, clock, connectionSettings } = dependencies;
  const now = clock.getCurrentTime();
  const lease = { connectionId, runId: randomUUID() };
  const connection = await acquireLease(database, lease, now);
  if (!connection) {
    return;
  }
  if (!(await hasActiveSubscription(database, connection.accountId, now))) {
    await releaseLease(database, lease, {
      nextSyncAt: calculateNextSyncTime(now),
    });
    return;
  }
  const run: ImportRun = {
    lease,
    provider: getProvider(connectionSettings, connection.provider),
    startedAt: now.toISOString(),
    stopSignal,
    errorsByMetricId: new Map(),
    connection,
    counts: ZERO_COUNTS,
  };
  try {
    await importLinks(dependencies, run);
    await finishSuccessfulRun(dependencies, run);
  } catch (error) {
    await handleRunError(dependencies, run, error);
  }
}
