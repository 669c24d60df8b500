/** Rounds to four decimals, which removes floating-point noise. Never returns -0. */
export function roundValue(value: number): number {
  return Number(value.toFixed(4)) || 0;
}

export function calculateSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function calculateAverage(values: readonly number[]): number {
  return calculateSum(values) / values.length;
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}
