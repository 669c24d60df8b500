import {
  countRows,
  pullResponseSchema,
  type PullResponse,
} from '@rangeline/core';
import { applyServerRows } from './applyServerRows';
import { assertNotAborted, yieldToUi, type CycleContext } from './cycleContext';

async function pullPage(context: CycleContext): Promise<PullResponse> {
  const { api, checkpoints, signal } = context;
  const params = { since: checkpoints.getCheckpoint().cursor };
  const page = await api.requestJson(
    { method: 'GET', url: '/sync/pull', params, signal },
    pullResponseSchema,
  );
  assertNotAborted(signal);
  applyServerRows(context, page);
  // Save the cursor after the rows, so that an interrupted pull repeats the page.
  checkpoints.updateCheckpoint({ cursor: page.cursor });
  return page;
}

/** Pulls pages until the device has every change. */
export async function pullChanges(context: CycleContext): Promise<void> {
  let completedCount = 0;
  let page = await pullPage(context);
  while (page.hasMore) {
    completedCount += countRows(page);
    const totalCount = completedCount + page.remainingCount;
    context.reportProgress({
      direction: 'download',
      completedCount,
      totalCount,
    });
    await yieldToUi(context.signal);
    page = await pullPage(context);
  }
}
