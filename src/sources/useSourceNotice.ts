import type { Metric } from '@rangeline/core';
import { useServiceNotice } from '../connections/useServiceNotice';
import type { SourceNotice } from './Source';

/** Null for a manual metric, and for a linked one whose values are current. */
export function useSourceNotice(metric: Metric): SourceNotice | null {
  return useServiceNotice(metric);
}
