import {
  getWeekday,
  localDateSchema,
  reminderSchema,
  shiftDate,
  type LocalDate,
  type Reminder,
} from '@rangeline/core';
import type { TFunction } from 'i18next';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import {
  findNextOccurrence,
  getDayOfMonth,
  type ZonedTime,
} from '../../reminders/occurrences';

const DEFAULT_TIME = '09:00';

// The form holds a value for every rule's field, so that switching rules loses none.
const fieldsSchema = z
  .object(reminderSchema.shape)
  .omit({ id: true, metricId: true })
  .extend({ date: localDateSchema, dayOfMonth: z.int() });

export type ReminderFormValues = z.infer<typeof fieldsSchema>;

export interface ReminderFieldProps {
  control: Control<ReminderFormValues>;
}

export function createReminderFormSchema(
  zonedTime: ZonedTime,
  t: TFunction,
): typeof fieldsSchema {
  function isExpired(values: ReminderFormValues): boolean {
    return values.rule === 'once' && !findNextOccurrence(values, zonedTime);
  }

  return fieldsSchema
    .refine(({ rule, weekdays }) => rule !== 'weekly' || weekdays.length > 0, {
      path: ['weekdays'],
      error: t('reminders.editor.weekdayRequired'),
    })
    .refine(values => !(values.enabled && isExpired(values)), {
      path: ['date'],
      error: t('reminders.editor.futureRequired'),
    });
}

export function getReminderFormDefaults(
  reminder: Reminder | undefined,
  currentDate: LocalDate,
): ReminderFormValues {
  return {
    enabled: reminder?.enabled ?? true,
    rule: reminder?.rule ?? 'daily',
    time: reminder?.time ?? DEFAULT_TIME,
    date: reminder?.date ?? shiftDate(currentDate, 1),
    weekdays:
      reminder?.rule === 'weekly'
        ? reminder.weekdays
        : [getWeekday(currentDate)],
    dayOfMonth: reminder?.dayOfMonth ?? getDayOfMonth(currentDate),
  };
}

/** Clears the fields that the chosen rule does not use. */
export function buildReminderFields(
  values: ReminderFormValues,
): Omit<Reminder, 'id' | 'metricId'> {
  const { rule, date, weekdays, dayOfMonth } = values;
  return {
    ...values,
    date: rule === 'once' ? date : null,
    weekdays: rule === 'weekly' ? weekdays : [],
    dayOfMonth: rule === 'monthly' ? dayOfMonth : null,
  };
}
