import { getErrorCode } from '../api/ApiError';
import { assertNotAborted, type CycleContext } from './cycleContext';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import { queueExistingRows } from './queueExistingRows';

async function exchangeChanges(context: CycleContext): Promise<void> {
  await queueExistingRows(context);
  if (context.checkpoints.getCheckpoint().lastSyncAt === null) {
    // A pull dequeues the rows that the server already has, which saves their upload.
    await pullChanges(context);
  }
  await pushChanges(context);
  await pullChanges(context);
}

/** Pushes and pulls everything. It starts over when the server does not know the cursor. */
export async function runSyncCycle(context: CycleContext): Promise<void> {
  const { checkpoints, signal } = context;
  try {
    await exchangeChanges(context);
  } catch (error) {
    if (getErrorCode(error) !== 'invalid_cursor') {
      throw error;
    }
    assertNotAborted(signal);
    // The server was restored from a backup, so it may lack rows that it had accepted.
    checkpoints.resetCheckpoint();
    await exchangeChanges(context);
  }
  assertNotAborted(signal);
}
