import { buildHistory, TODAY } from '../../../../test/builders';
import { findStreak } from '../streak';

const range = { rangeMin: 1, rangeMax: 5 };

it.each([
  ['ends today', [9, 3, 3, 3], 3],
  ['ends yesterday', [3, 3, null], 2],
  ['ends yesterday while today is out of range', [3, 3, 9], 2],
  ['starts after a day without a value', [3, 3, null, 3, 3], 2],
])('counts a streak that %s', (_description, values, expected) => {
  expect(findStreak(buildHistory(values), range, TODAY).dayCount).toBe(
    expected,
  );
});

it.each([
  ['a single day', [9, 3]],
  ['days that end before yesterday', [3, 3, null, null]],
])('finds no streak in %s', (_description, values) => {
  expect(findStreak(buildHistory(values), range, TODAY)).toBeNull();
});

it('finds no streak without a range', () => {
  expect(
    findStreak(buildHistory([3, 3]), { rangeMin: null, rangeMax: null }, TODAY),
  ).toBeNull();
});

it('stops counting after 365 days', () => {
  const history = buildHistory(Array(400).fill(3));

  expect(findStreak(history, range, TODAY)).toMatchObject({
    dayCount: 365,
    isCapped: true,
  });
});
