import { buildReminder, NOW } from '../../../test/builders';
import { listOccurrences } from '../occurrences';

function listNextThree(fields, now = NOW, timeZone = 'UTC') {
  return listOccurrences(
    buildReminder(fields),
    { now: new Date(now), timeZone },
    3,
  );
}

function listDates(...parameters) {
  return listNextThree(...parameters).map(({ date }) => date);
}

describe('on Saturday, January 9 at 09:41', () => {
  it.each([
    [
      { rule: 'daily', time: '09:42' },
      ['2027-01-09', '2027-01-10', '2027-01-11'],
    ],
    [
      { rule: 'daily', time: '09:41' },
      ['2027-01-10', '2027-01-11', '2027-01-12'],
    ],
    [
      { rule: 'weekly', weekdays: [3, 6], time: '09:00' },
      ['2027-01-13', '2027-01-16', '2027-01-20'],
    ],
    [
      { rule: 'monthly', dayOfMonth: 9, time: '09:00' },
      ['2027-02-09', '2027-03-09', '2027-04-09'],
    ],
    [{ rule: 'once', date: '2027-01-09', time: '18:00' }, ['2027-01-09']],
    [{ rule: 'once', date: '2027-01-09', time: '09:00' }, []],
    [{ rule: 'weekly', weekdays: [] }, []],
  ])('%j occurs on %j', (fields, expected) => {
    expect(listDates(fields)).toEqual(expected);
  });
});

it.each([
  [31, '2027-02-01', ['2027-02-28', '2027-03-31', '2027-04-30']],
  [31, '2028-02-01', ['2028-02-29', '2028-03-31', '2028-04-30']],
  [30, '2027-02-01', ['2027-02-28', '2027-03-30', '2027-04-30']],
])(
  'day %i from %s falls on the last day of shorter months',
  (dayOfMonth, now, expected) => {
    expect(listDates({ rule: 'monthly', dayOfMonth }, now)).toEqual(expected);
  },
);

it('starts from the local date when UTC is already on the next day', () => {
  const [date] = listDates(
    { time: '20:00' },
    '2027-01-10T01:00Z',
    'America/Los_Angeles',
  );

  expect(date).toBe('2027-01-09');
});

it.each([
  ['09:00', '2027-03-27', [8, 7, 7]],
  ['09:00', '2027-10-30', [7, 8, 8]],
  ['02:30', '2027-03-27', [1, 1, 0]],
  ['02:30', '2027-10-30', [0, 0, 1]],
])(
  'daily at %s in Berlin from %s occurs once a day, in the UTC hours %j',
  (time, now, expected) => {
    const occurrences = listNextThree({ time }, now, 'Europe/Berlin');

    expect(occurrences.map(({ instant }) => instant.getUTCHours())).toEqual(
      expected,
    );
  },
);
