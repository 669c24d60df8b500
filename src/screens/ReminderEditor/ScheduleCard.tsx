import { reminderSchema } from '@rangeline/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { DateField, Field } from '../../components/form';
import { Card, SegmentedControl } from '../../components/ui';
import { useFormatter } from '../../store/hooks';
import { DayOfMonthField } from './DayOfMonthField';
import type { ReminderFieldProps } from './reminderForm';
import { TimeField } from './TimeField';
import { WeekdaysField } from './WeekdaysField';

export function ScheduleCard({ control }: ReminderFieldProps): ReactElement {
  const { t, currentDate } = useFormatter();
  const { field: ruleField } = useController({ control, name: 'rule' });
  const { field: dateField, fieldState: dateState } = useController({
    control,
    name: 'date',
  });
  const label = t('reminders.editor.repeat');
  const segments = reminderSchema.shape.rule.options.map(rule => ({
    value: rule,
    label: t(`reminders.editor.rules.${rule}`),
  }));
  return (
    <Card>
      <TimeField control={control} />
      <Field label={label}>
        <SegmentedControl
          label={label}
          segments={segments}
          value={ruleField.value}
          onChange={ruleField.onChange}
        />
      </Field>
      {ruleField.value === 'once' && (
        <DateField
          label={t('reminders.editor.date')}
          value={dateField.value}
          minDate={
            dateField.value < currentDate ? dateField.value : currentDate
          }
          error={dateState.error?.message}
          onChange={dateField.onChange}
        />
      )}
      {ruleField.value === 'weekly' && <WeekdaysField control={control} />}
      {ruleField.value === 'monthly' && <DayOfMonthField control={control} />}
    </Card>
  );
}
