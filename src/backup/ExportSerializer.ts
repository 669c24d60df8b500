import type { Entry } from '@rangeline/core';
import type { TrackedMetric } from '../store/tracker';

/** An export file is `header`, the batches of entries joined by `separator`, and `footer`. */
export interface ExportSerializer {
  fileName: string;
  mimeType: string;
  maxCharacterCount: number;
  header: string;
  separator: string;
  footer: string;
  serializeEntries(entries: Entry[], trackedMetric: TrackedMetric): string;
}
