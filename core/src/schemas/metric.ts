import { z } from 'zod';
import { isValidRange } from '../rules/range';
import {
  flagSchema,
  idSchema,
  localDateSchema,
  makeOptional,
  syncedRowSchema,
  textSchema,
  valueSchema,
} from './fields';

export const MAX_METRIC_NAME_LENGTH = 60;
export const MAX_UNIT_LENGTH = 20;
export const MAX_DECIMALS = 4;

export const aggregationSchema = z.enum(['last', 'sum', 'avg']);

export const metricSchema = syncedRowSchema
  .extend({
    dashboardId: idSchema,
    name: textSchema.min(1).max(MAX_METRIC_NAME_LENGTH),
    unit: textSchema.max(MAX_UNIT_LENGTH),
    decimals: z.int().min(0).max(MAX_DECIMALS),
    aggregation: aggregationSchema,
    rangeMin: makeOptional(valueSchema),
    rangeMax: makeOptional(valueSchema),
    higherIsBetter: z.boolean(),
    source: z.enum(['manual', 'health', 'external']),
    /** The health type, or `<provider>:<streamKey>` for a connected service. */
    sourceRef: makeOptional(textSchema.max(200)),
    importStartDate: makeOptional(localDateSchema),
    sortIndex: z.int32(),
    widgetPinned: flagSchema,
  })
  .superRefine((metric, context) => {
    if (!isValidRange(metric)) {
      context.addIssue({
        code: 'custom',
        path: ['rangeMin'],
        message: `rangeMin (${metric.rangeMin}) must not exceed rangeMax (${metric.rangeMax})`,
      });
    }
  });

export type Aggregation = z.infer<typeof aggregationSchema>;
export type Metric = z.infer<typeof metricSchema>;
