import { NOW } from '../../../test/builders';
import {
  buildSample,
  buildSleep,
} from '../../../test/fixtures/createHealthFixture';
import { listDays } from '../importWindows';
import { summarizeSamples } from '../summarizeSamples';

function summarizeById(
  healthType,
  samples,
  { timeZone = 'UTC', now = NOW } = {},
) {
  const days = listDays('2026-10-01', '2027-01-09', timeZone);
  const values = summarizeSamples(healthType, samples, days, new Date(now));
  return Object.fromEntries(
    values.map(({ externalId, value }) => [externalId, value]),
  );
}

describe('daily totals', () => {
  it('sums fractional hourly steps to a whole number', () => {
    const samples = [
      buildSample(1200.4, '2027-01-08T08:00Z'),
      buildSample(3099.7, '2027-01-08T17:00Z'),
    ];

    expect(summarizeById('steps', samples)).toEqual({ '2027-01-08': 4300 });
  });

  it('keeps all 25 hours of the day on which summer time ends', () => {
    const samples = [
      buildSample(1, '2026-10-25T00:00+02:00'),
      buildSample(2, '2026-10-25T23:00+01:00'),
      buildSample(4, '2026-10-26T00:00+01:00'),
    ];

    expect(
      summarizeById('activeCalories', samples, { timeZone: 'Europe/Berlin' }),
    ).toEqual({ '2026-10-25': 3, '2026-10-26': 4 });
  });

  it.each([0, -5, NaN, 1e15])(
    'gives no value to a day with a total of %d',
    value => {
      expect(
        summarizeById('steps', [buildSample(value, '2027-01-08T00:00Z')]),
      ).toEqual({});
    },
  );
});

describe('sleep', () => {
  it('counts 22:30-02:00 and 22:30-06:30 from two sources as 8 hours on the waking day', () => {
    const samples = [
      buildSleep('2027-01-08T22:30Z', '2027-01-09T02:00Z'),
      buildSleep('2027-01-08T22:30Z', '2027-01-09T06:30Z'),
    ];

    expect(summarizeById('sleep', samples)).toEqual({ '2027-01-09': 8 });
  });

  it('counts a partial overlap once', () => {
    const samples = [
      buildSleep('2027-01-08T23:00Z', '2027-01-09T04:00Z'),
      buildSleep('2027-01-09T02:00Z', '2027-01-09T06:00Z'),
    ];

    expect(summarizeById('sleep', samples)).toEqual({ '2027-01-09': 7 });
  });

  it('puts a stage before midnight on the waking day, without the time awake', () => {
    const samples = [
      buildSleep('2027-01-08T22:00Z', '2027-01-08T23:30Z'),
      buildSleep('2027-01-09T00:30Z', '2027-01-09T06:00Z'),
    ];

    expect(summarizeById('sleep', samples)).toEqual({ '2027-01-09': 7 });
  });

  it('adds an afternoon nap to its own day', () => {
    const samples = [
      buildSleep('2027-01-08T00:00Z', '2027-01-08T06:00Z'),
      buildSleep('2027-01-08T14:00Z', '2027-01-08T14:30Z'),
      buildSleep('2027-01-08T23:00Z', '2027-01-09T06:00Z'),
    ];

    expect(summarizeById('sleep', samples)).toEqual({
      '2027-01-08': 6.5,
      '2027-01-09': 7,
    });
  });

  it('omits a night that can still continue past midnight', () => {
    const samples = [buildSleep('2027-01-08T22:00Z', '2027-01-08T23:30Z')];

    expect(
      summarizeById('sleep', samples, { now: '2027-01-08T23:45Z' }),
    ).toEqual({});
  });
});

describe('workouts', () => {
  it('sums the calories of a day', () => {
    const samples = [
      buildSample(300, '2027-01-08T07:00Z', '2027-01-08T08:00Z'),
      buildSample(150, '2027-01-08T23:30Z', '2027-01-09T00:15Z'),
    ];

    expect(summarizeById('workouts', samples)).toEqual({ '2027-01-08': 450 });
  });

  it('counts a workout that two apps recorded once', () => {
    const samples = [
      buildSample(280, '2027-01-08T07:05Z', '2027-01-08T07:55Z'),
      buildSample(300, '2027-01-08T07:00Z', '2027-01-08T08:00Z'),
    ];

    expect(summarizeById('workouts', samples)).toEqual({ '2027-01-08': 300 });
  });
});

it('averages the resting heart rates of a day', () => {
  const samples = [
    buildSample(58, '2027-01-08T07:00Z'),
    buildSample(62, '2027-01-08T19:00Z'),
  ];

  expect(summarizeById('restingHeartRate', samples)).toEqual({
    '2027-01-08': 60,
  });
});

it('keeps each weigh-in once, also if a second app copied it', () => {
  const samples = [
    buildSample(74.2, '2027-01-08T07:00Z'),
    buildSample(74.2, '2027-01-08T07:00Z'),
    buildSample(75, '2027-01-08T21:00Z'),
  ];
  const days = listDays('2027-01-08', '2027-01-08', 'UTC');

  const values = summarizeSamples('weight', samples, days, new Date(NOW));

  expect(values.map(({ value }) => value)).toEqual([74.2, 75]);
});
