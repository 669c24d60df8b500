import { createImportedEntryId, mergeImportedEntry } from '@rangeline/core';
import { buildEntry, buildMilestone, METRIC_ID } from '../../../test/builders';
import {
  addValue,
  type SyncDevice,
} from '../../../test/fixtures/createSyncFixture';
import { listVisibleEntries } from '../../../test/fixtures/createTrackerFixture';
import { METRIC_DEFAULTS } from '../../store/tracker';

/** `choice` selects the edited row and its new value. */
type Edit = (device: SyncDevice, choice: number) => void;

function defineEdit<Row>(
  listRows: (device: SyncDevice) => Row[],
  editRow: (device: SyncDevice, row: Row, choice: number) => void,
): Edit {
  return (device, choice) => {
    const rows = listRows(device);
    if (rows.length > 0) {
      editRow(device, rows[choice % rows.length], choice);
    }
  };
}

const listDashboards = ({ tracker }: SyncDevice) =>
  tracker.store.getState().dashboards;
const listMetrics = ({ tracker }: SyncDevice) =>
  tracker.store.getState().trackedMetrics.map(({ metric }) => metric);
const listMilestones = ({ tracker }: SyncDevice) =>
  tracker.store
    .getState()
    .trackedMetrics.flatMap(({ milestones }) => milestones);

export const EDITS: Record<string, Edit> = {
  addDashboard: ({ tracker }, choice) =>
    tracker.createDashboard({
      name: `Dashboard ${choice}`,
      color: 'red',
      symbol: 'bolt',
    }),
  // The first dashboard and metric stay, so that most runs have entries to conflict on.
  deleteDashboard: defineEdit(
    device => listDashboards(device).slice(1),
    ({ tracker }, { id }) => tracker.deleteDashboard(id),
  ),
  deleteMetric: defineEdit(
    device => listMetrics(device).slice(1),
    ({ tracker }, { id }) => tracker.deleteMetric(id),
  ),
  addMetric: defineEdit(listDashboards, ({ tracker }, { id }) =>
    tracker.createMetric({
      ...METRIC_DEFAULTS,
      dashboardId: id,
      name: 'Metric',
    }),
  ),
  renameMetric: defineEdit(listMetrics, ({ tracker }, { id }, choice) =>
    tracker.updateMetric(id, { name: `Metric ${choice}` }),
  ),
  addMilestone: defineEdit(listMetrics, ({ tracker }, { id }) =>
    tracker.createMilestone(id, buildMilestone()),
  ),
  deleteMilestone: defineEdit(listMilestones, ({ tracker }, { id }) =>
    tracker.deleteMilestone(id),
  ),
  addEntry: defineEdit(listMetrics, (device, { id }, choice) =>
    addValue(device, choice, id),
  ),
  changeEntry: defineEdit(listVisibleEntries, ({ tracker }, entry, value) =>
    tracker.updateEntry(entry, { value }),
  ),
  moveEntry: defineEdit(listVisibleEntries, ({ tracker }, entry, choice) =>
    tracker.updateEntry(entry, {
      recordedAt: `2026-0${1 + (choice % 9)}-15T08:00:00.000Z`,
    }),
  ),
  deleteEntry: defineEdit(listVisibleEntries, ({ tracker }, entry) =>
    tracker.deleteEntry(entry),
  ),
  importEntry({ tracker, platform }, value) {
    const now = platform.clock.getCurrentTime();
    const importedEntry = buildEntry({
      id: createImportedEntryId(METRIC_ID, 'weight', String(value % 2)),
      value,
      origin: 'health',
      updatedAt: now.toISOString(),
    });
    const entry = mergeImportedEntry(
      tracker.findEntry(importedEntry),
      importedEntry,
      now,
    );
    tracker.saveRows({ entries: entry ? [entry] : [] });
  },
};
