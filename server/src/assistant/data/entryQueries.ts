import {
  aggregateByDay,
  DAY_MS,
  getEntryDate,
  groupByKey,
  MAX_UTC_OFFSET_MINUTES,
  selectPeriod,
  type AggregatedEntry,
  type DailyValue,
  type EntryTime,
  type LocalDate,
  type Metric,
} from '@rangeline/core';
import { sql } from 'kysely';
import type { AssistantContext } from '../AssistantContext';

const MAX_UTC_OFFSET_MS = MAX_UTC_OFFSET_MINUTES * 60_000;
/** Entries that are further apart are on different days, whatever their offsets. */
const MAX_DAY_SPAN_MS = DAY_MS + 2 * MAX_UTC_OFFSET_MS;

interface MetricPeriod {
  metric: Metric;
  startDate: LocalDate;
  endDate: LocalDate;
}

function getEarliestTime({ startDate }: MetricPeriod): string {
  return new Date(Date.parse(startDate) - MAX_UTC_OFFSET_MS).toISOString();
}

function getLatestTime({ endDate }: MetricPeriod): string {
  return new Date(
    Date.parse(endDate) + DAY_MS + MAX_UTC_OFFSET_MS,
  ).toISOString();
}

/**
 * Returns the daily values of each of `periods`, newest first. An entry's day depends on its
 * own offset, so the query includes a margin, whose incomplete days are then dropped.
 */
export async function loadDailyValues(
  { database, accountId }: AssistantContext,
  periods: MetricPeriod[],
): Promise<DailyValue[][]> {
  // `order by` keeps the subquery one index range per period; without it, the planner
  // may flatten the join and scan the whole account.
  const { rows } = await sql<AggregatedEntry & { periodIndex: number }>`
    select period.ordinality - 1 as period_index, entry.*
    from unnest(
      ${periods.map(({ metric }) => metric.id)}::uuid[],
      ${periods.map(getEarliestTime)}::timestamptz[],
      ${periods.map(getLatestTime)}::timestamptz[]
    ) with ordinality as period (metric_id, earliest_time, latest_time)
    cross join lateral (
      select id, value, recorded_at, utc_offset_minutes, updated_at from entries
      where account_id = ${accountId} and metric_id = period.metric_id and deleted_at is null
        and recorded_at between period.earliest_time and period.latest_time
      order by recorded_at
    ) as entry
  `.execute(database);
  const entriesByPeriodIndex = groupByKey(rows, row => row.periodIndex);
  return periods.map(({ metric, startDate, endDate }, periodIndex) => {
    const entries = entriesByPeriodIndex.get(periodIndex) ?? [];
    return selectPeriod(
      aggregateByDay(entries, metric.aggregation),
      startDate,
      endDate,
    );
  });
}

/**
 * Finds, by metric id, a recorded day shortly before the metric's latest one, however long
 * ago that is. A metric is absent if all its entries are close to its latest entry.
 */
export async function findEarlierDates(
  { database, accountId }: AssistantContext,
  metrics: Metric[],
): Promise<Map<string, LocalDate>> {
  const selectEntryTimes = sql`
    select recorded_at, utc_offset_minutes from entries
    where account_id = ${accountId} and metric_id = requested_id and deleted_at is null
  `;
  const { rows } = await sql<EntryTime & { requestedId: string }>`
    select requested_id, earlier.*
    from unnest(${metrics.map(metric => metric.id)}::uuid[]) as requested_id
    cross join lateral (${selectEntryTimes} order by recorded_at desc limit 1) as latest
    cross join lateral (
      ${selectEntryTimes}
        and recorded_at < latest.recorded_at - ${MAX_DAY_SPAN_MS} * interval '1 millisecond'
      order by recorded_at desc limit 1
    ) as earlier
  `.execute(database);
  return new Map(rows.map(row => [row.requestedId, getEntryDate(row)]));
}
