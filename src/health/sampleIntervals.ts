import { HOUR_MS, type HealthSample } from '../platform/health/HealthStore';

/** A longer time awake ends a sleep session. */
export const MAX_SLEEP_GAP_MS = 3 * HOUR_MS;

/** A total order, so that every device keeps the same one of two duplicates. */
function compareSamples(left: HealthSample, right: HealthSample): number {
  return (
    left.startMs - right.startMs ||
    right.endMs - left.endMs ||
    right.value - left.value
  );
}

/**
 * Counts each instant once, however many sources recorded it: a sample loses the part
 * that an earlier one covers, and that share of its value. Returns the oldest first.
 */
export function removeOverlaps(samples: HealthSample[]): HealthSample[] {
  const disjointSamples: HealthSample[] = [];
  for (const sample of [...samples].sort(compareSamples)) {
    const { startMs, endMs, value } = sample;
    const coveredEndMs = disjointSamples.at(-1)?.endMs ?? -Infinity;
    if (startMs >= coveredEndMs) {
      disjointSamples.push(sample);
    } else if (endMs > coveredEndMs) {
      const uncoveredFraction = (endMs - coveredEndMs) / (endMs - startMs);
      disjointSamples.push({
        startMs: coveredEndMs,
        endMs,
        value: value * uncoveredFraction,
      });
    }
  }
  return disjointSamples;
}

/** Joins the stages of each night or nap into one sample, whose value is the time asleep. */
export function mergeSleepSessions(samples: HealthSample[]): HealthSample[] {
  const sessions: HealthSample[] = [];
  for (const sample of removeOverlaps(samples)) {
    const session = sessions.at(-1);
    if (session && sample.startMs - session.endMs <= MAX_SLEEP_GAP_MS) {
      session.endMs = sample.endMs;
      session.value += sample.value;
    } else {
      sessions.push({ ...sample });
    }
  }
  return sessions;
}
