import { createImportedEntryId, type Entry } from '@rangeline/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Source } from './Source';
import { useSources } from './useSources';

/** The id derives from the `sourceRef`, so it names the service also after the metric is relinked. */
function findEntrySource(
  { id, metricId, origin, externalId }: Entry,
  sources: Source[],
): Source | undefined {
  if (origin !== 'external' || externalId === null) {
    return undefined;
  }
  return sources.find(
    ({ sourceRef }) =>
      createImportedEntryId(metricId, sourceRef, externalId) === id,
  );
}

/** The name of the service, the health store or the assistant; null for a value that the user typed. */
export function useEntrySourceName(entry: Entry): string | null {
  const { t } = useTranslation();
  const sources = useSources();
  const source = useMemo(
    () => findEntrySource(entry, sources),
    [entry, sources],
  );
  if (entry.origin === 'manual') {
    return null;
  }
  return source?.originName ?? t(`sources.origins.${entry.origin}`);
}
