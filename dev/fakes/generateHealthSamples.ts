import { DAY_MS, getZonedDate } from '@rangeline/core';
import { listDays, type ImportDay } from '../../src/health/importWindows';
import {
  createSleepSample,
  HOUR_MS,
  type HealthQuery,
  type HealthSample,
  type HealthType,
  type TimeInterval,
} from '../../src/platform/health/HealthStore';
import { createRandom } from '../sampleData/random';

const FIRST_ACTIVE_HOUR = 7;
/** The percentage of a day's movement in each hour, with peaks for the commute and lunch. */
const HOURLY_PERCENTAGES = [9, 14, 4, 3, 4, 11, 7, 3, 4, 5, 13, 12, 6, 3, 2];
const WORKOUT_WEEKDAYS = [2, 4, 6];

interface DayContext {
  /** Sunday is 0. */
  weekday: number;
  /** From -1 to 1 over about two years. */
  drift: number;
  nextRandom(min: number, max: number): number;
  /** Takes hours since the day's midnight. */
  createInterval(startHour: number, endHour?: number): TimeInterval;
}

function createDayContext({ date, startMs }: ImportDay): DayContext {
  const epochDay = Date.parse(date) / DAY_MS;
  const nextFraction = createRandom(epochDay);
  const convertHour = (hour: number): number =>
    startMs + Math.round(hour * 60) * 60_000;
  return {
    weekday: new Date(date).getUTCDay(),
    drift: Math.sin(epochDay / 120),
    nextRandom: (min, max) => min + nextFraction() * (max - min),
    createInterval: (startHour, endHour = startHour) => ({
      startMs: convertHour(startHour),
      endMs: convertHour(endHour),
    }),
  };
}

function splitIntoHours(total: number, day: DayContext): HealthSample[] {
  const { startMs } = day.createInterval(FIRST_ACTIVE_HOUR);
  return HOURLY_PERCENTAGES.map((percentage, index) => ({
    startMs: startMs + index * HOUR_MS,
    endMs: startMs + (index + 1) * HOUR_MS,
    value: (total * percentage) / 100,
  }));
}

/** The watch records the night around a short waking, and the phone a part of it again. */
function generateNight({
  nextRandom,
  createInterval,
}: DayContext): HealthSample[] {
  const bedtimeHour = nextRandom(-1.6, -0.2);
  return [
    createInterval(bedtimeHour, 3),
    createInterval(3.2, nextRandom(6.1, 7)),
    createInterval(bedtimeHour, 2),
  ].map(createSleepSample);
}

function generateDay(healthType: HealthType, day: DayContext): HealthSample[] {
  const { weekday, drift, nextRandom, createInterval } = day;
  const hasWorkout = WORKOUT_WEEKDAYS.includes(weekday);
  const activityFactor =
    nextRandom(0.65, 1.3) + (hasWorkout ? 0.35 : 0) - drift * 0.12;
  switch (healthType) {
    case 'steps':
      return splitIntoHours(7400 * activityFactor, day);
    case 'activeCalories':
      return splitIntoHours(460 * activityFactor, day);
    case 'workouts':
      return hasWorkout
        ? [
            {
              ...createInterval(8, 8.75),
              value: Math.round(240 * activityFactor),
            },
          ]
        : [];
    case 'restingHeartRate':
      return [
        {
          ...createInterval(7),
          value: Math.round(nextRandom(58, 63) + 3 * drift),
        },
      ];
    case 'sleep':
      return generateNight(day);
    case 'weight': {
      const value = Number((nextRandom(75.2, 76) + 2.2 * drift).toFixed(1));
      return weekday === 0
        ? []
        : [{ ...createInterval(nextRandom(7, 7.6)), value }];
    }
  }
}

/** The samples of a moderately active person up to `now`. They depend only on the date. */
export function generateHealthSamples(
  healthType: HealthType,
  { startMs, endMs, timeZone }: HealthQuery,
  now: Date,
): HealthSample[] {
  const startDate = getZonedDate(new Date(startMs), timeZone);
  const endDate = getZonedDate(new Date(endMs - 1), timeZone);
  return listDays(startDate, endDate, timeZone)
    .flatMap(day => generateDay(healthType, createDayContext(day)))
    .filter(sample => sample.endMs <= now.getTime());
}
