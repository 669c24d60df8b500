import {
  getLocalDateTime,
  getRangeStatus,
  type DailyValue,
  type Entry,
  type Metric,
  type RangeStatus,
} from '@rangeline/core';
import type { Formatter } from '../../format/createFormatter';
import type { RecordedDay } from '../../store/tracker';

/**
 * A day with one entry is one row. A day with more is a row for its daily
 * value, whose `entry` is null, followed by a row for each entry.
 */
export interface ValueRow extends DailyValue {
  entryCount: number;
  entry: Entry | null;
}

export interface ValueRowDescription {
  title: string;
  /** The time, the origin and the note, where they apply. */
  details: string[];
  value: number;
  /** Null for one of a day's several entries, since a range applies to daily values. */
  rangeStatus: RangeStatus | null;
}

/** Lists whole days, newest first, until there are at least `minRowCount` rows. */
export function listValueRows(
  recordedDays: Iterable<RecordedDay>,
  minRowCount: number,
): ValueRow[] {
  const rows: ValueRow[] = [];
  for (const { date, value, entries } of recordedDays) {
    const day = { date, value, entryCount: entries.length };
    if (entries.length > 1) {
      rows.push({ ...day, entry: null });
    }
    entries.forEach(entry => rows.push({ ...day, entry }));
    if (rows.length >= minRowCount) {
      break;
    }
  }
  return rows;
}

export function describeDayRow(
  { date, value, entryCount }: ValueRow,
  metric: Metric,
  { t, formatDay, formatNumber }: Formatter,
): ValueRowDescription {
  return {
    title: formatDay(date, 'withWeekday'),
    details: [
      t(`metricDetail.values.dailyValue.${metric.aggregation}`, {
        entryCount: formatNumber(entryCount),
      }),
    ],
    value,
    rangeStatus: getRangeStatus(value, metric),
  };
}

export function describeEntryRow(
  row: ValueRow & { entry: Entry },
  sourceName: string | null,
  metric: Metric,
  formatter: Formatter,
): ValueRowDescription {
  const { entry, entryCount } = row;
  const timeText = formatter.formatTime(getLocalDateTime(entry).time);
  const details = [sourceName, entry.note].flatMap(text => text || []);
  if (entryCount > 1) {
    return { title: timeText, details, value: entry.value, rangeStatus: null };
  }
  return {
    ...describeDayRow(row, metric, formatter),
    details: [timeText, ...details],
  };
}
