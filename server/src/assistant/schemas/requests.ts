import {
  idSchema,
  localDateSchema,
  MAX_NOTE_LENGTH,
  MAX_UNIT_LENGTH,
  textSchema,
  timestampSchema,
  valueSchema,
} from '@rangeline/core';
import { z } from 'zod';
import { DEFAULT_PERIOD_DAYS } from '../limits';

// The objects are strict: ignoring a misspelled `recordedAt` would log the value on the wrong day.

const MAX_TEXT_LENGTH = 200;

const RECORDED_AT_FORMATS =
  "a date (2026-03-20) or a time (2026-03-20T07:30) in the user's time zone, or a time with seconds and an offset (2026-03-20T06:30:00Z)";

const recordedAtSchema = z.union(
  [
    localDateSchema,
    timestampSchema,
    z.iso.datetime({ local: true, abort: true }),
  ],
  `Expected ${RECORDED_AT_FORMATS}`,
);

export const metricReferenceSchema = z.strictObject({
  metric: textSchema
    .min(1)
    .max(MAX_TEXT_LENGTH)
    .describe('The metric\'s id, or its name in any case, such as "weight".'),
});

export const pageRequestSchema = z.strictObject({
  offset: z.coerce
    .number()
    .int()
    .min(0)
    .default(0)
    .describe('The nextOffset of a truncated response.'),
});

export const dashboardFilterSchema = pageRequestSchema.extend({
  dashboardId: idSchema
    .optional()
    .describe('Limits the result to one dashboard.'),
});

export const metricFilterSchema = dashboardFilterSchema.extend({
  query: textSchema
    .max(MAX_TEXT_LENGTH)
    .default('')
    .describe(
      'Words that must all occur in the name or unit. Case and accents are ignored.',
    ),
});

export const periodRequestSchema = z.strictObject({
  startDate: localDateSchema
    .optional()
    .describe(
      `The first day, as YYYY-MM-DD. By default the period has ${DEFAULT_PERIOD_DAYS} days.`,
    ),
  endDate: localDateSchema
    .optional()
    .describe('The last day, inclusive, as YYYY-MM-DD. Defaults to today.'),
});

export const entryRequestSchema = z.strictObject({
  value: valueSchema.describe(
    'The measurement. If the metric\'s aggregation is "sum", the amount to add to the day, not the new total.',
  ),
  unit: textSchema
    .max(MAX_UNIT_LENGTH)
    .nullish()
    .describe(
      'The symbol of the unit that the user named, such as "lb". The value is converted to the metric\'s unit, which is the default.',
    ),
  // The pipe keeps the union's three long patterns out of the tool's JSON Schema.
  recordedAt: z
    .string()
    .pipe(recordedAtSchema)
    .nullish()
    .describe(
      `Defaults to the current time. Otherwise ${RECORDED_AT_FORMATS}, at most one day ahead.`,
    ),
  note: textSchema
    .max(MAX_NOTE_LENGTH)
    .nullish()
    .describe('Shown beside the value in the app.'),
  idempotencyKey: textSchema
    .min(1)
    .max(MAX_TEXT_LENGTH)
    .nullish()
    .describe(
      'A new random string for each entry. Repeating a call with the same key adds no second entry.',
    ),
});

export type PageRequest = z.infer<typeof pageRequestSchema>;
export type DashboardFilter = z.infer<typeof dashboardFilterSchema>;
export type MetricFilter = z.infer<typeof metricFilterSchema>;
export type PeriodRequest = z.infer<typeof periodRequestSchema>;
export type EntryRequest = z.infer<typeof entryRequestSchema>;
