import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Field, useControlStyles } from '../../components/form';
import { Icon, Text, Touchable } from '../../components/ui';
import { useServices } from '../../services/ServicesContext';
import { useFormatter } from '../../store/hooks';
import { spacing } from '../../theme';
import type { ReminderFieldProps } from './reminderForm';

export function TimeField({ control }: ReminderFieldProps): ReactElement {
  const { DateTimePicker } = useServices().platform;
  const { t, formatTime, currentDate } = useFormatter();
  const controlStyles = useControlStyles();
  const { field } = useController({
    control,
    name: 'time',
    rules: { deps: 'date' },
  });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = t('reminders.editor.time');
  const timeText = formatTime(field.value);
  return (
    <>
      <Field label={label}>
        <Touchable
          aria-label={`${label}, ${timeText}`}
          onPress={() => setIsPickerOpen(true)}
          style={[controlStyles.box, styles.box]}
        >
          <Text
            variant="display"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={controlStyles.value}
          >
            {timeText}
          </Text>
          <Icon name="chevron-right" size={12} color="neutral" />
        </Touchable>
      </Field>
      {isPickerOpen && (
        <DateTimePicker
          title={label}
          mode="time"
          value={{ date: currentDate, time: field.value }}
          onConfirm={({ time }) => {
            setIsPickerOpen(false);
            field.onChange(time);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: spacing.lg },
});
