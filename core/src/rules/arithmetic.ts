/** Rounds to four decimals, which removes floating-point noise. Never returns -0. */
export function roundValue(value: number): number {
  const scaledValue = Math.round(value * 1e4);
  // A value too large to scale exactly has no fifth decimal to remove.
  return Number.isSafeInteger(scaledValue) ? scaledValue / 1e4 || 0 : value;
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
