import { buildHistory, buildMilestone, TODAY } from '../../../../test/builders';
import { calculateMilestoneProgress } from '../milestone';

// Today is day 50 of 100.
const goal = buildMilestone({
  startValue: 80,
  startDate: '2026-11-20',
  targetValue: 70,
  targetDate: '2027-02-28',
});

it('expects half of the change after half of the days', () => {
  expect(calculateMilestoneProgress(goal, [], TODAY).expectedValue).toBe(75);
});

it('expects the start value before the start date', () => {
  expect(calculateMilestoneProgress(goal, [], '2026-11-01').expectedValue).toBe(
    80,
  );
});

it.each([
  [70, 76, 'behind'],
  [70, 75, 'onTrack'],
  [90, 84, 'behind'],
  [90, 85, 'onTrack'],
])(
  'rates the way from 80 to %d at %d as %s',
  (targetValue, value, expected) => {
    const progress = calculateMilestoneProgress(
      { ...goal, targetValue },
      buildHistory([value]),
      TODAY,
    );

    expect(progress.pace).toBe(expected);
  },
);

it('stays achieved when a later value leaves the target', () => {
  expect(
    calculateMilestoneProgress(goal, buildHistory([70, 78]), TODAY).status,
  ).toBe('achieved');
});

it.each([
  ['2026-11-19', 'missed'],
  ['2026-11-20', 'achieved'],
  ['2027-02-28', 'achieved'],
  ['2027-03-01', 'missed'],
])('counts the target value on %s as %s', (date, expected) => {
  expect(
    calculateMilestoneProgress(goal, [{ date, value: 70 }], '2027-03-01')
      .status,
  ).toBe(expected);
});

it('is still active on the target date', () => {
  expect(calculateMilestoneProgress(goal, [], '2027-02-28').status).toBe(
    'active',
  );
});

it.each([
  [75, '2027-02-28'],
  [76, '2027-03-25'],
  [80, null],
  [81, null],
  [79.9999, null],
])('projects the target date from the value %d as %s', (value, expected) => {
  expect(
    calculateMilestoneProgress(goal, buildHistory([value]), TODAY)
      .projectedDate,
  ).toBe(expected);
});
