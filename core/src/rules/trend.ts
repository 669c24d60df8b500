import type { LocalDate } from '../schemas/fields';
import { selectPeriod, type DailyHistory } from './aggregation';
import { calculateSum, roundValue } from './arithmetic';
import { shiftDate } from './localDate';

export const TREND_WINDOW_DAYS = 7;
const MIN_VALUES_PER_WINDOW = 2;
const FLAT_THRESHOLD_PERCENT = 1;

export interface Trend {
  direction: 'up' | 'down' | 'flat';
  sentiment: 'good' | 'bad' | 'neutral';
  /** Null when `previousAverage` is 0. */
  changePercent: number | null;
  currentAverage: number;
  previousAverage: number;
}

function calculateWindowAverage(
  history: DailyHistory,
  endDate: LocalDate,
): number | null {
  const startDate = shiftDate(endDate, 1 - TREND_WINDOW_DAYS);
  const values = selectPeriod(history, startDate, endDate).map(
    dailyValue => dailyValue.value,
  );
  if (values.length < MIN_VALUES_PER_WINDOW) {
    return null;
  }
  // The sum is rounded so that values which cancel out average exactly 0.
  return roundValue(calculateSum(values)) / values.length;
}

function getDirection(
  change: number,
  changePercent: number | null,
): Trend['direction'] {
  const isFlat =
    changePercent === null
      ? change === 0
      : Math.abs(changePercent) < FLAT_THRESHOLD_PERCENT;
  if (isFlat) {
    return 'flat';
  }
  return change > 0 ? 'up' : 'down';
}

function getSentiment(
  direction: Trend['direction'],
  higherIsBetter: boolean,
): Trend['sentiment'] {
  if (direction === 'flat') {
    return 'neutral';
  }
  const goodDirection = higherIsBetter ? 'up' : 'down';
  return direction === goodDirection ? 'good' : 'bad';
}

/**
 * Compares the seven days through `currentDate` with the seven days before.
 * Returns null when either window has fewer than two daily values.
 */
export function calculateTrend(
  history: DailyHistory,
  higherIsBetter: boolean,
  currentDate: LocalDate,
): Trend | null {
  const previousEndDate = shiftDate(currentDate, -TREND_WINDOW_DAYS);
  const currentAverage = calculateWindowAverage(history, currentDate);
  const previousAverage = calculateWindowAverage(history, previousEndDate);
  if (currentAverage === null || previousAverage === null) {
    return null;
  }

  const change = currentAverage - previousAverage;
  const changePercent =
    previousAverage === 0
      ? null
      : roundValue((change / Math.abs(previousAverage)) * 100);
  const direction = getDirection(change, changePercent);
  return {
    direction,
    sentiment: getSentiment(direction, higherIsBetter),
    changePercent,
    currentAverage: roundValue(currentAverage),
    previousAverage: roundValue(previousAverage),
  };
}
