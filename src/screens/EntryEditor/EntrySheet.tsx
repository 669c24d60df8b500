import { createEntryTime, type Entry } from '@rangeline/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/layout';
import { Button, IconButton } from '../../components/ui';
import { useCurrentTime, useLocaleSettings } from '../../store/hooks';
import type { TrackedMetric } from '../../store/tracker';
import { EntryTimeField } from './EntryTimeField';
import { ImportNote } from './ImportNote';
import { NoteField } from './NoteField';
import { RecentAmounts } from './RecentAmounts';
import { useEntryEditor } from './useEntryEditor';
import { ValueFeedback } from './ValueFeedback';
import { ValueInput } from './ValueInput';

interface EntrySheetProps {
  trackedMetric: TrackedMetric;
  /** The entry to edit; without it, the sheet adds one. */
  entry?: Entry;
}

export function EntrySheet({
  trackedMetric,
  entry,
}: EntrySheetProps): ReactElement {
  const { metric } = trackedMetric;
  const { t } = useTranslation();
  const { form, saveEntry, deleteEntry } = useEntryEditor(metric, entry);
  const { timeZone } = useLocaleSettings();
  const currentTime = useCurrentTime();
  const pickedTime = useWatch({ control: form.control, name: 'time' });
  const time = pickedTime ?? entry ?? createEntryTime(currentTime, timeZone);

  return (
    <Sheet
      title={
        entry
          ? t('entry.editTitle')
          : t('entry.addTitle', { name: metric.name })
      }
      action={
        entry && (
          <IconButton
            icon="trash-can"
            label={t('entry.delete')}
            onPress={() => deleteEntry(entry)}
          />
        )
      }
      footer={<Button label={t('common.save')} onPress={saveEntry} />}
    >
      <ValueInput form={form} metric={metric} onSubmit={saveEntry} />
      <ValueFeedback
        form={form}
        trackedMetric={trackedMetric}
        time={time}
        entryId={entry?.id}
      />
      {metric.aggregation === 'sum' && !entry && (
        <RecentAmounts form={form} trackedMetric={trackedMetric} />
      )}
      <EntryTimeField form={form} time={time} storedTime={entry} />
      <NoteField form={form} />
      {entry && <ImportNote entry={entry} />}
    </Sheet>
  );
}
