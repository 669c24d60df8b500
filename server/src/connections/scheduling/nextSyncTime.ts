import { DAY_MS, type Timestamp } from '@rangeline/core';

const SYNC_INTERVAL_MS = 60 * 60_000;
const FIRST_RETRY_DELAY_MS = 60_000;
const MAX_RETRY_AFTER_MS = 7 * DAY_MS;
const JITTER_FRACTION = 0.1;

/** Shortens `delayMs` at random, so that connections do not become due together. */
function applyJitter(delayMs: number): number {
  return delayMs * (1 - JITTER_FRACTION * Math.random());
}

function addDelay(now: Date, delayMs: number): Timestamp {
  return new Date(now.getTime() + delayMs).toISOString();
}

/** Reads seconds or an HTTP date. Returns null unless `header` names a future time. */
function parseRetryAfterMs(header: string, now: Date): number | null {
  const seconds = Number(header);
  const delayMs = Number.isNaN(seconds)
    ? Date.parse(header) - now.getTime()
    : seconds * 1000;
  return delayMs > 0 ? Math.min(delayMs, MAX_RETRY_AFTER_MS) : null;
}

export function calculateNextSyncTime(now: Date): Timestamp {
  return addDelay(now, applyJitter(SYNC_INTERVAL_MS));
}

/** Follows `retryAfter`; without it, the delay doubles with `failureCount` up to the sync interval. */
export function calculateRetryTime(
  now: Date,
  failureCount: number,
  retryAfter: string | null,
): Timestamp {
  const backoffMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    SYNC_INTERVAL_MS,
  );
  const retryAfterMs = retryAfter ? parseRetryAfterMs(retryAfter, now) : null;
  return addDelay(now, retryAfterMs ?? applyJitter(backoffMs));
}
