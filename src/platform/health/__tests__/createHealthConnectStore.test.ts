import { Linking, NativeModules, Platform } from 'react-native';
import { buildSample } from '../../../../test/fixtures/createHealthFixture';
import { createNativeHealthStore } from '../createNativeHealthStore';

const QUERY = {
  startMs: Date.parse('2027-01-09T00:00+01:00'),
  endMs: Date.parse('2027-01-10T00:00+01:00'),
  timeZone: 'Europe/Berlin',
};
const TIME = '2027-01-09T06:30:00Z';
const SESSION = {
  startTime: '2027-01-09T00:00:00.000Z',
  endTime: '2027-01-09T07:00:00.000Z',
};

// The library's JavaScript runs on this module, whose responses follow its Kotlin record classes.
const nativeModule = {};
NativeModules.HealthConnect = nativeModule;
Platform.OS = 'android';
Platform.select = options => options.android ?? options.default;
const store = createNativeHealthStore();

function mockMethod(methodName, ...responses) {
  nativeModule[methodName] = jest.fn(async () => responses.shift());
  return nativeModule[methodName];
}

function buildReadPermission(recordType) {
  return { accessType: 'read', recordType };
}

it.each([
  [1, 'unavailable', 0],
  [2, 'updateRequired', 0],
  [3, 'available', 1],
])(
  'reports SDK status %d as %s and initializes %d clients',
  async (sdkStatus, expectedAvailability, expectedCount) => {
    mockMethod('getSdkStatus', sdkStatus);
    const initialize = mockMethod('initialize', true);

    expect(await store.checkAvailability()).toBe(expectedAvailability);
    expect(initialize).toHaveBeenCalledTimes(expectedCount);
  },
);

it.each([
  ['steps', ['Steps']],
  ['weight', ['Weight']],
  ['restingHeartRate', ['RestingHeartRate']],
  ['sleep', ['SleepSession']],
  ['activeCalories', ['ActiveCaloriesBurned']],
  ['workouts', ['ExerciseSession', 'ActiveCaloriesBurned']],
])(
  'requests access to %s with only %j and the history',
  async (healthType, recordTypes) => {
    const method = mockMethod('requestPermission', []);

    await store.requestAccess(healthType);

    expect(method).toHaveBeenCalledWith(
      [...recordTypes, 'ReadHealthDataHistory'].map(buildReadPermission),
    );
  },
);

it.each([
  [['ExerciseSession', 'ActiveCaloriesBurned'], 'granted'],
  [['ExerciseSession'], 'denied'],
  [[], 'denied'],
])(
  'reports access to workouts with %j as %s',
  async (recordTypes, expectedAccess) => {
    mockMethod('getGrantedPermissions', recordTypes.map(buildReadPermission));

    expect(await store.checkAccess('workouts')).toBe(expectedAccess);
  },
);

it.each([
  ['steps', { COUNT_TOTAL: 430 }],
  [
    'activeCalories',
    { ACTIVE_CALORIES_TOTAL: { inCalories: 430_000, inKilocalories: 430 } },
  ],
])(
  'reads the local times of daily %s in the time zone of the query',
  async (healthType, result) => {
    mockMethod('aggregateGroupByPeriod', [
      { startTime: '2027-01-09T00:00', endTime: '2027-01-10T00:00', result },
    ]);

    expect(await store.readSamples(healthType, QUERY)).toEqual([
      buildSample(430, '2027-01-08T23:00Z', '2027-01-09T23:00Z'),
    ]);
  },
);

it.each([null, ''])(
  'reads weight pages until the token is %j',
  async pageToken => {
    const method = mockMethod(
      'readRecords',
      {
        pageToken: '1001',
        records: [{ time: TIME, weight: { inKilograms: 74, inPounds: 163.1 } }],
      },
      {
        pageToken,
        records: [{ time: TIME, weight: { inKilograms: 75, inPounds: 165.3 } }],
      },
    );

    expect(await store.readSamples('weight', QUERY)).toEqual([
      buildSample(74, TIME),
      buildSample(75, TIME),
    ]);
    expect(method.mock.calls.map(([, options]) => options.pageToken)).toEqual([
      undefined,
      '1001',
    ]);
  },
);

it('reads the resting heart rate', async () => {
  mockMethod('readRecords', { records: [{ time: TIME, beatsPerMinute: 58 }] });

  expect(await store.readSamples('restingHeartRate', QUERY)).toEqual([
    buildSample(58, TIME),
  ]);
});

it.each([
  [
    [2, 4, 5, 6],
    [1, 1, 1, 1],
  ],
  [[0, 1, 3, 7], []],
  [[0], [7]],
  [[], [7]],
])(
  'reads a 7-hour session with the one-hour stages %j as %j hours',
  async (stageTypes, expectedHours) => {
    const stages = stageTypes.map((stage, hour) => ({
      stage,
      startTime: `2027-01-09T0${hour}:00:00Z`,
      endTime: `2027-01-09T0${hour + 1}:00:00Z`,
    }));
    mockMethod('readRecords', { records: [{ ...SESSION, stages }] });

    const samples = await store.readSamples('sleep', QUERY);

    expect(samples.map(({ value }) => value)).toEqual(expectedHours);
  },
);

it('aggregates the active calories over each exercise session', async () => {
  mockMethod('readRecords', { records: [{ ...SESSION, exerciseType: 56 }] });
  const method = mockMethod('aggregateRecord', {
    ACTIVE_CALORIES_TOTAL: { inKilocalories: 312 },
  });

  expect(await store.readSamples('workouts', QUERY)).toEqual([
    buildSample(312, SESSION.startTime, SESSION.endTime),
  ]);
  expect(method).toHaveBeenCalledWith({
    recordType: 'ActiveCaloriesBurned',
    timeRangeFilter: { operator: 'between', ...SESSION },
  });
});

it('opens the store page of Health Connect for an update', async () => {
  await store.openUpdatePage();

  expect(Linking.openURL).toHaveBeenCalledWith(
    expect.stringContaining('id=com.google.android.apps.healthdata'),
  );
});
