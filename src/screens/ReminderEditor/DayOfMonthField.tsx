import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/form';
import { MAX_DAY_OF_MONTH } from '../../reminders/occurrences';
import { DayGrid } from './DayGrid';
import type { ReminderFieldProps } from './reminderForm';

const SHORTEST_MONTH_DAYS = 28;
const DAY_OPTIONS = Array.from({ length: MAX_DAY_OF_MONTH }, (_, index) => ({
  day: index + 1,
  label: String(index + 1),
}));

export function DayOfMonthField({ control }: ReminderFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'dayOfMonth' });
  const label = t('reminders.editor.dayOfMonth');
  const isInEveryMonth = field.value <= SHORTEST_MONTH_DAYS;
  return (
    <Field
      label={label}
      hint={isInEveryMonth ? undefined : t('reminders.editor.shortMonthHint')}
    >
      <DayGrid
        label={label}
        optionRole="radio"
        options={DAY_OPTIONS}
        selectedDays={[field.value]}
        narrowColumnCount={5}
        onPress={field.onChange}
      />
    </Field>
  );
}
