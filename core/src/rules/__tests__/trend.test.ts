import { buildHistory, TODAY } from '../../../../test/builders';
import { shiftDate } from '../localDate';
import { calculateTrend } from '../trend';

function buildWeeks(previousValues, currentValues) {
  return [
    ...buildHistory(currentValues),
    ...buildHistory(previousValues, shiftDate(TODAY, -7)),
  ];
}

it.each([
  [10, 12, 'up', 20],
  [10, 8, 'down', -20],
  [-10, -8, 'up', 20],
  [100, 100.99, 'flat', 0.99],
  [0.3, 0.303, 'up', 1],
  [0, 5, 'up', null],
  [0, 0, 'flat', null],
])(
  'reads a change from %d to %d as %s by %s percent',
  (previous, current, direction, changePercent) => {
    const history = buildWeeks([previous, previous], [current, current]);

    expect(calculateTrend(history, true, TODAY)).toMatchObject({
      direction,
      changePercent,
    });
  },
);

it.each([
  [12, true, 'good'],
  [12, false, 'bad'],
  [8, true, 'bad'],
  [8, false, 'good'],
  [10, true, 'neutral'],
])(
  'rates a change from 10 to %d with higherIsBetter %s as %s',
  (current, higherIsBetter, expected) => {
    const history = buildWeeks([10, 10], [current, current]);

    expect(calculateTrend(history, higherIsBetter, TODAY).sentiment).toBe(
      expected,
    );
  },
);

it.each([
  ['previous', [10], [12, 12]],
  ['current', [10, 10], [12]],
])(
  'has no trend with one value in the %s window',
  (_window, previousValues, currentValues) => {
    expect(
      calculateTrend(buildWeeks(previousValues, currentValues), true, TODAY),
    ).toBeNull();
  },
);

it('averages exactly seven days in each window', () => {
  const history = buildWeeks(
    [999, 8, 1, 1, 1, 1, 1, 1],
    [15, 1, 1, 1, 1, 1, 1],
  );

  expect(calculateTrend(history, true, TODAY)).toMatchObject({
    previousAverage: 2,
    currentAverage: 3,
  });
});

it('has no percentage when the previous values cancel out', () => {
  const history = buildWeeks([0.1, 0.2, -0.3], [1, 1]);

  expect(calculateTrend(history, true, TODAY).changePercent).toBeNull();
});
