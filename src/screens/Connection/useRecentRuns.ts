import type { Connection, ConnectionRun } from '@rangeline/core';
import { useEffect, useState } from 'react';
import { fetchRuns } from '../../connections/connectionsApi';
import { useProviderList } from '../../connections/hooks';
import { useServices } from '../../services/ServicesContext';

interface RecentRuns {
  /** Null until the first response. */
  runs: ConnectionRun[] | null;
  hasFailed: boolean;
  retryRequest(): void;
}

export function useRecentRuns({
  id,
  lastSyncAt,
  nextSyncAt,
  status,
}: Connection): RecentRuns {
  const { api } = useServices();
  const { loadError } = useProviderList();
  const [runs, setRuns] = useState<ConnectionRun[] | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [retryCount, setRetryCount] = useState(0);

  // The end of a run changes `lastSyncAt`, `nextSyncAt` or `status`.
  useEffect(() => {
    let isCurrent = true;
    setHasFailed(false);
    fetchRuns(api, id).then(
      fetchedRuns => isCurrent && setRuns(fetchedRuns),
      () => isCurrent && setHasFailed(true),
    );
    return () => {
      isCurrent = false;
    };
  }, [api, id, lastSyncAt, nextSyncAt, status, loadError, retryCount]);

  return { runs, hasFailed, retryRequest: () => setRetryCount(retryCount + 1) };
}
