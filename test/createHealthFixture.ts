import type { Metric } from '@rangeline/core';
import { createHealthImport } from '../src/health/createHealthImport';
import {
  createSleepSample,
  SAMPLE_UNITS,
  type HealthType,
} from '../src/platform/health/HealthStore';
import type { DeviceServices } from '../src/services/createDeviceServices';
import { selectTrackedMetric } from '../src/store/tracker';
import { buildMetric, METRIC_ID } from './builders';
import { createTrackerFixture } from './createTrackerFixture';

/** The default metric, linked to `healthType` from a year ago. */
export function buildHealthMetric(
  healthType: HealthType = 'steps',
  overrides: Partial<Metric> = {},
) {
  return buildMetric({
    name: `My ${healthType}`,
    unit: SAMPLE_UNITS[healthType],
    decimals: 0,
    aggregation: healthType === 'weight' ? 'last' : 'sum',
    source: 'health',
    sourceRef: healthType,
    importStartDate: '2026-01-09',
    ...overrides,
  });
}

export function buildSample(value: number, start: string, end = start) {
  return { value, startMs: Date.parse(start), endMs: Date.parse(end) };
}

export function buildSleep(start: string, end: string) {
  return createSleepSample(buildSample(0, start, end));
}

/** A device with `metrics`, an empty health store and no link yet. */
export function createHealthFixture(metrics = [buildHealthMetric()]) {
  const device = createTrackerFixture({ metrics });
  const { health } = device.platform;
  health.updateSettings({ hasGeneratedSamples: false });
  const healthImport = createHealthImport(device);
  return {
    device,
    health,
    healthImport,
    getStatus: (metricId = METRIC_ID) =>
      healthImport.store.getState().statusesByMetricId.get(metricId),
  };
}

export function getValuesByDate(
  { tracker }: Pick<DeviceServices, 'tracker'>,
  metricId = METRIC_ID,
) {
  const dailyValues =
    selectTrackedMetric(tracker.store.getState(), metricId)?.dailyValues ?? [];
  return Object.fromEntries(
    [...dailyValues].map(({ date, value }) => [date, value]),
  );
}
