import { useMemo } from 'react';
import { useServiceSources } from '../connections/useServiceSources';
import { useHealthSources } from '../health/useHealthSources';
import type { Source } from './Source';

/** Every known source of both kinds, also those that cannot be linked now. */
export function useSources(): Source[] {
  const healthSources = useHealthSources();
  const serviceSources = useServiceSources();
  return useMemo(
    () => [...healthSources, ...serviceSources],
    [healthSources, serviceSources],
  );
}

export function useSource(
  sourceRef: string | null | undefined,
): Source | undefined {
  return useSources().find(source => source.sourceRef === sourceRef);
}
