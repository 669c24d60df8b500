import { TABLE_NAMES, type Timestamp } from '@rangeline/core';
import { BackupError } from './BackupError';
import type { Backup } from './backupFormat';

interface RowIdentity {
  id: string;
  dashboardId?: string;
  metricId?: string;
  deletedAt?: Timestamp | null;
}

/** Throws unless every row is live, has a unique id and has its parent in the backup. */
export function validateIntegrity(backup: Backup): void {
  const dashboardIds = new Set(backup.dashboards.map(({ id }) => id));
  const metricIds = new Set(backup.metrics.map(({ id }) => id));
  const visitedIds = new Set<string>();

  function findInvalidField(row: RowIdentity): keyof RowIdentity | null {
    if (visitedIds.has(row.id)) {
      return 'id';
    }
    if (row.dashboardId && !dashboardIds.has(row.dashboardId)) {
      return 'dashboardId';
    }
    if (row.metricId && !metricIds.has(row.metricId)) {
      return 'metricId';
    }
    return row.deletedAt ? 'deletedAt' : null;
  }

  for (const table of [...TABLE_NAMES, 'reminders'] as const) {
    visitedIds.clear();
    backup[table].forEach((row, index) => {
      const invalidField = findInvalidField(row);
      if (invalidField) {
        throw new BackupError('invalidField', [table, index, invalidField]);
      }
      visitedIds.add(row.id);
    });
  }
}
