import { useAccountState } from '../../account/hooks';
import { useCurrentTime, useFormatter } from '../../store/hooks';
import { useSyncStatus } from '../../sync/hooks';
import { describeSync, type SyncDescription } from './describeSync';

export function useSyncDescription(): SyncDescription {
  return describeSync(
    useAccountState(),
    useSyncStatus(),
    useFormatter(),
    useCurrentTime(),
  );
}
