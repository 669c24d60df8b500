import { calculateMilestoneProgress, type Entry } from '@rangeline/core';
import type { Services } from '../services/createServices';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  MAX_BACKUP_BYTE_COUNT,
} from './backupFormat';
import type { ExportSerializer } from './ExportSerializer';

const ROW_SEPARATOR = ',\n';
const NON_ASCII_CHARACTER = /[\u0080-\uFFFF]/g;

/** ASCII survives any 8-bit encoding, and takes half the memory of UTF-16 when it is restored. */
function escapeNonAscii(json: string): string {
  return json.replace(
    NON_ASCII_CHARACTER,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function serializeRows(rows: object[]): string {
  return escapeNonAscii(
    rows.map(row => JSON.stringify(row)).join(ROW_SEPARATOR),
  );
}

/** `entrySchema` restores the defaults, which would take a quarter of the file. */
function omitDefaults(entry: Entry): Partial<Entry> {
  return {
    ...entry,
    note: entry.note ?? undefined,
    externalId: entry.externalId ?? undefined,
    isUserEdited: entry.isUserEdited || undefined,
    deletedAt: undefined,
  };
}

export function createBackupSerializer(services: Services): ExportSerializer {
  const { dashboards, trackedMetrics } = services.tracker.store.getState();
  const { currentDate } = services.calendar.store.getState();
  const exportedAt = services.platform.clock.getCurrentTime().toISOString();
  const metrics = trackedMetrics.map(({ metric }) => metric);
  const milestones = trackedMetrics.flatMap(trackedMetric =>
    trackedMetric.milestones.map(milestone => ({
      ...milestone,
      status: calculateMilestoneProgress(
        milestone,
        trackedMetric.dailyValues,
        currentDate,
      ).status,
    })),
  );
  const reminders = services.reminders.store
    .getState()
    .reminders.filter(({ metricId }) =>
      metrics.some(({ id }) => id === metricId),
    );

  return {
    fileName: `rangeline-backup-${currentDate}.json`,
    mimeType: 'application/json',
    maxCharacterCount: MAX_BACKUP_BYTE_COUNT,
    header: [
      '{',
      `"format": "${BACKUP_FORMAT}",`,
      `"version": ${BACKUP_VERSION},`,
      `"exportedAt": "${exportedAt}",`,
      `"dashboards": [\n${serializeRows(dashboards)}\n],`,
      `"metrics": [\n${serializeRows(metrics)}\n],`,
      `"milestones": [\n${serializeRows(milestones)}\n],`,
      `"reminders": [\n${serializeRows(reminders)}\n],`,
      '"entries": [\n',
    ].join('\n'),
    separator: ROW_SEPARATOR,
    footer: '\n]\n}\n',
    serializeEntries: entries => serializeRows(entries.map(omitDefaults)),
  };
}
