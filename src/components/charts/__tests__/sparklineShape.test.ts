import { buildHistory } from '../../../../test/builders';
import { buildSparklineShape } from '../sparklineShape';

it('spaces a line by date and fits it to its values', () => {
  const { points } = buildSparklineShape(
    buildHistory([70, 72, null, null, 71]),
    'last',
  );

  expect(points).toEqual([
    { x: 0, y: 0 },
    { x: 0.25, y: 1 },
    { x: 1, y: 0.5 },
  ]);
});

it('centers a single value at the end', () => {
  expect(buildSparklineShape(buildHistory([70]), 'last').points).toEqual([
    { x: 1, y: 0.5 },
  ]);
});

it('scales bars from zero', () => {
  const { points } = buildSparklineShape(buildHistory([4, 10]), 'sum');

  expect(points.map(({ y }) => y)).toEqual([0.4, 1]);
});

it('raises the baseline for a negative bar', () => {
  expect(buildSparklineShape(buildHistory([-1, 3]), 'sum').baselineY).toBe(
    0.25,
  );
});

it('draws 14 points of a longer history', () => {
  expect(
    buildSparklineShape(buildHistory(Array(50).fill(1)), 'last').points,
  ).toHaveLength(14);
});
