import type { RowSet } from '@rangeline/core';
import { createPickedFile } from '../dev/fakes/createFakeFiles';
import { exportData, type ExportFormat } from '../src/backup/exportData';
import { readBackup } from '../src/backup/readBackup';
import { restoreBackup } from '../src/backup/restoreBackup';
import { createServices } from '../src/services/createServices';
import { buildDashboard, buildMetric, NOW } from './builders';
import { createSyncFixture } from './createSyncFixture';
import { createTestPlatform } from './createTestPlatform';
import { createTrackerFixture } from './createTrackerFixture';

export type BackupDevice = ReturnType<typeof launchServices>;

export async function ignoreProgress() {}

/** Creates every service and starts none. */
export function launchServices(platform = createTestPlatform()) {
  return { ...createServices(platform), platform };
}

/** A free user's device with the default dashboard and metric, and `rows`. */
export function createBackupFixture(rows?: Partial<RowSet>) {
  return launchServices(createTrackerFixture(rows).platform);
}

/** A subscriber's device that is in sync with the default dashboard and metric, and `rows`. */
export async function createSyncedBackupFixture(rows?: Partial<RowSet>) {
  const { server, account, device } = await createSyncFixture(rows);
  return { server, account, device: launchServices(device.platform) };
}

/** A backup of the default dashboard and metric. `overrides` may be invalid. */
export function buildBackupText(overrides: object = {}) {
  const backup = {
    format: 'rangeline-backup',
    version: 1,
    exportedAt: NOW,
    dashboards: [buildDashboard()],
    metrics: [buildMetric()],
    milestones: [],
    reminders: [],
    entries: [],
    ...overrides,
  };
  return JSON.stringify(backup, null, 2);
}

export async function exportText(
  device: BackupDevice,
  format: ExportFormat = 'backup',
) {
  await exportData(device, format, ignoreProgress);
  const [{ text }] = device.platform.files.sharedFiles.slice(-1);
  return text;
}

export function readBackupText(text: string) {
  return readBackup(createPickedFile(text), ignoreProgress);
}

export async function restoreText(device: BackupDevice, text: string) {
  return restoreBackup(device, await readBackupText(text), ignoreProgress);
}
