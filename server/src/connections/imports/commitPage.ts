import { createTombstone, isLive, mergeImportedEntry } from '@rangeline/core';
import { withAccountLock } from '../../account/accountLock';
import type { DatabaseTransaction } from '../../database/database';
import type { ServerDependencies } from '../../dependencies';
import { findRowsByIds } from '../../sync/rowQueries';
import { writeRows } from '../../sync/writeRows';
import type { SamplePage } from '../providers/ProviderAdapter';
import { renewLease } from '../scheduling/lease';
import type { ImportCheckpoint } from '../tables';
import { saveCheckpoint } from './checkpoints';
import { convertPage, type ConvertedPage } from './convertPage';
import { addCounts, type ImportCounts, type ImportRun } from './ImportRun';
import { assertLinkIsCurrent, type MetricLink } from './links';

interface PageCommit {
  link: MetricLink;
  page: SamplePage;
  checkpointUpdate: Partial<ImportCheckpoint>;
}

async function writeEntries(
  transaction: DatabaseTransaction,
  accountId: string,
  { entries, deletedEntryIds, skippedCount }: ConvertedPage,
  now: Date,
): Promise<ImportCounts> {
  const storedEntries = await findRowsByIds(transaction, 'entries', accountId, [
    ...entries.map(({ id }) => id),
    ...deletedEntryIds,
  ]);
  const storedEntriesById = new Map(
    storedEntries.map(entry => [entry.id, entry]),
  );
  const changedEntries = entries
    .map(entry =>
      mergeImportedEntry(storedEntriesById.get(entry.id), entry, now),
    )
    .filter(entry => entry !== null);
  const tombstones = storedEntries
    .filter(
      entry =>
        deletedEntryIds.has(entry.id) && isLive(entry) && !entry.isUserEdited,
    )
    .map(entry => createTombstone(entry, now));
  await writeRows(transaction, accountId, {
    entries: [...changedEntries, ...tombstones],
  });

  const correctedCount = changedEntries.filter(({ id }) =>
    storedEntriesById.has(id),
  ).length;
  return {
    addedCount: changedEntries.length - correctedCount,
    correctedCount,
    deletedCount: tombstones.length,
    skippedCount,
  };
}

/**
 * Commits a page together with its checkpoint. The transaction first checks the lease
 * and the link, so nothing is committed after a disconnect, an unlink or a deletion.
 */
export async function commitPage(
  { database, clock }: ServerDependencies,
  run: ImportRun,
  { link, page, checkpointUpdate }: PageCommit,
): Promise<void> {
  const { accountId } = run.connection;
  const result = await withAccountLock(
    database,
    accountId,
    async (transaction, { timeZone }) => {
      const now = clock.getCurrentTime();
      await renewLease(transaction, run.lease, now);
      await assertLinkIsCurrent(transaction, accountId, link);
      const convertedPage = convertPage(page, { link, timeZone, now });
      const counts = await writeEntries(
        transaction,
        accountId,
        convertedPage,
        now,
      );
      const checkpoint = {
        ...link.checkpoint,
        ...checkpointUpdate,
        entryCount: link.checkpoint.entryCount + counts.addedCount,
      };
      await saveCheckpoint(transaction, checkpoint);
      return { counts, checkpoint };
    },
  );
  link.checkpoint = result.checkpoint;
  run.counts = addCounts(run.counts, result.counts);
}
