import type { LocalDate, LocalDateTime } from '@rangeline/core';

/** A modal picker that is open while it is mounted, and ends with one callback. */
export interface DateTimePickerProps {
  title: string;
  /** The parts of `value` that the user edits; the other part is returned unchanged. */
  mode: 'date' | 'time' | 'datetime';
  value: LocalDateTime;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  onConfirm: (value: LocalDateTime) => void;
  onCancel: () => void;
}
