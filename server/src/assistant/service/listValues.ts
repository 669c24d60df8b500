import {
  calculateStatistics,
  calculateSum,
  countDaysBetween,
  roundValue,
  shiftDate,
  type DailyValue,
  type LocalDate,
  type Metric,
} from '@rangeline/core';
import {
  DEFAULT_PERIOD_DAYS,
  MAX_VALUE_COUNT,
  type PeriodRequest,
  type ValueList,
} from '@rangeline/core/assistant';
import { createHttpError } from '../../http/HttpError';
import type { AssistantContext } from '../AssistantContext';
import { loadDailyValues } from '../data/entryQueries';
import { loadMetrics } from '../data/visibleRows';
import { createMetricLabel } from './createViews';
import { getMatchingMetric } from './metricLookup';

/** Reads backward, in windows that double, until the period ends or exceeds `MAX_VALUE_COUNT`. */
async function loadNewestValues(
  context: AssistantContext,
  metric: Metric,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<DailyValue[]> {
  let dailyValues: DailyValue[] = [];
  let unreadDayCount = countDaysBetween(startDate, endDate) + 1;
  let windowDayCount = MAX_VALUE_COUNT + 1;
  while (unreadDayCount > 0 && dailyValues.length <= MAX_VALUE_COUNT) {
    const olderDayCount = Math.max(unreadDayCount - windowDayCount, 0);
    const [windowValues] = await loadDailyValues(context, [
      {
        metric,
        startDate: shiftDate(startDate, olderDayCount),
        endDate: shiftDate(startDate, unreadDayCount - 1),
      },
    ]);
    dailyValues = dailyValues.concat(windowValues);
    unreadDayCount = olderDayCount;
    windowDayCount *= 2;
  }
  return dailyValues;
}

function describeStatistics(
  dailyValues: DailyValue[],
): ValueList['statistics'] {
  if (dailyValues.length === 0) {
    return null;
  }
  const values = dailyValues.map(dailyValue => dailyValue.value);
  const { lowest, highest, average } = calculateStatistics(dailyValues);
  return {
    min: lowest,
    max: highest,
    average,
    sum: roundValue(calculateSum(values)),
  };
}

export async function listValues(
  context: AssistantContext,
  reference: string,
  period: PeriodRequest,
): Promise<ValueList> {
  const endDate = period.endDate ?? context.currentDate;
  const startDate =
    period.startDate ?? shiftDate(endDate, 1 - DEFAULT_PERIOD_DAYS);
  if (startDate > endDate) {
    throw createHttpError(
      'invalid_request',
      `startDate (${startDate}) must not be after endDate (${endDate}). Today is ${context.currentDate}.`,
    );
  }
  const metric = getMatchingMetric(await loadMetrics(context), reference);
  const newestValues = await loadNewestValues(
    context,
    metric,
    startDate,
    endDate,
  );
  const values = newestValues.slice(0, MAX_VALUE_COUNT).reverse();
  const nextEndDate = newestValues.at(MAX_VALUE_COUNT)?.date ?? null;
  return {
    metric: createMetricLabel(metric),
    startDate,
    endDate,
    isTruncated: nextEndDate !== null,
    nextEndDate,
    statistics: describeStatistics(values),
    values,
  };
}
