import type { Metric } from '@rangeline/core';
import type { SourceNotice } from './Source';

export function useSourceNotice(_metric: Metric): SourceNotice | null {
  return null;
}
