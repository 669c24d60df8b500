import type {
  Connection,
  ConnectionRun,
  Metric,
  Provider,
} from '@rangeline/core';
import { v4 as uuidv4 } from 'uuid';
import { buildMetric, METRIC_ID, NOW } from './builders';

const CONNECTION_ID = '00000000-0000-4000-8000-00000000c001';

/** An active connection that synced four minutes before `NOW`. */
export function buildConnection(
  overrides: Partial<Connection> = {},
): Connection {
  return {
    id: CONNECTION_ID,
    provider: 'demo-scale',
    status: 'active',
    lastSyncAt: '2027-01-09T09:37:00.000Z',
    errorCode: null,
    errorMessage: null,
    nextSyncAt: '2027-01-09T10:05:00.000Z',
    currentRun: null,
    deniedStreamKeys: [],
    importProgress: null,
    ...overrides,
  };
}

export const IMPORTING = {
  currentRun: { state: 'running', since: NOW },
  importProgress: {
    fraction: 0.78,
    fractionsByMetricId: { [METRIC_ID]: 0.78 },
    oldestDate: '2026-03-30',
    entryCount: 1240,
  },
} satisfies Partial<Connection>;

export const SLOW = {
  currentRun: { state: 'running', since: '2027-01-09T09:40:00.000Z' },
} satisfies Partial<Connection>;

export const UNAVAILABLE = {
  status: 'error',
  errorCode: 'provider_unavailable',
  lastSyncAt: '2027-01-09T06:20:00.000Z',
} satisfies Partial<Connection>;

export const REVOKED = {
  status: 'revoked',
  errorCode: 'access_revoked',
  lastSyncAt: '2027-01-06T12:00:00.000Z',
  nextSyncAt: null,
} satisfies Partial<Connection>;

/** Demo Scale, with `buildConnection(connection)`, or disconnected for null. */
export function buildProvider(
  connection: Partial<Connection> | null = {},
): Provider {
  const stream = { aggregation: 'last', decimals: 1 } as const;
  return {
    id: 'demo-scale',
    name: 'Demo Scale',
    symbol: 'weight-scale',
    color: 'teal',
    streams: [
      { ...stream, key: 'weight', name: 'Body weight', unit: 'lb' },
      { ...stream, key: 'body-fat', name: 'Body fat', unit: '%' },
      {
        key: 'steps',
        name: 'Steps',
        unit: 'steps',
        aggregation: 'sum',
        decimals: 0,
      },
    ],
    connection: connection && buildConnection(connection),
  };
}

export function buildLinkedMetric(overrides: Partial<Metric> = {}): Metric {
  return buildMetric({
    source: 'external',
    sourceRef: 'demo-scale:weight',
    importStartDate: '2026-01-01',
    ...overrides,
  });
}

export function buildRun(
  overrides: Partial<ConnectionRun> = {},
): ConnectionRun {
  return {
    id: uuidv4(),
    startedAt: '2027-01-09T09:36:59.000Z',
    finishedAt: '2027-01-09T09:37:00.000Z',
    outcome: overrides.errorCode ? 'failed' : 'succeeded',
    errorCode: null,
    addedCount: 0,
    correctedCount: 0,
    deletedCount: 0,
    skippedCount: 0,
    ...overrides,
  };
}
