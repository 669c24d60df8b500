import { createEntryTime, type Entry, type Metric } from '@rangeline/core';
import {
  useEditorExit,
  useGuardedWrite,
  useZodForm,
} from '../../components/form';
import { showToast } from '../../components/overlay';
import { useServices } from '../../services/ServicesContext';
import { useFormatter, useLocaleSettings } from '../../store/hooks';
import {
  createEntryFormSchema,
  getEntryFormDefaults,
  type EntryForm,
  type EntryFormOutput,
} from './entryForm';

interface EntryEditor {
  form: EntryForm;
  saveEntry: () => void;
  deleteEntry: (entry: Entry) => void;
}

export function useEntryEditor(
  metric: Metric,
  storedEntry: Entry | undefined,
): EntryEditor {
  const { tracker, platform } = useServices();
  const { timeZone } = useLocaleSettings();
  const formatter = useFormatter();
  const form = useZodForm(
    createEntryFormSchema(formatter, platform.clock),
    getEntryFormDefaults(storedEntry, formatter),
  );
  const { isDirty, dirtyFields } = form.formState;
  const writeAndExit = useEditorExit(isDirty);
  const attemptWrite = useGuardedWrite();

  function writeEntry({ value, time, note }: EntryFormOutput): void {
    if (!storedEntry) {
      const now = createEntryTime(platform.clock.getCurrentTime(), timeZone);
      tracker.addEntry(metric.id, { value, note, ...(time ?? now) });
      return;
    }
    // An update without a change would still stop an importer from updating the entry.
    if (isDirty) {
      // Untouched fields keep their precision and any change synced meanwhile.
      tracker.updateEntry(storedEntry, {
        value: dirtyFields.value ? value : storedEntry.value,
        note: dirtyFields.note ? note : storedEntry.note,
        ...time,
      });
    }
  }

  function deleteWithUndo(entry: Entry): void {
    const { t, formatValue } = formatter;
    tracker.deleteEntry(entry);
    showToast({
      message: t('entry.deleted', { value: formatValue(entry.value, metric) }),
      action: {
        label: t('common.undo'),
        onPress: () => attemptWrite(() => tracker.restoreEntry(entry)),
      },
    });
  }

  return {
    form,
    saveEntry: form.handleSubmit(output =>
      writeAndExit(() => writeEntry(output)),
    ),
    deleteEntry: entry => writeAndExit(() => deleteWithUndo(entry)),
  };
}
