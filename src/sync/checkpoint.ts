import { accountSchema } from '@rangeline/core';
import { z } from 'zod';
import type { JsonStorage } from '../storage/jsonStorage';

const CHECKPOINT_KEY = 'syncCheckpoint';

const checkpointSchema = z.object({
  /** The account that the device last synced with. It outlives a sign-out. */
  syncedAccount: accountSchema.nullable().default(null),
  cursor: z.string().optional(),
  /** Null until the first cycle after a sign-in completes. */
  lastSyncAt: z.string().nullable().default(null),
  /** The metrics whose history is still to be queued; null before any row is queued. */
  unqueuedMetricIds: z.array(z.string()).nullable().default(null),
});

type Checkpoint = z.infer<typeof checkpointSchema>;

/** How far the device has synced. */
export interface CheckpointStorage {
  getCheckpoint(): Checkpoint;
  updateCheckpoint(changes: Partial<Checkpoint>): void;
  /** Makes the next cycle queue and pull every row. */
  resetCheckpoint(): void;
}

export function createCheckpointStorage(
  storage: JsonStorage,
): CheckpointStorage {
  function getCheckpoint(): Checkpoint {
    return (
      storage.readValue(CHECKPOINT_KEY, checkpointSchema) ??
      checkpointSchema.parse({})
    );
  }

  function updateCheckpoint(changes: Partial<Checkpoint>): void {
    storage.writeValue(CHECKPOINT_KEY, { ...getCheckpoint(), ...changes });
  }

  return {
    getCheckpoint,
    updateCheckpoint,
    resetCheckpoint: () =>
      updateCheckpoint({
        cursor: undefined,
        lastSyncAt: null,
        unqueuedMetricIds: null,
      }),
  };
}
