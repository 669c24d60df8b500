import type { DailyValue } from './aggregation';
import { calculateAverage, roundValue } from './arithmetic';

export interface PeriodStatistics {
  lowest: number;
  average: number;
  highest: number;
}

/** `dailyValues` must not be empty. */
export function calculateStatistics(
  dailyValues: DailyValue[],
): PeriodStatistics {
  const values = dailyValues.map(({ value }) => value);
  return {
    lowest: values.reduce((left, right) => Math.min(left, right)),
    average: roundValue(calculateAverage(values)),
    highest: values.reduce((left, right) => Math.max(left, right)),
  };
}
