import { clampValue } from '@rangeline/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form';
import type { EntryForm } from './entryForm';

const LINE_LENGTH = 26;
const MAX_LINE_COUNT = 3;

/** Grows with its text for a few lines, and then scrolls. */
export function NoteField({
  form: { control },
}: {
  form: EntryForm;
}): ReactElement {
  const { t } = useTranslation();
  const note = useWatch({ control, name: 'note' });
  const lineCount = Math.ceil(note.length / LINE_LENGTH);
  return (
    <TextField
      control={control}
      name="note"
      label={t('entry.note')}
      isLabelHidden
      icon="note-sticky"
      placeholder={t('entry.notePlaceholder')}
      multiline
      numberOfLines={clampValue(lineCount, 1, MAX_LINE_COUNT)}
      enterKeyHint="done"
      submitBehavior="blurAndSubmit"
    />
  );
}
