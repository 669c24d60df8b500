import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SegmentedControl } from '../../components/ui';
import { useFormatter } from '../../store/hooks';
import { useTheme } from '../../theme';
import type { DateTimePickerProps } from './DateTimePickerProps';
import { PickerDialog } from './PickerDialog';
import { createUtcPickerProps, readPickedValue } from './utcPickerProps';

/**
 * Shows wheels, because the other styles open popovers and `Dialog` has no view controller.
 * Date and time have separate wheels, because the combined one labels the UTC date "Today".
 */
export function IosDateTimePicker({
  title,
  mode,
  value: initialValue,
  minDate,
  maxDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { scheme } = useTheme();
  const { formatDay, formatTime } = useFormatter();
  const [value, setValue] = useState(initialValue);
  const [part, setPart] = useState(mode === 'datetime' ? 'date' : mode);
  return (
    <PickerDialog
      title={title}
      onConfirm={() => onConfirm(value)}
      onCancel={onCancel}
    >
      {mode === 'datetime' && (
        <SegmentedControl
          label={title}
          segments={[
            { value: 'date', icon: 'calendar', label: formatDay(value.date) },
            { value: 'time', icon: 'clock', label: formatTime(value.time) },
          ]}
          value={part}
          onChange={setPart}
        />
      )}
      <DateTimePicker
        key={part}
        {...createUtcPickerProps({ value, minDate, maxDate })}
        mode={part}
        display="spinner"
        themeVariant={scheme}
        onValueChange={(_event, pickedDate) =>
          setValue(readPickedValue(pickedDate))
        }
        style={styles.wheels}
      />
    </PickerDialog>
  );
}

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });
