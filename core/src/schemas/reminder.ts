import { z } from 'zod';
import { idSchema, localDateSchema, makeOptional } from './fields';

/** Belongs to the device and is not synced. */
export const reminderSchema = z
  .object({
    id: idSchema,
    metricId: idSchema,
    rule: z.enum(['once', 'daily', 'weekly', 'monthly']),
    /** 0 is Sunday, as in `Date.getDay`. */
    weekdays: z.array(z.int().min(0).max(6)).max(7),
    dayOfMonth: makeOptional(z.int().min(1).max(31)),
    time: z.iso.time({ precision: -1 }),
    date: makeOptional(localDateSchema),
    enabled: z.boolean(),
  })
  .refine(({ rule, date }) => rule !== 'once' || date !== null, {
    path: ['date'],
    error: 'date is required when rule is "once"',
  })
  .refine(({ rule, weekdays }) => rule !== 'weekly' || weekdays.length > 0, {
    path: ['weekdays'],
    error: 'weekdays must not be empty when rule is "weekly"',
  })
  .refine(({ rule, dayOfMonth }) => rule !== 'monthly' || dayOfMonth !== null, {
    path: ['dayOfMonth'],
    error: 'dayOfMonth is required when rule is "monthly"',
  });

export type Reminder = z.infer<typeof reminderSchema>;
