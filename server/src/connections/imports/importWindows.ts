import { formatUtcDate, type LocalDate } from '@rangeline/core';
import type { ServerDependencies } from '../../dependencies';
import type { SamplePageRequest } from '../providers/ProviderAdapter';
import { updateCheckpoints } from './checkpoints';
import { commitPage } from './commitPage';
import { fetchPages } from './fetchPages';
import type { ImportRun } from './ImportRun';
import type { MetricLink } from './links';
import { listRuns } from './runHistory';
import {
  getHistoryWindow,
  getSyncedDate,
  listRecentWindows,
  type ImportWindow,
} from './windows';

function buildPageRequest(
  { stream }: MetricLink,
  dateWindow: ImportWindow,
  pageToken: string | null,
): SamplePageRequest {
  return {
    streamKey: stream.key,
    startTime: new Date(dateWindow.startDate),
    endTime: new Date(dateWindow.endDate),
    pageToken,
  };
}

function getRunDate({ startedAt }: Pick<ImportRun, 'startedAt'>): LocalDate {
  return formatUtcDate(Date.parse(startedAt));
}

/**
 * Each run fetches the recent windows anew, except after a rate limit: a connection that
 * needs more requests than the limit allows would repeat its first ones forever.
 */
export async function prepareRecentWindows(
  { database }: ServerDependencies,
  run: ImportRun,
): Promise<void> {
  const previousRun = (await listRuns(database, run.connection.id)).at(0);
  // The windows, and therefore their page tokens, change with the date.
  const isContinuation =
    previousRun?.errorCode === 'rate_limited' &&
    getRunDate(previousRun) === getRunDate(run);
  if (!isContinuation) {
    await updateCheckpoints(database, run.connection.id, {
      recentPageToken: null,
      isRecentComplete: false,
    });
  }
}

export async function importRecentWindows(
  dependencies: ServerDependencies,
  run: ImportRun,
  link: MetricLink,
): Promise<void> {
  const runDate = getRunDate(run);
  const windows = listRecentWindows(link.checkpoint, runDate);
  for (const dateWindow of windows) {
    const request = buildPageRequest(
      link,
      dateWindow,
      link.checkpoint.recentPageToken,
    );
    for await (const page of fetchPages(dependencies, run, request)) {
      const checkpointUpdate = page.nextPageToken
        ? { recentPageToken: page.nextPageToken }
        : {
            recentPageToken: null,
            isRecentComplete: dateWindow === windows.at(-1),
            syncedDate: getSyncedDate(dateWindow, runDate),
          };
      await commitPage(dependencies, run, { link, page, checkpointUpdate });
    }
  }
}

export async function importHistoryWindow(
  dependencies: ServerDependencies,
  run: ImportRun,
  link: MetricLink,
): Promise<void> {
  const dateWindow = getHistoryWindow(link.checkpoint);
  const request = buildPageRequest(
    link,
    dateWindow,
    link.checkpoint.historyPageToken,
  );
  for await (const page of fetchPages(dependencies, run, request)) {
    const checkpointUpdate = page.nextPageToken
      ? { historyPageToken: page.nextPageToken }
      : { historyPageToken: null, oldestDate: dateWindow.startDate };
    await commitPage(dependencies, run, { link, page, checkpointUpdate });
  }
}
