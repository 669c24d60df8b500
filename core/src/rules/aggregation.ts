import type { Entry } from '../schemas/entry';
import type { LocalDate } from '../schemas/fields';
import type { Aggregation } from '../schemas/metric';
import { calculateAverage, calculateSum, roundValue } from './arithmetic';
import { compareNewestFirst, getEntryDate } from './entryTime';
import { groupByKey } from './grouping';

export interface DailyValue {
  date: LocalDate;
  value: number;
}

/**
 * A metric's daily values, newest first. Rules may iterate it several times and
 * stop at the oldest day that they need, so a lazy source never loads the rest.
 */
export type DailyHistory = Iterable<DailyValue>;

export type AggregatedEntry = Pick<
  Entry,
  'id' | 'value' | 'recordedAt' | 'utcOffsetMinutes' | 'updatedAt'
>;

function aggregateEntries(
  dayEntries: AggregatedEntry[],
  aggregation: Aggregation,
): number {
  // Sorted for sums too, since floating-point addition depends on the order.
  const values = dayEntries.sort(compareNewestFirst).map(entry => entry.value);
  switch (aggregation) {
    case 'last':
      return values[0];
    case 'sum':
      return calculateSum(values);
    case 'avg':
      return calculateAverage(values);
  }
}

/** Returns one value for each day that has entries, newest first. */
export function aggregateByDay(
  liveEntries: Iterable<AggregatedEntry>,
  aggregation: Aggregation,
): DailyValue[] {
  const entriesByDate = groupByKey(liveEntries, getEntryDate);
  const dailyValues = Array.from(entriesByDate, ([date, dayEntries]) => ({
    date,
    value: roundValue(aggregateEntries(dayEntries, aggregation)),
  }));
  return dailyValues.sort((left, right) => (left.date < right.date ? 1 : -1));
}

/** Returns the values from `startDate` through `endDate`, newest first. */
export function selectPeriod(
  history: DailyHistory,
  startDate: LocalDate,
  endDate: LocalDate,
): DailyValue[] {
  const dailyValues: DailyValue[] = [];
  for (const dailyValue of history) {
    if (dailyValue.date < startDate) {
      break;
    }
    if (dailyValue.date <= endDate) {
      dailyValues.push(dailyValue);
    }
  }
  return dailyValues;
}
