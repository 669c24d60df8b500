import {
  aggregateByDay,
  compareNewestFirst,
  getEntryDate,
  groupByKey,
  isLive,
  memoizeByKey,
  type DailyHistory,
  type DailyValue,
  type Dashboard,
  type Entry,
  type Metric,
  type Milestone,
} from '@rangeline/core';
import type { Repositories } from '../../storage/repositories';
import type { Month } from '../../storage/shardStorage';

export interface RecordedDay extends DailyValue {
  /** The day's live entries, newest first. */
  entries: Entry[];
}

/** A visible metric with its data. It is replaced whenever any of that changes. */
export interface TrackedMetric {
  metric: Metric;
  dashboard: Dashboard;
  /** Live milestones, the earliest target date first. */
  milestones: Milestone[];
  /** Lazy: iteration loads one month at a time, so stop as early as possible. */
  dailyValues: DailyHistory;
  /** `dailyValues` with each day's entries. */
  recordedDays: Iterable<RecordedDay>;
}

export function createTrackedMetric(
  metric: Metric,
  dashboard: Dashboard,
  { entries, milestones }: Repositories,
): TrackedMetric {
  function readLiveEntries(month: Month): Entry[] {
    return entries.readMonth(metric.id, month).filter(isLive);
  }

  const readDailyValues = memoizeByKey((month: Month) =>
    aggregateByDay(readLiveEntries(month), metric.aggregation),
  );

  const readRecordedDays = memoizeByKey((month: Month): RecordedDay[] => {
    const sortedEntries = readLiveEntries(month).sort(compareNewestFirst);
    const entriesByDate = groupByKey(sortedEntries, getEntryDate);
    return readDailyValues(month).map(({ date, value }) => ({
      date,
      value,
      entries: entriesByDate.get(date) ?? [],
    }));
  });

  function concatenateMonths<Day>(
    readMonth: (month: Month) => Day[],
  ): Iterable<Day> {
    return {
      *[Symbol.iterator]() {
        for (const month of entries.listMonths(metric.id)) {
          yield* readMonth(month);
        }
      },
    };
  }

  return {
    metric,
    dashboard,
    milestones: milestones
      .listRows()
      .filter(
        milestone => milestone.metricId === metric.id && isLive(milestone),
      )
      .sort(
        (left, right) =>
          Date.parse(left.targetDate) - Date.parse(right.targetDate),
      ),
    dailyValues: concatenateMonths(readDailyValues),
    recordedDays: concatenateMonths(readRecordedDays),
  };
}
