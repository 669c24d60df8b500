import { formatUtcDate } from '@rangeline/core';
import type { ServerDependencies } from '../../dependencies';
import type { SamplePageRequest } from '../providers/ProviderAdapter';
import { commitPage } from './commitPage';
import { fetchPages } from './fetchPages';
import type { ImportRun } from './ImportRun';
import type { MetricLink } from './links';
import {
  getHistoryWindow,
  getSyncedDate,
  listRecentWindows,
  type ImportWindow,
} from './windows';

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

export async function importRecentWindows(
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

export async function importHistoryWindow(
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
