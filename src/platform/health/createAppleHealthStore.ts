import { Linking, NativeModules } from 'react-native';
import type { HealthPermission } from 'react-native-health';
import {
  createSleepSample,
  type HealthQuery,
  type HealthSample,
  type HealthStore,
  type HealthType,
  type TimeInterval,
} from './HealthStore';

const HEALTH_APP_URL = 'x-apple-health://';
const ASLEEP_VALUES = ['ASLEEP', 'CORE', 'DEEP', 'REM'];

const READ_PERMISSIONS: Record<HealthType, `${HealthPermission}`> = {
  steps: 'StepCount',
  weight: 'Weight',
  restingHeartRate: 'RestingHeartRate',
  sleep: 'SleepAnalysis',
  activeCalories: 'ActiveEnergyBurned',
  workouts: 'Workout',
};

// The library declares one result type for every method; these follow its native code.
interface NativeSample<Value> {
  startDate: string;
  endDate: string;
  value: Value;
}

interface NativeWorkout {
  start: string;
  end: string;
  calories: number;
}

/** Uses the native module, because the library's export loses its methods on the New Architecture. */
function callHealthKit<Result>(
  methodName: string,
  ...inputs: object[]
): Promise<Result> {
  return new Promise((resolve, reject) => {
    NativeModules.AppleHealthKit[methodName](
      ...inputs,
      (error: { message: string } | null, result: Result) =>
        error
          ? reject(
              new Error(
                `AppleHealthKit.${methodName} failed: ${error.message}`,
              ),
            )
          : resolve(result),
    );
  });
}

function runQuery<Row>(
  methodName: string,
  { startMs, endMs }: HealthQuery,
  options?: object,
): Promise<Row[]> {
  return callHealthKit(methodName, {
    startDate: new Date(startMs).toISOString(),
    endDate: new Date(endMs).toISOString(),
    ...options,
  });
}

/** The library writes an offset as `+0100`, and ECMAScript's date format needs `+01:00`. */
function parseTimestamp(timestamp: string): number {
  return Date.parse(timestamp.replace(/([+-]\d\d)(\d\d)$/, '$1:$2'));
}

function parseInterval(start: string, end: string): TimeInterval {
  return { startMs: parseTimestamp(start), endMs: parseTimestamp(end) };
}

async function readQuantities(
  methodName: string,
  query: HealthQuery,
  options?: object,
): Promise<HealthSample[]> {
  const samples = await runQuery<NativeSample<number>>(
    methodName,
    query,
    options,
  );
  return samples.map(({ startDate, endDate, value }) => ({
    ...parseInterval(startDate, endDate),
    value,
  }));
}

async function readSleep(query: HealthQuery): Promise<HealthSample[]> {
  const samples = await runQuery<NativeSample<string>>(
    'getSleepSamples',
    query,
  );
  return samples
    .filter(({ value }) => ASLEEP_VALUES.includes(value))
    .map(({ startDate, endDate }) =>
      createSleepSample(parseInterval(startDate, endDate)),
    );
}

async function readWorkouts(query: HealthQuery): Promise<HealthSample[]> {
  // `getAnchoredWorkouts` would drop workouts without metadata.
  const workouts = await runQuery<NativeWorkout>('getSamples', query, {
    type: 'Workout',
  });
  return workouts.map(({ start, end, calories }) => ({
    ...parseInterval(start, end),
    value: calories,
  }));
}

function readSamples(
  healthType: HealthType,
  query: HealthQuery,
): Promise<HealthSample[]> {
  switch (healthType) {
    case 'steps':
      // Despite its name, this method returns hourly totals.
      return readQuantities('getDailyStepCountSamples', query);
    case 'activeCalories':
      return readQuantities('getActiveEnergyBurned', query);
    case 'weight':
      return readQuantities('getWeightSamples', query, { unit: 'kg' });
    case 'restingHeartRate':
      return readQuantities('getRestingHeartRateSamples', query);
    case 'sleep':
      return readSleep(query);
    case 'workouts':
      return readWorkouts(query);
  }
}

export function createAppleHealthStore(): HealthStore {
  let lastRequest = Promise.resolve();

  /** Waits for the previous request, because iOS presents one prompt at a time. */
  function requestAccess(healthType: HealthType): Promise<void> {
    const permissions = { read: [READ_PERMISSIONS[healthType]], write: [] };
    lastRequest = Promise.allSettled([lastRequest]).then(() =>
      callHealthKit('initHealthKit', { permissions }),
    );
    return lastRequest;
  }

  return {
    kind: 'appleHealth',
    async checkAvailability() {
      const isAvailable = await callHealthKit<boolean>('isAvailable');
      return isAvailable ? 'available' : 'unavailable';
    },
    requestAccess,
    async checkAccess(healthType) {
      // Prompts only if this device has never asked, as when its links come from a device backup.
      await requestAccess(healthType);
      return 'unknown';
    },
    readSamples,
    openSettings: () => Linking.openURL(HEALTH_APP_URL),
  };
}
