import { useServiceSources } from '../connections/useServiceSources';
import type { Source } from './Source';

/** Every known source of both kinds, also those that cannot be linked now. */
export function useSources(): Source[] {
  return useServiceSources();
}

export function useSource(
  sourceRef: string | null | undefined,
): Source | undefined {
  return useSources().find(source => source.sourceRef === sourceRef);
}
