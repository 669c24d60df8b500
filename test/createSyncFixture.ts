import type { RowSet } from '@rangeline/core';
import { createAccountServices } from '../src/account/createAccountServices';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { buildDashboard, buildMetric, METRIC_ID, NOW } from './builders';
import {
  createServerPlatform,
  createSubscriberPlatform,
  type ServerPlatformOptions,
} from './createSubscriberPlatform';
import type { TestPlatform } from './createTestPlatform';

export type SyncDevice = ReturnType<typeof launchDevice>;

/** Starts no timer, so the device syncs only when the test says so. */
export function launchDevice(platform: TestPlatform) {
  const device = createDeviceServices(platform);
  return { ...device, ...createAccountServices(device), platform };
}

export function createSignedOutFixture(options?: ServerPlatformOptions) {
  const { platform, server, account } = createServerPlatform(options);
  return { server, account, device: launchDevice(platform) };
}

/** A subscriber's device that is in sync with the default dashboard and metric, and `rows`. */
export async function createSyncFixture(rows: Partial<RowSet> = {}) {
  const { server, account } = createServerPlatform();
  account.writeRows({
    dashboards: [buildDashboard()],
    metrics: [buildMetric()],
    ...rows,
  });

  async function addDevice(now = NOW) {
    const { platform } = await createSubscriberPlatform({ server, now });
    return launchDevice(platform);
  }

  return { server, account, addDevice, device: await addDevice() };
}

export function addValue(
  { tracker }: SyncDevice,
  value: number,
  metricId = METRIC_ID,
) {
  return tracker.addEntry(metricId, {
    value,
    recordedAt: NOW,
    utcOffsetMinutes: 0,
    note: null,
  });
}

/** Resolves once every request has gone as far as it can without a timer. */
export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}
