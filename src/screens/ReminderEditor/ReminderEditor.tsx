import type { Reminder } from '@rangeline/core';
import type { ReactElement } from 'react';
import { v4 as uuidv4 } from 'uuid';
import { useEditorExit, useZodForm } from '../../components/form';
import { ScreenHeader, ScrollScreen } from '../../components/layout';
import { useConfirmation } from '../../components/overlay';
import { ScheduleBanner } from '../../components/reminder/ScheduleBanner';
import { Button, IconButton } from '../../components/ui';
import { useSaveReminder, useZonedTime } from '../../reminders/hooks';
import { useServices } from '../../services/ServicesContext';
import { useFormatter } from '../../store/hooks';
import type { TrackedMetric } from '../../store/tracker';
import {
  buildReminderFields,
  createReminderFormSchema,
  getReminderFormDefaults,
  type ReminderFormValues,
} from './reminderForm';
import { ScheduleCard } from './ScheduleCard';
import { SummaryCard } from './SummaryCard';

interface ReminderEditorProps {
  trackedMetric: TrackedMetric;
  /** The reminder to edit; without it, the editor creates one. */
  reminder: Reminder | undefined;
}

export function ReminderEditor({
  trackedMetric,
  reminder,
}: ReminderEditorProps): ReactElement {
  const { reminders } = useServices();
  const { t, currentDate } = useFormatter();
  const { control, formState, handleSubmit } = useZodForm(
    createReminderFormSchema(useZonedTime(), t),
    getReminderFormDefaults(reminder, currentDate),
  );
  const saveReminder = useSaveReminder();
  const writeAndExit = useEditorExit(formState.isDirty);
  const requestConfirmation = useConfirmation();

  function saveForm(values: ReminderFormValues): void {
    writeAndExit(() =>
      saveReminder({
        id: reminder?.id ?? uuidv4(),
        metricId: trackedMetric.metric.id,
        ...buildReminderFields(values),
      }),
    );
  }

  async function deleteReminder(reminderId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('reminders.editor.deleteTitle'),
      message: t('reminders.editor.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) {
      writeAndExit(() => reminders.deleteReminders([reminderId]));
    }
  }

  const deleteButton = reminder && (
    <IconButton
      icon="trash-can"
      label={t('reminders.editor.delete')}
      onPress={() => deleteReminder(reminder.id)}
    />
  );
  const title = t(`reminders.editor.${reminder ? 'editTitle' : 'newTitle'}`);
  return (
    <ScrollScreen
      header={<ScreenHeader title={title} action={deleteButton} />}
      footer={
        <Button label={t('common.save')} onPress={handleSubmit(saveForm)} />
      }
    >
      <ScheduleBanner reminderIds={reminder ? [reminder.id] : []} />
      <SummaryCard control={control} trackedMetric={trackedMetric} />
      <ScheduleCard control={control} />
    </ScrollScreen>
  );
}
