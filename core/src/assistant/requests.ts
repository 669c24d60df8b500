import { z } from 'zod';
import { MAX_NOTE_LENGTH } from '../schemas/entry';
import {
  localDateSchema,
  makeOptional,
  textSchema,
  valueSchema,
} from '../schemas/fields';
import { MAX_UNIT_LENGTH } from '../schemas/metric';
import { DEFAULT_PERIOD_DAYS } from './limits';

const RECORDED_AT_FORMATS =
  "a date (2026-03-20) or a time (2026-03-20T07:30) in the user's time zone, or a time with an offset (2026-03-20T06:30:00Z)";

/** Refuses unknown fields: ignoring a misspelled `recordedAt` would log the value on the wrong day. */
function createRequestSchema<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodObject<Shape, z.core.$strict> {
  const fieldNames = Object.keys(shape).join(', ');
  return z.strictObject(shape, {
    error: issue =>
      issue.code === 'unrecognized_keys'
        ? `Unknown field "${issue.keys[0]}". The fields are: ${fieldNames}`
        : undefined,
  });
}

/** Reads an absent field and "" as null, since assistants fill in the fields that they do not need. */
function allowBlank<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodType<z.output<Schema> | null> {
  return z.preprocess(
    input => (input === '' ? null : input),
    makeOptional(schema),
  );
}

const shortTextSchema = textSchema.max(200);

// The pipes keep zod's long date patterns out of the tools' JSON Schemas.
const dateSchema = z
  .string()
  .regex(/^\d{4}-\d{2}-\d{2}$/, 'Expected YYYY-MM-DD, without a time')
  .pipe(localDateSchema);

const recordedAtSchema = z.string().pipe(
  z.union(
    [
      localDateSchema,
      z.iso.datetime({ local: true, offset: true, abort: true }),
      z.iso.datetime({
        precision: z.TimePrecision.Minute,
        offset: true,
        abort: true,
      }),
    ],
    `Expected ${RECORDED_AT_FORMATS}`,
  ),
);

export const metricReferenceSchema = shortTextSchema
  .min(1)
  .describe('The metric\'s id, or its name in any case, such as "weight".');

export const pageRequestSchema = createRequestSchema({
  offset: z.coerce
    .number()
    .int()
    .min(0)
    .default(0)
    .describe('The nextOffset of a truncated response.'),
});

export const dashboardFilterSchema = createRequestSchema({
  dashboardId: allowBlank(shortTextSchema.toLowerCase()).describe(
    'Limits the result to the dashboard with this id.',
  ),
  ...pageRequestSchema.shape,
});

export const metricFilterSchema = createRequestSchema({
  query: allowBlank(shortTextSchema).describe(
    'Words that must all occur in the name or unit. Case and accents are ignored.',
  ),
  ...dashboardFilterSchema.shape,
});

export const periodRequestSchema = createRequestSchema({
  startDate: allowBlank(dateSchema).describe(
    `The first day, as YYYY-MM-DD. By default the period has ${DEFAULT_PERIOD_DAYS} days.`,
  ),
  endDate: allowBlank(dateSchema).describe(
    'The last day, inclusive, as YYYY-MM-DD. Defaults to today.',
  ),
});

export const entryRequestSchema = createRequestSchema({
  value: valueSchema.describe(
    'The measurement. If the metric\'s aggregation is "sum", the amount to add to the day, not the new total.',
  ),
  unit: allowBlank(textSchema.max(MAX_UNIT_LENGTH)).describe(
    'The symbol of the unit that the user named, such as "lb". The value is converted to the metric\'s unit, which is the default.',
  ),
  recordedAt: allowBlank(recordedAtSchema).describe(
    `Defaults to the current time. Otherwise ${RECORDED_AT_FORMATS}, at most one day ahead.`,
  ),
  note: allowBlank(textSchema.max(MAX_NOTE_LENGTH)).describe(
    'Shown beside the value in the app.',
  ),
  idempotencyKey: allowBlank(shortTextSchema).describe(
    'Makes a retry safe: repeating a call with the same key adds no second entry. Use a key that no earlier entry had, such as the date followed by a UUID.',
  ),
});

// A tool takes as a field the metric that REST has in its path.
export const metricToolInputSchema = createRequestSchema({
  metric: metricReferenceSchema,
});

export const periodToolInputSchema = createRequestSchema({
  metric: metricReferenceSchema,
  ...periodRequestSchema.shape,
});

export const entryToolInputSchema = createRequestSchema({
  metric: metricReferenceSchema,
  ...entryRequestSchema.shape,
});

export type PageRequest = z.infer<typeof pageRequestSchema>;
export type DashboardFilter = z.infer<typeof dashboardFilterSchema>;
export type MetricFilter = z.infer<typeof metricFilterSchema>;
export type PeriodRequest = z.infer<typeof periodRequestSchema>;
export type EntryRequest = z.infer<typeof entryRequestSchema>;
