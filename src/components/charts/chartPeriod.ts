import {
  countDaysBetween,
  MIN_YEAR,
  selectPeriod,
  shiftDate,
  type DailyHistory,
  type DailyValue,
  type LocalDate,
} from '@rangeline/core';

export const CHART_PERIODS = ['7D', '30D', '90D', '1Y', 'all'] as const;

export type ChartPeriod = (typeof CHART_PERIODS)[number];

const PERIOD_DAYS = { '7D': 7, '30D': 30, '90D': 90, '1Y': 365 };

interface PeriodValues {
  startDate: LocalDate;
  endDate: LocalDate;
  /** Newest first. */
  dailyValues: DailyValue[];
}

/** Only `all` reads more of `history` than the period's own days. */
export function selectPeriodValues(
  history: DailyHistory,
  period: ChartPeriod,
  currentDate: LocalDate,
): PeriodValues {
  // A value can be dated one day ahead, and the chart must not hide it.
  const [latest] = history;
  const hasFutureValue = latest !== undefined && latest.date > currentDate;
  const endDate = hasFutureValue ? shiftDate(currentDate, 1) : currentDate;

  if (period !== 'all') {
    const startDate = shiftDate(endDate, 1 - PERIOD_DAYS[period]);
    const dailyValues = selectPeriod(history, startDate, endDate);
    return { startDate, endDate, dailyValues };
  }
  const dailyValues = selectPeriod(history, `${MIN_YEAR}-01-01`, endDate);
  const oldestDate = dailyValues.at(-1)?.date ?? endDate;
  const weekStartDate = shiftDate(endDate, 1 - PERIOD_DAYS['7D']);
  const startDate = oldestDate < weekStartDate ? oldestDate : weekStartDate;
  return { startDate, endDate, dailyValues };
}

/** 30 days or, for a metric that is logged rarely, the period with its latest two values. */
export function getInitialPeriod(
  history: DailyHistory,
  currentDate: LocalDate,
): ChartPeriod {
  const [latest, previous = latest] = history;
  const ageDays = previous ? countDaysBetween(previous.date, currentDate) : 0;
  const periods = ['30D', '90D', '1Y'] as const;
  return periods.find(period => ageDays < PERIOD_DAYS[period]) ?? 'all';
}
