import fc from 'fast-check';
import { buildMetric } from '../../../../test/builders';
import { fitValueAxis } from '../valueAxis';

it('fits 71.2, 71.9 and 72.4 with the range 70–75 to 69–76', () => {
  const metric = buildMetric({ rangeMin: 70, rangeMax: 75 });

  expect(fitValueAxis([71.2, 71.9, 72.4], metric)).toEqual({
    min: 69,
    max: 76,
    ticks: [70, 72, 74, 76],
    tickDecimals: 0,
  });
});

it.each([
  { name: 'one value', values: [72.4], ticks: [71, 72, 73, 74] },
  { name: 'equal values', values: [0, 0, 0], ticks: [-0.1, 0, 0.1] },
  { name: 'negative values', values: [-12, -3], ticks: [-15, -10, -5, 0] },
  { name: 'close values', values: [61, 62.5], ticks: [61, 61.5, 62, 62.5] },
])('gives a line with $name round ticks', ({ values, ticks }) => {
  expect(fitValueAxis(values, buildMetric()).ticks).toEqual(ticks);
});

it.each([
  { values: [8200, 9400], ticks: [0, 2000, 4000, 6000, 8000, 10000] },
  { values: [-30, -20], ticks: [-30, -20, -10, 0] },
  { values: [0], ticks: [0, 1] },
])('includes zero for the sums $values', ({ values, ticks }) => {
  const metric = buildMetric({ aggregation: 'sum', decimals: 0 });

  expect(fitValueAxis(values, metric).ticks).toEqual(ticks);
});

it('has no fractional tick for a metric without decimals', () => {
  expect(fitValueAxis([3, 4], buildMetric({ decimals: 0 })).ticks).toEqual([
    3, 4,
  ]);
});

it('leaves room to shade the open side of a single bound', () => {
  expect(fitValueAxis([50, 60], buildMetric({ rangeMin: 100 })).max).toBe(110);
});

it('contains any values within at most eight ticks', () => {
  const valueArbitrary = fc.double({ min: -9e14, max: 9e14, noNaN: true });
  fc.assert(
    fc.property(
      fc.array(valueArbitrary, { minLength: 1 }),
      fc.integer({ min: 0, max: 4 }),
      (values, decimals) => {
        const axis = fitValueAxis(values, buildMetric({ decimals }));

        expect(axis.min).toBeLessThan(Math.min(...values));
        expect(axis.max).toBeGreaterThan(Math.max(...values));
        expect(axis.ticks.length).toBeGreaterThanOrEqual(1);
        expect(axis.ticks.length).toBeLessThanOrEqual(8);
      },
    ),
    { seed: 1 },
  );
});
