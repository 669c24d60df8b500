import { useState, type ReactElement } from 'react';
import type { DateTimePickerProps } from '../../../../src/platform/dateTimePicker/DateTimePickerProps';
import { PickerDialog } from '../../../../src/platform/dateTimePicker/PickerDialog';
import { Calendar } from './Calendar';
import { TimeInput } from './TimeInput';

export function PreviewDateTimePicker({
  title,
  mode,
  value,
  minDate,
  maxDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [date, setDate] = useState(value.date);
  const [time, setTime] = useState(value.time);
  return (
    <PickerDialog
      title={title}
      onConfirm={() => onConfirm({ date, time })}
      onCancel={onCancel}
    >
      {mode !== 'time' && (
        <Calendar
          selectedDate={date}
          minDate={minDate}
          maxDate={maxDate}
          onSelect={setDate}
        />
      )}
      {mode !== 'date' && (
        <TimeInput initialTime={value.time} onChange={setTime} />
      )}
    </PickerDialog>
  );
}
