import { compareNewestFirst, isLive, type Entry } from '@rangeline/core';
import type { ShareOutcome, TemporaryFile } from '../platform/files/Files';
import type { Services } from '../services/createServices';
import type { EntryRepository } from '../storage/entryRepository';
import type { TrackedMetric } from '../store/tracker';
import { BackupError, convertToBackupError } from './BackupError';
import { createBackupSerializer } from './backupSerializer';
import { createCsvSerializer } from './csvSerializer';
import type { ExportSerializer } from './ExportSerializer';
import { drainInBatches, type ReportProgress } from './progress';

export type ExportFormat = 'backup' | 'csv';

interface Chunk {
  text: string;
  /** The part of the export that precedes this chunk. */
  fraction: number;
}

/** Synchronous, so that a sync cannot move an entry between months while they are read. */
function readEntriesOldestFirst(
  repository: EntryRepository,
  metricId: string,
): Entry[] {
  const entries = repository
    .listMonths(metricId)
    .flatMap(month => repository.readMonth(metricId, month));
  // Keeps only one metric's history in memory.
  repository.clearCache();
  return entries.filter(isLive).sort(compareNewestFirst).reverse();
}

function* generateChunks(
  serializer: ExportSerializer,
  trackedMetrics: TrackedMetric[],
  repository: EntryRepository,
): Generator<Chunk> {
  yield { text: serializer.header, fraction: 0 };
  let separator = '';
  for (const [index, trackedMetric] of trackedMetrics.entries()) {
    const entries = readEntriesOldestFirst(repository, trackedMetric.metric.id);
    for (const batch of drainInBatches(entries)) {
      yield {
        text: separator + serializer.serializeEntries(batch, trackedMetric),
        fraction: index / trackedMetrics.length,
      };
      separator = serializer.separator;
    }
  }
  yield { text: serializer.footer, fraction: 1 };
}

async function writeExportFile(
  { platform, tracker, repositories }: Services,
  serializer: ExportSerializer,
  reportProgress: ReportProgress,
): Promise<TemporaryFile> {
  // Read before the first `await`, so that the entries belong to the metrics of the header.
  const { trackedMetrics } = tracker.store.getState();
  const chunks = generateChunks(
    serializer,
    trackedMetrics,
    repositories.entries,
  );
  const file = await platform.files.createTemporaryFile(serializer.fileName);
  let characterCount = 0;
  for (const { text, fraction } of chunks) {
    characterCount += text.length;
    if (characterCount > serializer.maxCharacterCount) {
      throw new BackupError('exportTooLarge');
    }
    await file.appendText(text);
    await reportProgress({ step: 'exporting', fraction });
  }
  return file;
}

/**
 * Writes the visible rows to a file and opens the share sheet. The file stays until
 * the next launch, because the receiving app can read it after the sheet has closed.
 */
export async function exportData(
  services: Services,
  format: ExportFormat,
  reportProgress: ReportProgress,
): Promise<ShareOutcome> {
  const serializer =
    format === 'backup'
      ? createBackupSerializer(services)
      : createCsvSerializer(services);
  const file = await writeExportFile(
    services,
    serializer,
    reportProgress,
  ).catch(async error => {
    await services.platform.files.deleteTemporaryFiles();
    throw convertToBackupError(error, 'writeFailed');
  });
  return file.openShareSheet(serializer.mimeType);
}
