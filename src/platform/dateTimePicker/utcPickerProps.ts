import { getLocalDateTime, type LocalDateTime } from '@rangeline/core';
import type { DateTimePickerProps } from './DateTimePickerProps';

interface UtcPickerProps {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  timeZoneName: 'UTC';
}

/** The value has no time zone, so the picker runs in UTC, where every time exists once. */
export function createUtcPickerProps({
  value,
  minDate,
  maxDate,
}: Pick<DateTimePickerProps, 'value' | 'minDate' | 'maxDate'>): UtcPickerProps {
  return {
    value: new Date(`${value.date}T${value.time}:00Z`),
    minimumDate: minDate ? new Date(`${minDate}T00:00:00Z`) : undefined,
    maximumDate: maxDate ? new Date(`${maxDate}T23:59:00Z`) : undefined,
    timeZoneName: 'UTC',
  };
}

export function readPickedValue(pickedDate: Date): LocalDateTime {
  return getLocalDateTime({
    recordedAt: pickedDate.toISOString(),
    utcOffsetMinutes: 0,
  });
}
