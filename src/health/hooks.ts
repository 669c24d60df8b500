import type { Metric } from '@rangeline/core';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../services/ServicesContext';
import { useTrackerState } from '../store/hooks';
import { findHealthType } from './healthLink';
import type { HealthImportState } from './linkRegistry';

/** Re-renders only when the selected value differs in a shallow comparison. */
export function useHealthImportState<Value>(
  selector: (state: HealthImportState) => Value,
): Value {
  return useStore(useServices().healthImport.store, useShallow(selector));
}

export function useHealthStoreName(): string {
  const { t } = useTranslation();
  return t(`health.stores.${useServices().platform.health.kind}`);
}

/** The metrics whose source is a health type, whichever device imports them. */
export function useHealthMetrics(): Metric[] {
  return useTrackerState(({ trackedMetrics }) =>
    trackedMetrics.map(({ metric }) => metric).filter(findHealthType),
  );
}
