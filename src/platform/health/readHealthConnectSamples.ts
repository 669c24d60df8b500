import { resolveInstant } from '@rangeline/core';
import {
  aggregateGroupByPeriod,
  aggregateRecord,
  readRecords,
  SleepStageType,
  type AggregateResult,
  type ReadRecordsOptions,
  type RecordResult,
  type RecordType,
} from 'react-native-health-connect';
import {
  createSleepSample,
  type HealthQuery,
  type HealthSample,
  type HealthType,
  type TimeInterval,
} from './HealthStore';

const ASLEEP_STAGES: number[] = [
  SleepStageType.SLEEPING,
  SleepStageType.LIGHT,
  SleepStageType.DEEP,
  SleepStageType.REM,
];

function createTimeFilter({
  startMs,
  endMs,
}: TimeInterval): ReadRecordsOptions['timeRangeFilter'] {
  return {
    operator: 'between',
    startTime: new Date(startMs).toISOString(),
    endTime: new Date(endMs).toISOString(),
  };
}

function parseInterval(record: {
  startTime: string;
  endTime: string;
}): TimeInterval {
  return {
    startMs: Date.parse(record.startTime),
    endMs: Date.parse(record.endTime),
  };
}

/** Parses a time without an offset, such as `2027-01-09T00:00`. */
function parseLocalTime(text: string, timeZone: string): number {
  const dateTime = { date: text.slice(0, 10), time: text.slice(11, 16) };
  return resolveInstant(dateTime, timeZone).getTime();
}

function getKilocalories(
  result: AggregateResult<'ActiveCaloriesBurned'>,
): number {
  return result.ACTIVE_CALORIES_TOTAL.inKilocalories;
}

async function readAllRecords<Type extends RecordType>(
  recordType: Type,
  query: HealthQuery,
): Promise<RecordResult<Type>[]> {
  const timeRangeFilter = createTimeFilter(query);
  const records: RecordResult<Type>[] = [];
  let pageToken: string | undefined;
  // The last page's token is null or empty.
  do {
    const page = await readRecords(recordType, { timeRangeFilter, pageToken });
    records.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

async function readDailyTotals<Type extends 'Steps' | 'ActiveCaloriesBurned'>(
  recordType: Type,
  query: HealthQuery,
  getValue: (result: AggregateResult<Type>) => number,
): Promise<HealthSample[]> {
  const groups = await aggregateGroupByPeriod({
    recordType,
    timeRangeFilter: createTimeFilter(query),
    timeRangeSlicer: { period: 'DAYS', length: 1 },
  });
  return groups.map(({ startTime, endTime, result }) => ({
    startMs: parseLocalTime(startTime, query.timeZone),
    endMs: parseLocalTime(endTime, query.timeZone),
    value: getValue(result),
  }));
}

function createMeasurement(time: string, value: number): HealthSample {
  return { ...parseInterval({ startTime: time, endTime: time }), value };
}

async function readSleep(query: HealthQuery): Promise<HealthSample[]> {
  const sessions = await readAllRecords('SleepSession', query);
  return sessions
    .flatMap(({ stages = [], ...session }) => {
      const hasKnownStages = stages.some(
        ({ stage }) => stage !== SleepStageType.UNKNOWN,
      );
      return hasKnownStages
        ? stages
            .filter(({ stage }) => ASLEEP_STAGES.includes(stage))
            .map(parseInterval)
        : [parseInterval(session)];
    })
    .map(createSleepSample);
}

/** An exercise record has no calories, so they are aggregated over its interval. */
async function readWorkouts(query: HealthQuery): Promise<HealthSample[]> {
  const sessions = await readAllRecords('ExerciseSession', query);
  return Promise.all(
    sessions.map(parseInterval).map(async interval => {
      const result = await aggregateRecord({
        recordType: 'ActiveCaloriesBurned',
        timeRangeFilter: createTimeFilter(interval),
      });
      return { ...interval, value: getKilocalories(result) };
    }),
  );
}

export async function readHealthConnectSamples(
  healthType: HealthType,
  query: HealthQuery,
): Promise<HealthSample[]> {
  switch (healthType) {
    case 'steps':
      return readDailyTotals('Steps', query, result => result.COUNT_TOTAL);
    case 'activeCalories':
      return readDailyTotals('ActiveCaloriesBurned', query, getKilocalories);
    case 'weight':
      return (await readAllRecords('Weight', query)).map(({ time, weight }) =>
        createMeasurement(time, weight.inKilograms),
      );
    case 'restingHeartRate':
      return (await readAllRecords('RestingHeartRate', query)).map(
        ({ time, beatsPerMinute }) => createMeasurement(time, beatsPerMinute),
      );
    case 'sleep':
      return readSleep(query);
    case 'workouts':
      return readWorkouts(query);
  }
}
