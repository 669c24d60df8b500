import { DEMO_SERVICES } from '../../../../../dev/providers/demoServices';
import type { FakeSample } from '../../../../../dev/providers/FakeService';

/** The demo services without generated data, so that each test sets the samples that it expects. */
export const EMPTY_SERVICES = DEMO_SERVICES.map(service => ({
  ...service,
  streams: service.streams.map(stream => ({
    ...stream,
    generateSamples: () => [],
  })),
}));

/** A sample on the morning of the test clock's day, June 15, 2026. */
export function buildSample(overrides: Partial<FakeSample> = {}): FakeSample {
  return {
    externalId: 'sample-1',
    value: 160,
    recordedAt: '2026-06-15T07:00:00Z',
    ...overrides,
  };
}

/** One sample for each value, all on the same morning. */
export function buildSamples(values: number[]): FakeSample[] {
  return values.map(value =>
    buildSample({ externalId: `sample-${value}`, value }),
  );
}
