import {
  getLocalDateTime,
  MIN_YEAR,
  shiftDate,
  type EntryTime,
  type LocalDateTime,
} from '@rangeline/core';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { PickerField } from '../../components/form';
import { useServices } from '../../services/ServicesContext';
import { useFormatter, useLocaleSettings } from '../../store/hooks';
import { resolvePickedTime, type EntryForm } from './entryForm';

interface EntryTimeFieldProps {
  form: EntryForm;
  /** The time to show. */
  time: EntryTime;
  storedTime: EntryTime | undefined;
}

export function EntryTimeField({
  form: { control },
  time,
  storedTime,
}: EntryTimeFieldProps): ReactElement {
  const { DateTimePicker } = useServices().platform;
  const { t, currentDate, formatDayAndTime } = useFormatter();
  const { timeZone } = useLocaleSettings();
  const { field, fieldState } = useController({ control, name: 'time' });
  // The picker's value is fixed on opening, since "now" advances while it is open.
  const [pickerValue, setPickerValue] = useState<LocalDateTime | null>(null);
  const dateTime = getLocalDateTime(time);

  function openPicker(): void {
    Keyboard.dismiss();
    setPickerValue(dateTime);
  }

  function confirmTime(picked: LocalDateTime): void {
    setPickerValue(null);
    field.onChange(resolvePickedTime(picked, storedTime, timeZone));
  }

  return (
    <>
      <PickerField
        label={t('entry.dateTime')}
        isLabelHidden
        icon="calendar"
        valueText={formatDayAndTime(dateTime)}
        error={fieldState.error?.message}
        onPress={openPicker}
      />
      {pickerValue && (
        <DateTimePicker
          title={t('entry.dateTime')}
          mode="datetime"
          value={pickerValue}
          minDate={`${MIN_YEAR}-01-01`}
          maxDate={shiftDate(currentDate, 1)}
          onConfirm={confirmTime}
          onCancel={() => setPickerValue(null)}
        />
      )}
    </>
  );
}
