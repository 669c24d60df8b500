export const HEALTH_TYPES = [
  'steps',
  'weight',
  'restingHeartRate',
  'sleep',
  'activeCalories',
  'workouts',
] as const;

export type HealthType = (typeof HEALTH_TYPES)[number];

/** The unit of each type's samples. */
export const SAMPLE_UNITS: Record<HealthType, string> = {
  steps: 'steps',
  weight: 'kg',
  restingHeartRate: 'bpm',
  sleep: 'h',
  activeCalories: 'kcal',
  workouts: 'kcal',
};

export const HOUR_MS = 60 * 60 * 1000;

export type HealthStoreKind = 'appleHealth' | 'healthConnect';
export type HealthAvailability = 'available' | 'updateRequired' | 'unavailable';
/** `unknown` where a denied read looks like an empty store. */
export type HealthAccess = 'granted' | 'denied' | 'unknown';

/** Epoch milliseconds; `endMs` is exclusive. */
export interface TimeInterval {
  startMs: number;
  endMs: number;
}

/** Starts and ends at midnight in `timeZone`, which is the device's. */
export interface HealthQuery extends TimeInterval {
  timeZone: string;
}

/**
 * Steps and active calories are the store's own totals for intervals within one day,
 * in which it has merged phone and watch. Sleep and workouts are raw intervals of
 * every source, which can overlap. Weight and heart rate were measured at `startMs`.
 */
export interface HealthSample extends TimeInterval {
  value: number;
}

/** Read access to Apple Health or Health Connect. */
export interface HealthStore {
  readonly kind: HealthStoreKind;
  /** Must resolve to `available` before access is requested or samples are read. */
  checkAvailability(): Promise<HealthAvailability>;
  /** Resolves when the system's prompt closes, whatever the answer. */
  requestAccess(healthType: HealthType): Promise<void>;
  checkAccess(healthType: HealthType): Promise<HealthAccess>;
  /** In no particular order. An empty result does not prove that the store is empty. */
  readSamples(
    healthType: HealthType,
    query: HealthQuery,
  ): Promise<HealthSample[]>;
  /** Opens the app in which the user manages access. */
  openSettings(): Promise<void>;
  /** Present if `checkAvailability` can resolve to `updateRequired`. */
  openUpdatePage?(): Promise<void>;
}

export function createSleepSample({
  startMs,
  endMs,
}: TimeInterval): HealthSample {
  return { startMs, endMs, value: (endMs - startMs) / HOUR_MS };
}
