import { formatUtcDate, getCompatibleUnits } from '@rangeline/core';
import type { ServerDependencies } from '../../dependencies';
import { ConnectionError } from '../ConnectionError';
import type { SamplePageRequest } from '../providers/ProviderAdapter';
import { sendWithAccessToken } from '../tokens/accessToken';
import { deleteUnlinkedCheckpoints } from './checkpoints';
import { commitPage } from './commitPage';
import { fetchPages } from './fetchPages';
import type { ImportRun } from './ImportRun';
import { listLinks, type MetricLink } from './links';
import {
  getHistoryWindow,
  getSyncedDate,
  hasPendingHistory,
  listRecentWindows,
  type ImportWindow,
} from './windows';

function hasCompatibleUnit({ stream, checkpoint }: MetricLink): boolean {
  return getCompatibleUnits(stream.unit).includes(checkpoint.unit);
}

function assertCompatibleUnits(links: MetricLink[]): void {
  const incompatibleLink = links.find(link => !hasCompatibleUnit(link));
  if (incompatibleLink) {
    const { stream, checkpoint } = incompatibleLink;
    throw new ConnectionError(
      'incompatible_unit',
      `Unit "${stream.unit}" of stream "${stream.key}" does not convert to the metric's unit "${checkpoint.unit}"`,
    );
  }
}

function buildPageRequest(
  { stream }: MetricLink,
  window: ImportWindow,
  pageToken: string | null,
): SamplePageRequest {
  return {
    streamKey: stream.key,
    startTime: new Date(window.startDate),
    endTime: new Date(window.endDate),
    pageToken,
  };
}

async function importRecentWindows(
  dependencies: ServerDependencies,
  run: ImportRun,
  link: MetricLink,
): Promise<void> {
  const currentUtcDate = formatUtcDate(Date.parse(run.startedAt));
  for (const window of listRecentWindows(link.checkpoint, currentUtcDate)) {
    const request = buildPageRequest(link, window, null);
    for await (const page of fetchPages(dependencies, run, request)) {
      const checkpointUpdate = page.nextPageToken
        ? {}
        : { syncedDate: getSyncedDate(window, currentUtcDate) };
      await commitPage(dependencies, run, { link, page, checkpointUpdate });
    }
  }
}

async function importHistoryWindow(
  dependencies: ServerDependencies,
  run: ImportRun,
  link: MetricLink,
): Promise<void> {
  const window = getHistoryWindow(link.checkpoint);
  const request = buildPageRequest(link, window, link.checkpoint.pageToken);
  for await (const page of fetchPages(dependencies, run, request)) {
    const checkpointUpdate = page.nextPageToken
      ? { pageToken: page.nextPageToken }
      : { pageToken: null, oldestDate: window.startDate };
    await commitPage(dependencies, run, { link, page, checkpointUpdate });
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
      link => hasCompatibleUnit(link) && hasPendingHistory(link.checkpoint),
    );
    for (const link of pendingLinks) {
      await importHistoryWindow(dependencies, run, link);
    }
  } while (pendingLinks.length > 0);
}

/** Brings every linked metric up to date first, and then completes their history. */
export async function importLinks(
  dependencies: ServerDependencies,
  run: ImportRun,
): Promise<void> {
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
  for (const link of links.filter(hasCompatibleUnit)) {
    if (!link.isNew) {
      await importRecentWindows(dependencies, run, link);
    }
  }
  await importHistory(dependencies, run);
  assertCompatibleUnits(links);
}
