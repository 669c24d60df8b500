const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** Exponential backoff. `jitter`, from 0 to 1, spreads devices over the upper half of the delay. */
export function getRetryDelayMs(failureCount: number, jitter: number): number {
  const delayMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
  return (delayMs * (1 + jitter)) / 2;
}
