import { MIN_YEAR, type LocalDate } from '@rangeline/core';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useFormatter } from '../../store/hooks';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface DateFieldProps extends FieldProps {
  value: LocalDate;
  minDate?: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function DateField({
  value,
  minDate = `${MIN_YEAR}-01-01`,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { DateTimePicker } = useServices().platform;
  const { formatDate } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={formatDate(value, 'withYear')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          title={fieldProps.label}
          mode="date"
          value={{ date: value, time: '12:00' }}
          minDate={minDate}
          onConfirm={({ date }) => {
            setIsPickerOpen(false);
            onChange(date);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
