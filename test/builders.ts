import {
  shiftDate,
  type DailyValue,
  type Dashboard,
  type Entry,
  type Metric,
  type Milestone,
  type Reminder,
} from '@rangeline/core';
import { v4 as uuidv4 } from 'uuid';

export const TODAY = '2027-01-09';
export const NOW = '2027-01-09T09:41:00.000Z';
const CREATED_AT = '2026-01-01T00:00:00.000Z';

// The defaults belong together: an entry is in the metric, which is in the dashboard.
export const DASHBOARD_ID = '00000000-0000-4000-8000-00000000d001';
export const METRIC_ID = '00000000-0000-4000-8000-00000000a001';

export function buildDashboard(overrides: Partial<Dashboard> = {}): Dashboard {
  return {
    id: DASHBOARD_ID,
    name: 'Fitness',
    color: 'blue',
    symbol: 'person-running',
    sortIndex: 1024,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    deletedAt: null,
    ...overrides,
  };
}

export function buildMetric(overrides: Partial<Metric> = {}): Metric {
  return {
    id: METRIC_ID,
    dashboardId: DASHBOARD_ID,
    name: 'Weight',
    unit: 'kg',
    decimals: 1,
    aggregation: 'last',
    rangeMin: null,
    rangeMax: null,
    higherIsBetter: false,
    source: 'manual',
    sourceRef: null,
    importStartDate: null,
    sortIndex: 1024,
    widgetPinned: false,
    updatedAt: CREATED_AT,
    deletedAt: null,
    ...overrides,
  };
}

export function buildEntry(overrides: Partial<Entry> = {}): Entry {
  return {
    id: uuidv4(),
    metricId: METRIC_ID,
    value: 74.2,
    recordedAt: `${TODAY}T07:30:00.000Z`,
    utcOffsetMinutes: 0,
    note: null,
    origin: 'manual',
    externalId: null,
    isUserEdited: false,
    updatedAt: CREATED_AT,
    deletedAt: null,
    ...overrides,
  };
}

export function buildMilestone(overrides: Partial<Milestone> = {}): Milestone {
  return {
    id: uuidv4(),
    metricId: METRIC_ID,
    startValue: 80,
    startDate: shiftDate(TODAY, -50),
    targetValue: 70,
    targetDate: shiftDate(TODAY, 50),
    updatedAt: CREATED_AT,
    deletedAt: null,
    ...overrides,
  };
}

export function buildReminder(overrides: Partial<Reminder> = {}): Reminder {
  return {
    id: uuidv4(),
    metricId: METRIC_ID,
    rule: 'daily',
    weekdays: [],
    dayOfMonth: null,
    time: '09:00',
    date: null,
    enabled: true,
    ...overrides,
  };
}

/** `values` are consecutive days, oldest first, that end on `endDate`; null skips a day. */
export function buildHistory(
  values: (number | null)[],
  endDate = TODAY,
): DailyValue[] {
  return [...values]
    .reverse()
    .flatMap((value, daysAgo) =>
      value === null ? [] : { date: shiftDate(endDate, -daysAgo), value },
    );
}

/** One entry for each day of `buildHistory(values)`. */
export function buildDailyEntries(
  values: (number | null)[],
  overrides: Partial<Entry> = {},
): Entry[] {
  return buildHistory(values).map(({ date, value }) =>
    buildEntry({ value, recordedAt: `${date}T07:30:00.000Z`, ...overrides }),
  );
}
