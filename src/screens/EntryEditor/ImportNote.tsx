import { isImportedEntry, type Entry } from '@rangeline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/ui';
import { useEntrySourceName } from '../../sources';

export function ImportNote({ entry }: { entry: Entry }): ReactElement | null {
  const { t } = useTranslation();
  const source = useEntrySourceName(entry);
  if (source === null || !isImportedEntry(entry)) {
    return null;
  }
  return (
    <Text variant="caption" color="textMuted" align="center">
      {t('entry.imported', { source })}
    </Text>
  );
}
