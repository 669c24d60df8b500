import { createRandom } from './random';

const TABLE_CODES = { dashboard: 1, metric: 2, milestone: 3, entry: 4 };

function formatHex(value: number, digitCount: number): string {
  return value.toString(16).padStart(digitCount, '0');
}

/**
 * A deterministic UUID for the row `rowIndex` of the dashboard or metric with `seed`.
 * Its first group is pseudorandom, so that database indexes see realistic keys.
 */
export function createRowId(
  table: keyof typeof TABLE_CODES,
  seed: number,
  rowIndex = 0,
): string {
  const prefix = Math.floor(createRandom(seed * 97 + rowIndex)() * 2 ** 32);
  return [
    formatHex(prefix, 8),
    formatHex(seed, 4),
    '4000',
    `800${TABLE_CODES[table]}`,
    formatHex(rowIndex, 12),
  ].join('-');
}

/** The sample and stress data sets share these seeds, and therefore their ids. */
export const SEEDS = {
  fitness: 1,
  money: 2,
  home: 3,
  weight: 11,
  steps: 12,
  sleep: 13,
  restingPulse: 14,
  running: 15,
  bodyFat: 16,
  savings: 21,
  spending: 22,
  debt: 23,
  power: 31,
  humidity: 32,
  water: 33,
};

export const SAMPLE_IDS = {
  fitness: createRowId('dashboard', SEEDS.fitness),
  money: createRowId('dashboard', SEEDS.money),
  home: createRowId('dashboard', SEEDS.home),
  weight: createRowId('metric', SEEDS.weight),
  steps: createRowId('metric', SEEDS.steps),
  sleep: createRowId('metric', SEEDS.sleep),
  restingPulse: createRowId('metric', SEEDS.restingPulse),
  running: createRowId('metric', SEEDS.running),
  bodyFat: createRowId('metric', SEEDS.bodyFat),
  savings: createRowId('metric', SEEDS.savings),
  spending: createRowId('metric', SEEDS.spending),
  debt: createRowId('metric', SEEDS.debt),
  power: createRowId('metric', SEEDS.power),
  humidity: createRowId('metric', SEEDS.humidity),
  water: createRowId('metric', SEEDS.water),
  weightMilestone: createRowId('milestone', SEEDS.weight),
  latestWeightEntry: createRowId('entry', SEEDS.weight),
};
