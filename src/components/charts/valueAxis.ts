import { roundValue, type Metric } from '@rangeline/core';

const MAX_STEP_COUNT = 5;
const PADDING_FRACTION = 0.06;
// A range with one bound needs room on its open side, or its shading would be a sliver.
const OPEN_RANGE_FRACTION = 0.15;
// Equal values have no span, so their padding follows their magnitude.
const CONSTANT_PADDING_FRACTION = 0.02;

export interface ValueAxis {
  min: number;
  max: number;
  /** Ascending multiples of 1, 2 or 5 times a power of ten. */
  ticks: number[];
  tickDecimals: number;
}

type AxisMetric = Pick<
  Metric,
  'aggregation' | 'decimals' | 'rangeMin' | 'rangeMax'
>;

function roundUpStep(minStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const factor = [1, 2, 5].find(value => value * magnitude >= minStep) ?? 10;
  return roundValue(factor * magnitude);
}

function calculateExtent(
  values: number[],
  { aggregation, decimals, rangeMin, rangeMax }: AxisMetric,
): { lower: number; upper: number } {
  const baseline = aggregation === 'sum' ? 0 : null;
  const fixedValues = [rangeMin, rangeMax, baseline];
  const allValues = [...values, ...fixedValues].filter(value => value !== null);
  const lowest = Math.min(...allValues);
  const highest = Math.max(...allValues);
  const span = highest - lowest;
  const padding =
    span < 10 ** -decimals
      ? Math.max(Math.abs(highest) * CONSTANT_PADDING_FRACTION, 10 ** -decimals)
      : span * PADDING_FRACTION;
  const openPadding = span * OPEN_RANGE_FRACTION;

  const lower = Math.min(lowest - padding, (rangeMax ?? highest) - openPadding);
  const upper = Math.max(highest + padding, (rangeMin ?? lowest) + openPadding);
  return { lower: lowest === baseline ? 0 : lower, upper };
}

/** Fits at least one value and the target range; the axis of a `sum` metric includes 0. */
export function fitValueAxis(values: number[], metric: AxisMetric): ValueAxis {
  const { lower, upper } = calculateExtent(values, metric);
  const step = roundUpStep(
    Math.max((upper - lower) / MAX_STEP_COUNT, 10 ** -metric.decimals),
  );
  // The ends are rounded to half steps, which wastes less height than whole ones.
  const minSteps = Math.floor(roundValue((2 * lower) / step)) / 2;
  const maxSteps = Math.ceil(roundValue((2 * upper) / step)) / 2;
  const tickCount = Math.floor(maxSteps) - Math.ceil(minSteps) + 1;
  return {
    min: minSteps * step,
    max: maxSteps * step,
    ticks: Array.from({ length: tickCount }, (_, index) =>
      roundValue((Math.ceil(minSteps) + index) * step),
    ),
    tickDecimals: Math.max(0, -Math.floor(Math.log10(step))),
  };
}

/** From 0 at the top of the plot to 1 at its bottom. */
export function getValuePosition(
  { min, max }: ValueAxis,
  value: number,
): number {
  return (max - value) / (max - min);
}
