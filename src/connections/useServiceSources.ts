import { formatSourceRef } from '@rangeline/core';
import { useMemo } from 'react';
import { resolveIconName } from '../components/ui';
import { useServices } from '../services/ServicesContext';
import type { Source } from '../sources/Source';
import { useProviders } from './hooks';

/** One source for each stream of each service. */
export function useServiceSources(): Source[] {
  const { sync } = useServices();
  const providers = useProviders();
  return useMemo(
    () =>
      (providers ?? []).flatMap(provider =>
        provider.streams.map<Source>(({ key: streamKey, ...defaults }) => ({
          ...defaults,
          kind: 'external',
          sourceRef: formatSourceRef({ providerId: provider.id, streamKey }),
          originName: provider.name,
          icon: resolveIconName(provider.symbol),
          color: provider.color,
          isLinkable:
            provider.connection !== null &&
            !provider.connection.deniedStreamKeys.includes(streamKey),
          // The server starts the import when it receives the link.
          startImport: () => sync.syncNow(),
        })),
      ),
    [providers, sync],
  );
}
