import {
  countRows,
  groupByKey,
  type Entry,
  type Reminder,
  type RowSet,
  type SyncedRow,
} from '@rangeline/core';
import type { Services } from '../services/createServices';
import type { Backup } from './backupFormat';
import { keepLatestSource, mergeRow, type MergeOutcome } from './mergeRow';
import { drainInBatches, type ReportProgress } from './progress';

/** The number of the backup's rows with each outcome. */
export type MergeCounts = Record<MergeOutcome, number>;

/** Each batch is compared and written in one step, so an interrupted merge can simply be repeated. */
export async function mergeBackup(
  { platform, repositories, tracker, reminders }: Services,
  backup: Backup,
  reportProgress: ReportProgress,
): Promise<MergeCounts> {
  const counts: MergeCounts = {
    inserted: 0,
    updated: 0,
    undeleted: 0,
    unchanged: 0,
  };

  function mergeRows<Row extends SyncedRow>(
    backupRows: Row[],
    findStoredRow: (id: string) => Row | undefined,
  ): Row[] {
    const now = platform.clock.getCurrentTime();
    const changedRows: Row[] = [];
    for (const backupRow of backupRows) {
      const { outcome, row } = mergeRow(
        backupRow,
        findStoredRow(backupRow.id),
        now,
      );
      counts[outcome] += 1;
      if (outcome !== 'unchanged') {
        changedRows.push(row);
      }
    }
    return changedRows;
  }

  function saveChangedRows(changedRows: Partial<RowSet>): void {
    if (countRows(changedRows) > 0) {
      tracker.saveRows(changedRows);
    }
  }

  // Reminders have no `updatedAt`, so a stored one is kept, as in a tie.
  function mergeReminders(backupReminders: Reminder[]): void {
    const storedIds = new Set(
      reminders.store.getState().reminders.map(({ id }) => id),
    );
    const missingReminders = backupReminders.filter(
      ({ id }) => !storedIds.has(id),
    );
    reminders.saveReminders(missingReminders);
    counts.inserted += missingReminders.length;
    counts.unchanged += backupReminders.length - missingReminders.length;
  }

  function mergeEntries(metricId: string, entries: Entry[]): void {
    const storedEntries = repositories.entries.findEntries(
      metricId,
      entries.map(({ id }) => id),
    );
    saveChangedRows({
      entries: mergeRows(entries, id => storedEntries.get(id)),
    });
  }

  await reportProgress({ step: 'merging', fraction: 0 });
  const metrics = backup.metrics.map(metric =>
    keepLatestSource(metric, repositories.metrics.findRow(metric.id)),
  );
  saveChangedRows({
    dashboards: mergeRows(backup.dashboards, repositories.dashboards.findRow),
    metrics: mergeRows(metrics, repositories.metrics.findRow),
    milestones: mergeRows(backup.milestones, repositories.milestones.findRow),
  });
  mergeReminders(backup.reminders);

  const entriesByMetricId = groupByKey(backup.entries, entry => entry.metricId);
  let mergedEntryCount = 0;
  for (const [metricId, entries] of entriesByMetricId) {
    for (const batch of drainInBatches(entries)) {
      mergeEntries(metricId, batch);
      mergedEntryCount += batch.length;
      await reportProgress({
        step: 'merging',
        fraction: mergedEntryCount / backup.entries.length,
      });
    }
    // Keeps only one metric's stored history in memory.
    repositories.entries.clearCache();
  }
  return counts;
}
