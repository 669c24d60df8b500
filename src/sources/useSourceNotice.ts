import type { Metric } from '@rangeline/core';
import { useServiceNotice } from '../connections/useServiceNotice';
import { useHealthNotice } from '../health/useHealthNotice';
import type { SourceNotice } from './Source';

/** For a tile: null for a manual metric, and for a linked one whose values are current. */
export function useSourceNotice(metric: Metric): SourceNotice | null {
  const serviceNotice = useServiceNotice(metric);
  const healthNotice = useHealthNotice(metric);
  const isCurrent =
    healthNotice?.state === 'otherDevice' ||
    healthNotice?.state === 'scheduled';
  return isCurrent ? null : (serviceNotice ?? healthNotice);
}

/** `useSourceNotice`, and also where or when a working link imports. */
export function useDetailNotice(metric: Metric): SourceNotice | null {
  const serviceNotice = useServiceNotice(metric);
  const healthNotice = useHealthNotice(metric);
  return serviceNotice ?? healthNotice;
}
