import { calculateAverage, calculateSum, VALUE_LIMIT } from '@rangeline/core';
import type { HealthSample, HealthType } from '../platform/health/HealthStore';
import type { ImportDay } from './importWindows';
import {
  MAX_SLEEP_GAP_MS,
  mergeSleepSessions,
  removeOverlaps,
} from './sampleIntervals';

/** The content of one entry, in the unit of its samples. */
export interface HealthValue {
  externalId: string;
  recordedAtMs: number;
  value: number;
}

function isInDay(epochMs: number, day: ImportDay): boolean {
  return epochMs >= day.startMs && epochMs < day.endMs;
}

/** One value for each day on which a sample starts. */
function summarizeDays(
  samples: HealthSample[],
  days: ImportDay[],
  combineValues: (values: number[]) => number,
): HealthValue[] {
  return days.flatMap(day => {
    const values = samples
      .filter(sample => isInDay(sample.startMs, day))
      .map(sample => sample.value);
    if (values.length === 0) {
      return [];
    }
    return {
      externalId: day.date,
      recordedAtMs: day.startMs,
      value: combineValues(values),
    };
  });
}

/** Sleep counts toward the day of waking up. */
function summarizeSleep(
  samples: HealthSample[],
  days: ImportDay[],
  now: Date,
): HealthValue[] {
  const allSessions = mergeSleepSessions(samples);
  return days.flatMap(day => {
    // A session that can still continue after midnight has no waking day yet.
    const latestEndMs = Math.max(day.endMs, now.getTime()) - MAX_SLEEP_GAP_MS;
    const sessions = allSessions.filter(
      ({ endMs }) => isInDay(endMs, day) && endMs <= latestEndMs,
    );
    if (sessions.length === 0) {
      return [];
    }
    return {
      externalId: day.date,
      recordedAtMs: sessions[0].endMs,
      value: calculateSum(sessions.map(session => session.value)),
    };
  });
}

/** A measurement is identified by its time, because each copy of it has another id in the store. */
function listMeasurements(
  samples: HealthSample[],
  days: ImportDay[],
): HealthValue[] {
  const valuesByTime = new Map(
    samples.map(({ startMs, value }) => [startMs, value]),
  );
  return [...valuesByTime]
    .filter(([recordedAtMs]) => days.some(day => isInDay(recordedAtMs, day)))
    .map(([recordedAtMs, value]) => ({
      externalId: new Date(recordedAtMs).toISOString(),
      recordedAtMs,
      value,
    }));
}

/** Turns the samples of either health store into the values of `days`. */
export function summarizeSamples(
  healthType: HealthType,
  storeSamples: HealthSample[],
  days: ImportDay[],
  now: Date,
): HealthValue[] {
  // The stores report 0 for a day or a workout without data.
  const samples = storeSamples.filter(
    ({ value }) => value > 0 && value < VALUE_LIMIT,
  );
  switch (healthType) {
    case 'steps':
      // Apple Health splits a walk across hours in fractions of a step.
      return summarizeDays(samples, days, values =>
        Math.round(calculateSum(values)),
      );
    case 'activeCalories':
      return summarizeDays(samples, days, calculateSum);
    case 'workouts':
      return summarizeDays(removeOverlaps(samples), days, calculateSum);
    case 'restingHeartRate':
      // Daily, because a watch replaces its estimate with new samples during the day.
      return summarizeDays(samples, days, calculateAverage);
    case 'sleep':
      return summarizeSleep(samples, days, now);
    case 'weight':
      return listMeasurements(samples, days);
  }
}
