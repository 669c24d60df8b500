import { buildReminder, NOW } from '../../../test/builders';
import { planTriggers } from '../planTriggers';

// NOW is Saturday, January 9 at 09:41.
function buildPlan(
  reminderFields,
  { now = NOW, timeZone = 'UTC', maxTriggerCount = 50 } = {},
) {
  const { triggers, overLimitIds } = planTriggers(
    reminderFields.map(buildReminder),
    { now: new Date(now), timeZone },
    maxTriggerCount,
  );
  const schedule = triggers.map(
    ({ dueAt, repeatInterval }) =>
      `${dueAt.slice(0, 16)} ${repeatInterval ?? 'once'}`,
  );
  return { triggers, schedule, overLimitIds };
}

it.each([
  [{ rule: 'once', date: '2027-02-01' }, ['2027-02-01T09:00 once']],
  [{ rule: 'once', date: '2027-01-08' }, []],
  [{ rule: 'daily' }, ['2027-01-10T09:00 daily']],
  [
    { rule: 'weekly', weekdays: [1, 6] },
    ['2027-01-11T09:00 weekly', '2027-01-16T09:00 weekly'],
  ],
  [
    { rule: 'weekly', weekdays: [0, 1, 2, 3, 4, 5, 6] },
    ['2027-01-10T09:00 daily'],
  ],
])('plans %j as %j', (fields, expected) => {
  expect(buildPlan([fields]).schedule).toEqual(expected);
});

it('plans a monthly reminder as twelve one-shot triggers', () => {
  const { schedule } = buildPlan([{ rule: 'monthly', dayOfMonth: 31 }]);

  expect(schedule).toHaveLength(12);
  expect(schedule.slice(1, 3)).toEqual([
    '2027-02-28T09:00 once',
    '2027-03-31T09:00 once',
  ]);
});

it('gives every trigger its own id', () => {
  const { triggers } = buildPlan([
    { rule: 'weekly', weekdays: [1, 3] },
    { rule: 'weekly', weekdays: [1, 3] },
    { rule: 'monthly', dayOfMonth: 1 },
  ]);

  expect(new Set(triggers.map(({ id }) => id)).size).toBe(16);
});

it('does not start a repeat on the day when daylight saving skips its time', () => {
  const { schedule } = buildPlan([{ rule: 'daily', time: '02:30' }], {
    now: '2027-03-27T12:00Z',
    timeZone: 'Europe/Berlin',
  });

  expect(schedule).toEqual(['2027-03-28T01:30 once', '2027-03-29T00:30 daily']);
});

describe('at the trigger limit', () => {
  it('omits the reminder that occurs last', () => {
    const { overLimitIds } = buildPlan(
      [
        { id: 'evening', time: '20:00' },
        { id: 'noon', time: '12:00' },
      ],
      { maxTriggerCount: 1 },
    );

    expect(overLimitIds).toEqual(['evening']);
  });

  it('schedules no weekday of a weekly reminder that does not fit whole', () => {
    const { schedule } = buildPlan(
      [
        { rule: 'weekly', weekdays: [1, 3, 5] },
        { rule: 'once', date: '2027-02-01' },
      ],
      { maxTriggerCount: 2 },
    );

    expect(schedule).toEqual(['2027-02-01T09:00 once']);
  });

  it('divides the remaining capacity among the monthly reminders', () => {
    const { schedule } = buildPlan(
      [
        { rule: 'monthly', dayOfMonth: 15 },
        { rule: 'monthly', dayOfMonth: 20 },
        { rule: 'once', date: '2027-12-24' },
      ],
      { maxTriggerCount: 5 },
    );

    expect(schedule).toEqual([
      '2027-01-15T09:00 once',
      '2027-02-15T09:00 once',
      '2027-01-20T09:00 once',
      '2027-02-20T09:00 once',
      '2027-12-24T09:00 once',
    ]);
  });
});
