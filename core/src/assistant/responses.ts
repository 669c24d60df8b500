import { z } from 'zod';
import {
  DEFAULT_PERIOD_DAYS,
  MAX_MILESTONE_COUNT,
  MAX_VALUE_COUNT,
} from './limits';
import {
  dailyValueSchema,
  insightViewSchema,
  metricLabelSchema,
  metricViewSchema,
  milestoneViewSchema,
  streakSchema,
} from './views';

const currentDateSchema = z
  .string()
  .describe("Today's date in the user's time zone.");

const pageInfoSchema = z.object({
  totalCount: z.number(),
  isTruncated: z.boolean(),
  nextOffset: z
    .number()
    .nullable()
    .describe('If isTruncated, pass this as offset to read on.'),
});

export const dashboardListSchema = pageInfoSchema.extend({
  dashboards: z.array(
    z.object({ id: z.string(), name: z.string(), metricCount: z.number() }),
  ),
});

export const metricListSchema = pageInfoSchema.extend({
  currentDate: currentDateSchema,
  metrics: z.array(metricViewSchema),
});

export const insightListSchema = pageInfoSchema.extend({
  currentDate: currentDateSchema,
  insights: z.array(insightViewSchema),
});

export const metricDetailSchema = metricViewSchema.extend({
  currentDate: currentDateSchema,
  streak: streakSchema.nullable(),
  recentValues: z
    .array(dailyValueSchema)
    .describe(`Of the last ${DEFAULT_PERIOD_DAYS} days, oldest first.`),
  milestones: z
    .array(milestoneViewSchema)
    .describe('The latest target date first.'),
  isTruncated: z
    .boolean()
    .describe(
      `True if the metric has more than ${MAX_MILESTONE_COUNT} milestones.`,
    ),
});

export const valueListSchema = z.object({
  metric: metricLabelSchema,
  startDate: z.string(),
  endDate: z.string(),
  isTruncated: z
    .boolean()
    .describe(
      `True if values has only the newest ${MAX_VALUE_COUNT} of the period.`,
    ),
  nextEndDate: z
    .string()
    .nullable()
    .describe('If isTruncated, pass this as endDate for the older values.'),
  statistics: z
    .object({
      min: z.number(),
      max: z.number(),
      average: z.number(),
      sum: z.number(),
    })
    .nullable()
    .describe('Of the returned values.'),
  values: z
    .array(dailyValueSchema)
    .describe('Oldest first. A day without entries is omitted; it is not 0.'),
});

export const addedEntrySchema = z.object({
  id: z.string(),
  metric: metricLabelSchema,
  value: z.number().describe("In the metric's unit."),
  recordedAt: z.string(),
  date: z.string().describe('The day that the entry counts toward.'),
  note: z.string().nullable(),
  isDuplicate: z
    .boolean()
    .describe(
      'True if an earlier call with this idempotencyKey added the entry, and this call added nothing. Unless it was a retry, call again with a new key.',
    ),
  summary: metricViewSchema
    .nullable()
    .describe(
      'The metric after the entry was added. Null without the "read" scope.',
    ),
});

export type PageInfo = z.infer<typeof pageInfoSchema>;
export type DashboardList = z.infer<typeof dashboardListSchema>;
export type MetricList = z.infer<typeof metricListSchema>;
export type InsightList = z.infer<typeof insightListSchema>;
export type MetricDetail = z.infer<typeof metricDetailSchema>;
export type ValueList = z.infer<typeof valueListSchema>;
export type AddedEntry = z.infer<typeof addedEntrySchema>;
