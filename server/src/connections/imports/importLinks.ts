import { getCompatibleUnits, type ConnectionErrorCode } from '@rangeline/core';
import type { ServerDependencies } from '../../dependencies';
import { ConnectionError } from '../ConnectionError';
import { renewLease } from '../scheduling/lease';
import { sendWithAccessToken } from '../tokens/accessToken';
import { deleteUnlinkedCheckpoints } from './checkpoints';
import type { ImportRun } from './ImportRun';
import {
  importHistoryWindow,
  importRecentWindows,
  prepareRecentWindows,
} from './importWindows';
import { listLinks, type MetricLink } from './links';
import { hasPendingHistory } from './windows';

/** These can concern a single stream, so they must not stop the other links. */
const LINK_ERROR_CODES: ConnectionErrorCode[] = [
  'access_refused',
  'incompatible_unit',
  'invalid_response',
];

function assertCompatibleUnit({ stream, checkpoint }: MetricLink): void {
  if (!getCompatibleUnits(stream.unit).includes(checkpoint.unit)) {
    throw new ConnectionError(
      'incompatible_unit',
      `Unit "${stream.unit}" of stream "${stream.key}" does not convert to the metric's unit "${checkpoint.unit}"`,
    );
  }
}

async function captureLinkError(
  { database, clock }: ServerDependencies,
  run: ImportRun,
  link: MetricLink,
  importLink: () => Promise<void>,
): Promise<void> {
  try {
    assertCompatibleUnit(link);
    await importLink();
  } catch (error) {
    if (!(
      error instanceof ConnectionError && LINK_ERROR_CODES.includes(error.code)
    )) {
      throw error;
    }
    run.errorsByMetricId.set(link.checkpoint.metricId, error);
    // No commit has renewed the lease, and the next link can take as long to fail.
    await renewLease(database, run.lease, clock.getCurrentTime());
  }
}

/**
 * Imports one window of each link in turn, and reads the links again after each
 * round, so that a metric linked during the run does not wait for the others.
 */
async function importHistory(
  dependencies: ServerDependencies,
  run: ImportRun,
): Promise<void> {
  let pendingLinks: MetricLink[];
  do {
    const links = await listLinks(dependencies, run);
    pendingLinks = links.filter(
      ({ checkpoint }) =>
        hasPendingHistory(checkpoint) &&
        !run.errorsByMetricId.has(checkpoint.metricId),
    );
    for (const link of pendingLinks) {
      await captureLinkError(dependencies, run, link, () =>
        importHistoryWindow(dependencies, run, link),
      );
    }
  } while (pendingLinks.length > 0);
}

/** Brings every linked metric up to date first, and then completes their history. */
export async function importLinks(
  dependencies: ServerDependencies,
  run: ImportRun,
): Promise<void> {
  await prepareRecentWindows(dependencies, run);
  const links = await listLinks(dependencies, run);
  await deleteUnlinkedCheckpoints(
    dependencies.database,
    run.connection.id,
    links.map(({ checkpoint }) => checkpoint.metricId),
  );
  if (links.length === 0) {
    // Without a request, a connection whose access has ended would stay `active`.
    await sendWithAccessToken(dependencies, run, accessToken =>
      run.provider.fetchAccountId(accessToken),
    );
  }
  const outdatedLinks = links.filter(
    ({ isNew, checkpoint }) => !isNew && !checkpoint.isRecentComplete,
  );
  for (const link of outdatedLinks) {
    await captureLinkError(dependencies, run, link, () =>
      importRecentWindows(dependencies, run, link),
    );
  }
  await importHistory(dependencies, run);

  const [firstError] = run.errorsByMetricId.values();
  if (firstError) {
    throw firstError;
  }
}
