import type { Clock } from '../../src/platform/clock/Clock';

export interface FakeClock extends Clock {
  setTime(timestamp: string): void;
  advanceTime(durationMs: number): void;
}

/** Stands still until it is set. */
export function createFakeClock(initialTimestamp: string): FakeClock {
  let epochMs = Date.parse(initialTimestamp);
  return {
    getCurrentTime: () => new Date(epochMs),
    setTime(timestamp) {
      epochMs = Date.parse(timestamp);
    },
    advanceTime(durationMs) {
      epochMs += durationMs;
    },
  };
}
