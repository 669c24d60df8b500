/** A clock that stands still until the test moves it. */
export function createTestClock(startTime = '2026-06-15T12:00:00.000Z') {
  let epochMs = Date.parse(startTime);
  return {
    getCurrentTime: () => new Date(epochMs),
    advanceBy(durationMs: number) {
      epochMs += durationMs;
    },
    setTime(timestamp: string) {
      epochMs = Date.parse(timestamp);
    },
  };
}
