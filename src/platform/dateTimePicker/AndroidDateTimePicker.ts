import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useLocaleSettings } from '../../store/hooks';
import type { DateTimePickerProps } from './DateTimePickerProps';
import { createUtcPickerProps, readPickedValue } from './utcPickerProps';

/** Android has one dialog for the date and one for the time, so `datetime` opens both in turn. */
export function AndroidDateTimePicker({
  mode,
  value: initialValue,
  minDate,
  maxDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const { uses24HourClock } = useLocaleSettings();
  const [value, setValue] = useState(initialValue);
  const [part, setPart] = useState(mode === 'datetime' ? 'date' : mode);

  const confirmPart = useEffectEvent((pickedDate: Date) => {
    if (mode === 'datetime' && part === 'date') {
      setValue(readPickedValue(pickedDate));
      setPart('time');
    } else {
      onConfirm(readPickedValue(pickedDate));
    }
  });

  // Not reactive, because opening the dialog again would reset the user's selection.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...createUtcPickerProps({ value, minDate, maxDate }),
      mode: part,
      is24Hour: uses24HourClock,
      onValueChange: (_event, pickedDate) => confirmPart(pickedDate),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(part);
    };
  }, [part]);

  return null;
}
