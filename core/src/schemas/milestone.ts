import type { z } from 'zod';
import { hasValidDuration, hasValidTarget } from '../rules/milestone';
import {
  idSchema,
  localDateSchema,
  syncedRowSchema,
  valueSchema,
} from './fields';

/** The status is not stored: `calculateMilestoneProgress` derives it from the entries. */
export const milestoneSchema = syncedRowSchema
  .extend({
    metricId: idSchema,
    startValue: valueSchema,
    startDate: localDateSchema,
    targetValue: valueSchema,
    targetDate: localDateSchema,
  })
  .refine(hasValidDuration, {
    path: ['targetDate'],
    error: 'targetDate must be after startDate',
  })
  .refine(hasValidTarget, {
    path: ['targetValue'],
    error: 'targetValue must differ from startValue',
  });

export type Milestone = z.infer<typeof milestoneSchema>;
