import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Field } from '../../components/form';
import { formatWeekday, listWeekdays } from '../../reminders/weekdays';
import { useFormatter, useLocaleSettings } from '../../store/hooks';
import { DayGrid } from './DayGrid';
import type { ReminderFieldProps } from './reminderForm';

export function WeekdaysField({ control }: ReminderFieldProps): ReactElement {
  const formatter = useFormatter();
  const { field, fieldState } = useController({ control, name: 'weekdays' });
  const label = formatter.t('reminders.editor.weekdays');
  const options = listWeekdays(useLocaleSettings().languageTag).map(day => ({
    day,
    label: formatWeekday(day, 'shortWeekday', formatter),
    spokenLabel: formatWeekday(day, 'longWeekday', formatter),
  }));

  // Sorted, so that toggling a weekday twice leaves the form unchanged.
  function toggleWeekday(weekday: number): void {
    field.onChange(
      field.value.includes(weekday)
        ? field.value.filter(day => day !== weekday)
        : [...field.value, weekday].sort((first, second) => first - second),
    );
  }

  return (
    <Field label={label} error={fieldState.error?.message}>
      <DayGrid
        label={label}
        optionRole="checkbox"
        options={options}
        selectedDays={field.value}
        narrowColumnCount={4}
        onPress={toggleWeekday}
      />
    </Field>
  );
}
