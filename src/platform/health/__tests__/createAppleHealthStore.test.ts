import { Linking, NativeModules } from 'react-native';
import { buildSample } from '../../../../test/fixtures/createHealthFixture';
import { createNativeHealthStore } from '../createNativeHealthStore';

jest.mock('react-native-health-connect', () => {
  throw new Error('react-native-health-connect was loaded on iOS');
});

// The responses follow RCTAppleHealthKit+Queries.m of react-native-health.
const START = '2027-01-09T01:00:00.000+0100';
const END = '2027-01-09T02:00:00.000+0100';
const SOURCE = {
  id: '5F2B7C1E-0C53-4B0B-9B55-0E6F3A1D2C44',
  sourceName: 'Watch',
  sourceId: 'com.apple.health',
};
const QUERY = {
  startMs: Date.parse('2027-01-09T00:00+01:00'),
  endMs: Date.parse('2027-01-10T00:00+01:00'),
  timeZone: 'Europe/Berlin',
};

const store = createNativeHealthStore();

function mockMethod(methodName, ...callbackArguments) {
  const method = jest.fn((...inputs) => inputs.at(-1)(...callbackArguments));
  // As on the New Architecture, the method is not an own property.
  NativeModules.AppleHealthKit = Object.create({ [methodName]: method });
  return method;
}

function buildExpectedSample(value) {
  return buildSample(value, '2027-01-09T00:00Z', '2027-01-09T01:00Z');
}

it.each([
  [true, 'available'],
  [false, 'unavailable'],
])(
  'reports isAvailable %s as %s',
  async (isAvailable, expectedAvailability) => {
    mockMethod('isAvailable', null, isAvailable);

    expect(await store.checkAvailability()).toBe(expectedAvailability);
  },
);

it.each([
  ['steps', 'StepCount'],
  ['weight', 'Weight'],
  ['restingHeartRate', 'RestingHeartRate'],
  ['sleep', 'SleepAnalysis'],
  ['activeCalories', 'ActiveEnergyBurned'],
  ['workouts', 'Workout'],
])(
  'requests access to %s with only the read permission %s',
  async (healthType, permission) => {
    const method = mockMethod('initHealthKit', null, true);

    await store.requestAccess(healthType);

    expect(method.mock.calls[0][0]).toEqual({
      permissions: { read: [permission], write: [] },
    });
  },
);

it('reports unknown access, also after an earlier request failed', async () => {
  mockMethod('initHealthKit', {
    message: 'Error with HealthKit authorization',
  });
  await expect(store.requestAccess('steps')).rejects.toThrow('authorization');
  mockMethod('initHealthKit', null, true);

  expect(await store.checkAccess('steps')).toBe('unknown');
});

it('queries from local midnight, in the date format that the library parses', async () => {
  const method = mockMethod('getDailyStepCountSamples', null, []);

  await store.readSamples('steps', QUERY);

  expect(method.mock.calls[0][0]).toEqual({
    startDate: '2027-01-08T23:00:00.000Z',
    endDate: '2027-01-09T23:00:00.000Z',
  });
});

it.each([
  ['steps', 'getDailyStepCountSamples'],
  ['activeCalories', 'getActiveEnergyBurned'],
])(
  'reads the merged total of 4,300 %s, not phone 4,000 plus watch 4,200',
  async (healthType, methodName) => {
    const metadata = [
      { sourceId: 'phone', sourceName: 'Phone', quantity: 4000 },
      { sourceId: 'watch', sourceName: 'Watch', quantity: 4200 },
    ];
    mockMethod(methodName, null, [
      { value: 4300, startDate: START, endDate: END, metadata },
    ]);

    expect(await store.readSamples(healthType, QUERY)).toEqual([
      buildExpectedSample(4300),
    ]);
  },
);

it.each([
  ['weight', 'getWeightSamples'],
  ['restingHeartRate', 'getRestingHeartRateSamples'],
])('reads %s with %s', async (healthType, methodName) => {
  mockMethod(methodName, null, [
    { ...SOURCE, value: 61, startDate: START, endDate: END },
  ]);

  expect(await store.readSamples(healthType, QUERY)).toEqual([
    buildExpectedSample(61),
  ]);
});

it('requests weight in kilograms instead of the default pounds', async () => {
  const method = mockMethod('getWeightSamples', null, []);

  await store.readSamples('weight', QUERY);

  expect(method.mock.calls[0][0].unit).toBe('kg');
});

it.each([
  ['ASLEEP', [1]],
  ['CORE', [1]],
  ['DEEP', [1]],
  ['REM', [1]],
  ['INBED', []],
  ['AWAKE', []],
  ['UNKNOWN', []],
])('reads an hour of %s as %j hours of sleep', async (value, expectedHours) => {
  mockMethod('getSleepSamples', null, [
    { ...SOURCE, value, startDate: START, endDate: END },
  ]);

  expect(await store.readSamples('sleep', QUERY)).toEqual(
    expectedHours.map(buildExpectedSample),
  );
});

it('reads the calories of a workout without metadata', async () => {
  const method = mockMethod('getSamples', null, [
    {
      ...SOURCE,
      activityId: 37,
      activityName: 'Running',
      calories: 312,
      distance: 3.1,
      metadata: null,
      start: START,
      end: END,
    },
  ]);

  expect(await store.readSamples('workouts', QUERY)).toEqual([
    buildExpectedSample(312),
  ]);
  expect(method.mock.calls[0][0].type).toBe('Workout');
});

it('rejects with the method name and the native message', async () => {
  mockMethod('getSleepSamples', {
    code: 'ECOM.APPLE.HEALTHKIT6',
    message: 'Protected health data is inaccessible',
  });

  await expect(store.readSamples('sleep', QUERY)).rejects.toThrow(
    'AppleHealthKit.getSleepSamples failed: Protected health data is inaccessible',
  );
});

it('opens the Health app for its settings', async () => {
  await store.openSettings();

  expect(Linking.openURL).toHaveBeenCalledWith('x-apple-health://');
});
