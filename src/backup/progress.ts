/**
 * The number of entries that an export or restore handles between two yields to the UI.
 * Each yield re-renders the open screens, which would cost more than a smaller batch.
 */
const BATCH_SIZE = 5000;

export interface Progress {
  step: 'exporting' | 'reading' | 'validating' | 'syncing' | 'merging';
  /** From 0 to 1. Absent for a step of unknown length. */
  fraction?: number;
}

/** Shows `progress` and yields to the UI. Rejects once the user has cancelled. */
export type ReportProgress = (progress: Progress) => Promise<void>;

/** Empties `items` batch by batch, so that processed items can be garbage-collected. */
export function* drainInBatches<Item>(items: Item[]): Generator<Item[]> {
  while (items.length > 0) {
    yield items.splice(0, BATCH_SIZE);
  }
}
