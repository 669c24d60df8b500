import type { Clock } from '../../src/platform/clock/Clock';
import type { HealthStore } from '../../src/platform/health/HealthStore';

export type FakeHealthStore = HealthStore;

export function createFakeHealthStore(_clock: Clock): FakeHealthStore {
  return {};
}
