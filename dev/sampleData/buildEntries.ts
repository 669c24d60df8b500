import {
  createEntryTime,
  DAY_MS,
  getZonedDate,
  resolveInstant,
  type Entry,
  type Metric,
} from '@rangeline/core';
import { createRowId } from './ids';
import { createRandom } from './random';
import type { EndTime, HistorySpec, MetricSpec } from './specs';

const ENTRY_TIME = '07:30';
const MAX_JITTER_MINUTES = 25;
const MINUTE_MS = 60_000;

/** Newest first. */
function generateHistory(
  { dayCount, startValue, endValue, noise, intervalDays = 1 }: HistorySpec,
  getRandom: () => number,
): (number | null)[] {
  return Array.from({ length: dayCount }, (_value, dayIndex) => {
    if (dayIndex % intervalDays !== 0) {
      return null;
    }
    const lineValue =
      endValue + ((startValue - endValue) * dayIndex) / dayCount;
    // Half is a slow wave, since real values drift for days at a time.
    const deviation = Math.sin(dayIndex / 6) / 2 + getRandom() - 0.5;
    return lineValue + deviation * noise;
  });
}

export function buildEntries(
  { seed, recentValues = [], history, notes = {} }: MetricSpec,
  metric: Metric,
  { now, timeZone }: EndTime,
): Entry[] {
  const getRandom = createRandom(seed);
  const valuesByDaysAgo = [
    ...[...recentValues].reverse(),
    ...(history ? generateHistory(history, getRandom) : []),
  ];
  const date = getZonedDate(now, timeZone);
  const todayMs = resolveInstant(
    { date, time: ENTRY_TIME },
    timeZone,
  ).getTime();
  const { utcOffsetMinutes } = createEntryTime(now, timeZone);

  function getRecordedMs(daysAgo: number): number {
    if (daysAgo === 0) {
      return Math.min(todayMs, now.getTime());
    }
    const jitterMinutes = Math.round(
      (2 * getRandom() - 1) * MAX_JITTER_MINUTES,
    );
    return todayMs - daysAgo * DAY_MS + jitterMinutes * MINUTE_MS;
  }

  function buildEntry(value: number, daysAgo: number): Entry {
    return {
      id: createRowId('entry', seed, daysAgo),
      metricId: metric.id,
      value: Number(value.toFixed(metric.decimals)),
      recordedAt: new Date(getRecordedMs(daysAgo)).toISOString(),
      utcOffsetMinutes,
      note: notes[daysAgo] ?? null,
      origin: 'manual',
      externalId: null,
      isUserEdited: false,
      updatedAt: metric.updatedAt,
      deletedAt: null,
    };
  }

  return valuesByDaysAgo.flatMap((value, daysAgo) =>
    value === null ? [] : buildEntry(value, daysAgo),
  );
}
