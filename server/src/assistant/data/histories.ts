import {
  findStreak,
  MAX_STREAK_DAYS,
  shiftDate,
  TREND_WINDOW_DAYS,
  type DailyValue,
  type LocalDate,
} from '@rangeline/core';
import type { AssistantContext } from '../AssistantContext';
import { findEarlierDates, loadDailyValues } from './entryQueries';
import type { VisibleMetric } from './visibleRows';

// Beyond the dates that a valid entry can have.
const MIN_DATE = '1899-01-01';
const MAX_DATE = '9999-12-01';

/** Most streaks end within the first step. The second shows whether a streak exceeds the cap. */
const STREAK_LOOKBACK_DAYS = [60, MAX_STREAK_DAYS + 1];

/** All daily values of `metric` from `startDate` on, newest first. */
export interface MetricHistory {
  metric: VisibleMetric;
  startDate: LocalDate;
  dailyValues: DailyValue[];
}

/** Appends to each of `histories` the older values that it lacks, back to `getStartDate(metric)`. */
export async function extendHistories(
  context: AssistantContext,
  histories: MetricHistory[],
  getStartDate: (metric: VisibleMetric) => LocalDate,
): Promise<void> {
  const shortHistories = histories.filter(
    ({ metric, startDate }) => getStartDate(metric) < startDate,
  );
  if (shortHistories.length === 0) {
    return;
  }
  const periods = shortHistories.map(({ metric, startDate }) => ({
    metric,
    startDate: getStartDate(metric),
    endDate: shiftDate(startDate, -1),
  }));
  const olderValues = await loadDailyValues(context, periods);
  shortHistories.forEach((history, index) => {
    history.startDate = periods[index].startDate;
    history.dailyValues = history.dailyValues.concat(olderValues[index]);
  });
}

/** Loads what `summarizeMetric` reads: the two trend windows and the latest two daily values. */
export async function loadHistories(
  context: AssistantContext,
  metrics: VisibleMetric[],
): Promise<MetricHistory[]> {
  const trendStartDate = shiftDate(
    context.currentDate,
    1 - 2 * TREND_WINDOW_DAYS,
  );
  const earlierDates = await findEarlierDates(context, metrics);
  const histories = metrics.map(metric => ({
    metric,
    startDate: MAX_DATE,
    dailyValues: [],
  }));
  await extendHistories(context, histories, metric => {
    const earlierDate = earlierDates.get(metric.id) ?? MIN_DATE;
    return earlierDate < trendStartDate ? earlierDate : trendStartDate;
  });
  return histories;
}

/** Extends the histories whose streak reaches their first day, since it may be longer. */
export async function extendToStreakStart(
  context: AssistantContext,
  histories: MetricHistory[],
): Promise<void> {
  const { currentDate } = context;
  for (const dayCount of STREAK_LOOKBACK_DAYS) {
    const shortHistories = histories.filter(
      ({ metric, startDate, dailyValues }) =>
        findStreak(dailyValues, metric, currentDate)?.startDate === startDate,
    );
    await extendHistories(context, shortHistories, () =>
      shiftDate(currentDate, -dayCount),
    );
  }
}
