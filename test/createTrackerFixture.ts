import type { RowSet } from '@rangeline/core';
import {
  createDeviceServices,
  type DeviceServices,
} from '../src/services/createDeviceServices';
import { buildDashboard, buildMetric } from './builders';
import { createTestPlatform } from './createTestPlatform';

/** Launches the device services on storage that holds the default dashboard and metric, and `rows`. */
export function createTrackerFixture(rows: Partial<RowSet> = {}) {
  const platform = createTestPlatform();
  createDeviceServices(platform).tracker.storeRows({
    dashboards: [buildDashboard()],
    metrics: [buildMetric()],
    ...rows,
  });
  return {
    ...createDeviceServices(platform),
    platform,
    restartDevice: () => createDeviceServices(platform),
  };
}

/** Each metric's entries, newest first. */
export function listVisibleEntries({
  tracker,
}: Pick<DeviceServices, 'tracker'>) {
  const { trackedMetrics } = tracker.store.getState();
  return trackedMetrics
    .flatMap(({ recordedDays }) => [...recordedDays])
    .flatMap(day => day.entries);
}

export function listVisibleValues(device: Pick<DeviceServices, 'tracker'>) {
  return listVisibleEntries(device).map(entry => entry.value);
}
