import type { ServerDependencies } from '../../dependencies';
import { ConnectionError, PageTokenExpiredError } from '../ConnectionError';
import type {
  SamplePage,
  SamplePageRequest,
} from '../providers/ProviderAdapter';
import { RunCancelledError } from '../scheduling/lease';
import { sendWithAccessToken } from '../tokens/accessToken';
import type { ImportRun } from './ImportRun';

const MAX_PAGES_PER_WINDOW = 10_000;

function assertPagingAdvances(
  usedPageTokens: Set<string | null>,
  pageToken: string | null,
): void {
  if (usedPageTokens.has(pageToken)) {
    throw new ConnectionError(
      'invalid_response',
      'nextPageToken repeats an earlier page token',
    );
  }
  if (usedPageTokens.size >= MAX_PAGES_PER_WINDOW) {
    throw new ConnectionError(
      'invalid_response',
      `The window has more than ${MAX_PAGES_PER_WINDOW} pages`,
    );
  }
}

async function* followPageTokens(
  dependencies: ServerDependencies,
  run: ImportRun,
  request: SamplePageRequest,
): AsyncGenerator<SamplePage> {
  const usedPageTokens = new Set<string | null>();
  let { pageToken } = request;
  do {
    if (run.stopSignal?.aborted) {
      throw new RunCancelledError('The worker is stopping');
    }
    assertPagingAdvances(usedPageTokens, pageToken);
    usedPageTokens.add(pageToken);
    const pageRequest = { ...request, pageToken };
    const page = await sendWithAccessToken(dependencies, run, accessToken =>
      run.provider.fetchSamplePage(pageRequest, accessToken),
    );
    yield page;
    // An empty `nextPageToken` also marks the last page.
    pageToken = page.nextPageToken || null;
  } while (pageToken !== null);
}

/** Yields the pages of one window, and restarts it once if a page token has expired. */
export async function* fetchPages(
  dependencies: ServerDependencies,
  run: ImportRun,
  request: SamplePageRequest,
): AsyncGenerator<SamplePage> {
  try {
    yield* followPageTokens(dependencies, run, request);
  } catch (error) {
    if (!(error instanceof PageTokenExpiredError)) {
      throw error;
    }
    yield* followPageTokens(dependencies, run, { ...request, pageToken: null });
  }
}
