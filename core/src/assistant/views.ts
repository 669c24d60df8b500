import { z } from 'zod';
import { MAX_STREAK_DAYS } from '../rules/streak';
import { aggregationSchema, metricSchema } from '../schemas/metric';

// Ids and dates are plain strings, because their patterns would fill an assistant's context.

export const dailyValueSchema = z.object({
  date: z.string(),
  value: z.number(),
});

export const metricLabelSchema = z.object({
  id: z.string(),
  name: z.string(),
  unit: z.string(),
  aggregation: aggregationSchema.describe(
    "How a day's entries become its daily value.",
  ),
});

const trendSchema = z.object({
  direction: z
    .enum(['up', 'down', 'flat'])
    .describe('A change under 1% is flat.'),
  sentiment: z
    .enum(['good', 'bad', 'neutral'])
    .describe('Follows higherIsBetter.'),
  changePercent: z
    .number()
    .nullable()
    .describe('Null if previousAverage is 0.'),
  currentAverage: z.number().describe('Of today and the 6 days before.'),
  previousAverage: z.number().describe('Of the 7 days before those.'),
});

export const streakSchema = z.object({
  dayCount: z
    .number()
    .describe(
      'Consecutive days in the target range, through today or yesterday.',
    ),
  startDate: z.string(),
  isCapped: z
    .boolean()
    .describe(`True if the streak is longer than ${MAX_STREAK_DAYS} days.`),
});

export const metricViewSchema = metricLabelSchema.extend({
  dashboardId: z.string(),
  dashboardName: z.string(),
  decimals: z.number().describe('The decimal places that the app shows.'),
  source: metricSchema.shape.source.describe(
    'Unless "manual", values are imported automatically.',
  ),
  higherIsBetter: z.boolean(),
  rangeMin: z.number().nullable(),
  rangeMax: z.number().nullable(),
  currentValue: z
    .number()
    .nullable()
    .describe('The latest daily value. Null without entries.'),
  currentValueDate: z
    .string()
    .nullable()
    .describe('The day of currentValue, which can be long ago.'),
  previousValue: z
    .number()
    .nullable()
    .describe('The daily value before currentValue.'),
  previousValueDate: z.string().nullable(),
  rangeStatus: z
    .enum(['inside', 'outside', 'none'])
    .describe(
      'Of currentValue, bounds included. "none" without a range or a value.',
    ),
  trend: trendSchema
    .nullable()
    .describe('Null unless each of the last two weeks has two daily values.'),
});

export const milestoneViewSchema = z.object({
  id: z.string(),
  startValue: z.number(),
  startDate: z.string(),
  targetValue: z.number(),
  targetDate: z.string(),
  status: z.enum(['active', 'achieved', 'missed']),
  pace: z
    .enum(['onTrack', 'behind'])
    .nullable()
    .describe('Null unless status is "active".'),
  currentValue: z
    .number()
    .describe("The latest daily value within the milestone's dates."),
  expectedValue: z
    .number()
    .describe("Today's value on a straight line from start to target."),
  projectedDate: z
    .string()
    .nullable()
    .describe('When the pace so far reaches the target, if it does.'),
  completedFraction: z
    .number()
    .describe('Of the way to the target, from 0 to 1.'),
  elapsedFraction: z.number().describe('Of the duration, from 0 to 1.'),
});

export const insightViewSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('biggestChange'),
    metric: metricLabelSchema,
    trend: trendSchema,
  }),
  z.object({
    type: z.literal('streak'),
    metric: metricLabelSchema,
    streak: streakSchema,
  }),
  z.object({
    type: z.literal('milestoneAtRisk'),
    metric: metricLabelSchema,
    milestone: milestoneViewSchema,
  }),
]);

export type MetricLabel = z.infer<typeof metricLabelSchema>;
export type MetricView = z.infer<typeof metricViewSchema>;
export type MilestoneView = z.infer<typeof milestoneViewSchema>;
export type InsightView = z.infer<typeof insightViewSchema>;
