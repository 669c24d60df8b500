import type { ConnectionRun, Timestamp } from '@rangeline/core';
import type { ConnectionError } from '../ConnectionError';
import type { ProviderAdapter } from '../providers/ProviderAdapter';
import type { Lease } from '../scheduling/lease';
import type { ConnectionRow } from '../tables';

export type ImportCounts = Pick<
  ConnectionRun,
  'addedCount' | 'correctedCount' | 'deletedCount' | 'skippedCount'
>;

/** One run of one connection. */
export interface ImportRun {
  readonly lease: Lease;
  readonly provider: ProviderAdapter;
  readonly startedAt: Timestamp;
  /** Aborted when the worker stops. */
  readonly stopSignal?: AbortSignal;
  /** The links that have failed while the run continues with the others. */
  readonly errorsByMetricId: Map<string, ConnectionError>;
  /** Replaced when the tokens are refreshed. */
  connection: ConnectionRow;
  /** The totals of the committed pages. */
  counts: ImportCounts;
}

export const ZERO_COUNTS: ImportCounts = {
  addedCount: 0,
  correctedCount: 0,
  deletedCount: 0,
  skippedCount: 0,
};

export function addCounts(
  left: ImportCounts,
  right: ImportCounts,
): ImportCounts {
  return {
    addedCount: left.addedCount + right.addedCount,
    correctedCount: left.correctedCount + right.correctedCount,
    deletedCount: left.deletedCount + right.deletedCount,
    skippedCount: left.skippedCount + right.skippedCount,
  };
}
