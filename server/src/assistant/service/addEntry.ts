import { getEntryDate, type Entry } from '@rangeline/core';
import type {
  AddedEntry,
  EntryRequest,
  MetricView,
} from '@rangeline/core/assistant';
import { withAccountLock } from '../../account/accountLock';
import { writeRows } from '../../sync/writeRows';
import type { AssistantContext } from '../AssistantContext';
import { loadHistories } from '../data/histories';
import { loadMetrics, type VisibleMetric } from '../data/visibleRows';
import { assertTokenNotRevoked } from '../tokens/tokenUse';
import { createEntry } from './createEntry';
import { createMetricLabel, createMetricView } from './createViews';
import { claimIdempotencyKey } from './idempotency';
import { getExactMetric } from './metricLookup';

interface WriteResult {
  metric: VisibleMetric;
  entry: Entry;
  isDuplicate: boolean;
}

/** Checks the token and the metric under the lock, so that neither can be removed before the write. */
function writeEntry(
  context: AssistantContext,
  reference: string,
  request: EntryRequest,
): Promise<WriteResult> {
  const { database, accountId, tokenId } = context;
  return withAccountLock(database, accountId, async transaction => {
    await assertTokenNotRevoked(transaction, tokenId);
    const metrics = await loadMetrics({ ...context, database: transaction });
    const metric = getExactMetric(metrics, reference);
    const entry = createEntry(context, metric, request);

    const originalEntry = await claimIdempotencyKey(
      transaction,
      tokenId,
      request,
      entry,
    );
    if (originalEntry) {
      return { metric, entry: originalEntry, isDuplicate: true };
    }
    await writeRows(transaction, accountId, { entries: [entry] });
    return { metric, entry, isDuplicate: false };
  });
}

async function loadSummary(
  context: AssistantContext,
  metric: VisibleMetric,
): Promise<MetricView> {
  const [history] = await loadHistories(context, [metric]);
  return createMetricView(history, context.currentDate);
}

export async function addEntry(
  context: AssistantContext,
  reference: string,
  request: EntryRequest,
): Promise<AddedEntry> {
  const { metric, entry, isDuplicate } = await writeEntry(
    context,
    reference,
    request,
  );
  const canRead = context.scopes.includes('read');
  return {
    id: entry.id,
    metric: createMetricLabel(metric),
    value: entry.value,
    recordedAt: entry.recordedAt,
    date: getEntryDate(entry),
    note: entry.note,
    isDuplicate,
    summary: canRead ? await loadSummary(context, metric) : null,
  };
}
