import {
  providerSchema,
  type Connection,
  type Provider,
} from '@rangeline/core';
import {
  buildConnection,
  buildRun,
} from '../../test/fixtures/connectionBuilders';
import type { Device } from '../../test/e2e/harness';
import { DEMO_SERVICES } from '../providers/demoServices';
import { SAMPLE_IDS } from '../sampleData';

const RUNS = [
  buildRun({ addedCount: 2 }),
  buildRun({ correctedCount: 1, finishedAt: '2027-01-09T08:22:00.000Z' }),
  buildRun({
    errorCode: 'rate_limited',
    finishedAt: '2027-01-09T08:07:00.000Z',
  }),
  buildRun({
    addedCount: 1240,
    skippedCount: 3,
    finishedAt: '2027-01-08T18:15:00.000Z',
  }),
];

const LINKS = [
  { metricId: SAMPLE_IDS.weight, sourceRef: 'demo-scale:weight', unit: 'kg' },
  { metricId: SAMPLE_IDS.bodyFat, sourceRef: 'demo-scale:body-fat', unit: '%' },
  {
    metricId: SAMPLE_IDS.steps,
    sourceRef: 'demo-tracker:steps',
    unit: 'steps',
  },
  {
    metricId: SAMPLE_IDS.power,
    sourceRef: 'demo-meter:electricity',
    unit: 'kWh',
  },
  { metricId: SAMPLE_IDS.savings, sourceRef: 'demo-bank:savings', unit: '$' },
];

export async function linkSampleMetrics(device: Device): Promise<void> {
  const handle = await device.getHandle();
  await handle.evaluate(({ services }, links) => {
    for (const { metricId, ...link } of links) {
      services.tracker.updateMetric(metricId, {
        ...link,
        source: 'external',
        importStartDate: '2026-01-09',
      });
    }
  }, LINKS);
}

export async function serveProviders(
  device: Device,
  providers: Provider[],
): Promise<void> {
  const { page } = device;
  await page.route('**/connections', route =>
    route.fulfill({ json: { providers } }),
  );
  await page.route('**/connections/*/runs', route =>
    route.fulfill({ json: { runs: RUNS } }),
  );
  const handle = await device.getHandle();
  await handle.evaluate(({ services }) =>
    services.connections.refreshProviders(),
  );
}

/** Holds states that pass within seconds on the real backend. Omitted services are disconnected. */
export function serveConnections(
  device: Device,
  connectionsByProviderId: Record<string, Partial<Connection>>,
): Promise<void> {
  const providers = DEMO_SERVICES.map(service => {
    const overrides = connectionsByProviderId[service.id];
    const connection = overrides
      ? buildConnection({ provider: service.id, ...overrides })
      : null;
    return providerSchema.parse({ ...service, connection });
  });
  return serveProviders(device, providers);
}
