import { getRangeStatus } from '../range';

it.each([
  [76, 70, 75, 'outside'],
  [69.9, 70, 75, 'outside'],
  [70, 70, 75, 'inside'],
  [75, 70, 75, 'inside'],
  [0, 0, null, 'inside'],
  [-1, 0, null, 'outside'],
  [-1000, null, 0, 'inside'],
  [1, null, 0, 'outside'],
  [5, null, null, 'none'],
])(
  'rates %d in the range from %s to %s as %s',
  (value, rangeMin, rangeMax, expected) => {
    expect(getRangeStatus(value, { rangeMin, rangeMax })).toBe(expected);
  },
);
