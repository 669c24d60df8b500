import {
  countRows,
  MAX_PUSH_ROW_COUNT,
  pushResponseSchema,
} from '@rangeline/core';
import { applyServerRows } from './applyServerRows';
import { assertNotAborted, yieldToUi, type CycleContext } from './cycleContext';
import { findRows } from './rowLookup';

// A full batch is about 300 KB, which takes a slow mobile uplink most of a minute.
const PUSH_TIMEOUT_MS = 60_000;

/** Resolves to the number of rows sent. */
async function pushBatch(context: CycleContext): Promise<number> {
  const { api, repositories, syncQueue, signal } = context;
  const rows = findRows(repositories, syncQueue.beginBatch());
  const { rejectedRows, supersededRows } = await api.requestJson(
    {
      method: 'POST',
      url: '/sync/push',
      data: rows,
      timeout: PUSH_TIMEOUT_MS,
      signal,
    },
    pushResponseSchema,
  );
  assertNotAborted(signal);
  applyServerRows(context, supersededRows);
  syncQueue.completeBatch(new Set(rejectedRows.map(row => row.id)));
  return countRows(rows);
}

/** Pushes batches until no row is pending. */
export async function pushChanges(context: CycleContext): Promise<void> {
  const { syncQueue, signal, reportProgress } = context;
  let completedCount = 0;
  while (syncQueue.getCounts().pendingCount > 0) {
    const totalCount = completedCount + syncQueue.getCounts().pendingCount;
    if (totalCount > MAX_PUSH_ROW_COUNT) {
      reportProgress({ direction: 'upload', completedCount, totalCount });
      await yieldToUi(signal);
    }
    completedCount += await pushBatch(context);
  }
  reportProgress(null);
}
