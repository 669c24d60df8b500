import { createStore, type StoreApi } from 'zustand';
import type { Clock } from '../../platform/clock/Clock';
import type { Repositories } from '../../storage/repositories';
import {
  createDashboardActions,
  type DashboardActions,
} from './dashboardActions';
import { createEntryActions, type EntryActions } from './entryActions';
import { createMetricActions, type MetricActions } from './metricActions';
import {
  createMilestoneActions,
  type MilestoneActions,
} from './milestoneActions';
import { createRowWriter, type ChangeQueue, type RowWriter } from './rowWriter';
import { buildTrackerState, type TrackerState } from './trackerState';

/** The user's dashboards, metrics, entries and milestones. Actions throw when a write fails. */
export interface Tracker
  extends
    DashboardActions,
    MetricActions,
    EntryActions,
    MilestoneActions,
    Pick<RowWriter, 'saveRows' | 'storeRows'> {
  store: StoreApi<TrackerState>;
}

export function createTracker(
  repositories: Repositories,
  changeQueue: ChangeQueue,
  clock: Clock,
): Tracker {
  const store = createStore(() => buildTrackerState(repositories, []));
  const writer = createRowWriter(store, repositories, changeQueue);
  const context = { store, repositories, writer, clock };
  return {
    store,
    saveRows: writer.saveRows,
    storeRows: writer.storeRows,
    ...createDashboardActions(context),
    ...createMetricActions(context),
    ...createEntryActions(context),
    ...createMilestoneActions(context),
  };
}
