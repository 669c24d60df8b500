import type { ApiClient } from '../api/ApiClient';
import type { DeviceServices } from '../services/createDeviceServices';
import type { CheckpointStorage } from './checkpoint';
import type { SyncProgress } from './syncStatus';

/** What the steps of one sync cycle share. */
export interface CycleContext extends Pick<
  DeviceServices,
  'repositories' | 'syncQueue' | 'tracker'
> {
  api: ApiClient;
  checkpoints: CheckpointStorage;
  /** Aborted by a sign-out or a pause. The cycle must write nothing afterwards. */
  signal: AbortSignal;
  reportProgress(progress: SyncProgress | null): void;
}

// React Native's `AbortSignal` has no `throwIfAborted`.
export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new Error('The sync cycle was aborted');
  }
}

/** Lets touches and rendering run between two steps of a long cycle. */
export async function yieldToUi(signal: AbortSignal): Promise<void> {
  await new Promise<void>(resolve => setTimeout(resolve, 0));
  assertNotAborted(signal);
}
