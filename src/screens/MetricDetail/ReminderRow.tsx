import type { Reminder } from '@rangeline/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGuardedWrite } from '../../components/form';
import { IconTile, Switch, Text, Touchable } from '../../components/ui';
import {
  describeNextOccurrence,
  describeRecurrence,
} from '../../reminders/describeReminder';
import {
  useSaveReminder,
  useScheduleStatus,
  useZonedTime,
} from '../../reminders/hooks';
import { findNextOccurrence } from '../../reminders/occurrences';
import { useFormatter, useLocaleSettings } from '../../store/hooks';
import { spacing, type ColorName } from '../../theme';

interface ReminderRowProps {
  reminder: Reminder;
  color: ColorName;
  onEdit: () => void;
}

export function ReminderRow({
  reminder,
  color,
  onEdit,
}: ReminderRowProps): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const { languageTag } = useLocaleSettings();
  const saveReminder = useSaveReminder();
  const attemptWrite = useGuardedWrite();
  const isOverLimit = useScheduleStatus(({ overLimitIds }) =>
    overLimitIds.includes(reminder.id),
  );
  const nextOccurrence = findNextOccurrence(reminder, useZonedTime());
  const isExpired = nextOccurrence === undefined;
  const isOn = reminder.enabled && !isExpired;

  const time = formatter.formatTime(reminder.time);
  const schedule = describeRecurrence(reminder, formatter, languageTag);
  const status = isOverLimit
    ? t('reminders.status.overLimit')
    : describeNextOccurrence(reminder, nextOccurrence, formatter);

  function setEnabled(enabled: boolean): void {
    attemptWrite(() => saveReminder({ ...reminder, enabled }));
  }

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${time}, ${schedule}, ${status}`}
        onPress={onEdit}
        style={styles.button}
      >
        <IconTile
          icon={isOn ? 'bell' : 'bell-slash'}
          color={isOn ? color : 'neutral'}
        />
        <View style={styles.texts}>
          <Text weight="medium" color={isOn ? 'text' : 'textMuted'}>
            {time}
          </Text>
          <Text variant="caption" color="textMuted">
            {schedule}
          </Text>
          {(isOverLimit || isExpired) && (
            <Text variant="caption" color={isExpired ? 'textMuted' : 'warning'}>
              {status}
            </Text>
          )}
        </View>
      </Touchable>
      <Switch
        label={t('reminders.switchLabel', { time, schedule })}
        isOn={isOn}
        // A one-time reminder in the past needs a new date before it can be on.
        onChange={isExpired ? onEdit : setEnabled}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
