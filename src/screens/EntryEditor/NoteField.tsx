import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextField } from '../../components/form';
import type { EntryForm } from './entryForm';

/** Grows with its text for a few lines, and then scrolls. */
export function NoteField({ form }: { form: EntryForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      control={form.control}
      name="note"
      label={t('entry.note')}
      isLabelHidden
      icon="note-sticky"
      placeholder={t('entry.notePlaceholder')}
      multiline
      enterKeyHint="done"
      submitBehavior="blurAndSubmit"
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 114 },
});
