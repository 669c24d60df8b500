import { parseSourceRef, type Provider } from '@rangeline/core';
import { useStore } from 'zustand';
import { useAccessLevel } from '../account/hooks';
import { useServices } from '../services/ServicesContext';
import { useCurrentTime, useFormatter, useTrackerState } from '../store/hooks';
import type { ProviderListState } from './connectionState';
import {
  describeConnection,
  type ConnectionDescription,
} from './describeConnection';

export function useProviderList(): ProviderListState {
  return useStore(useServices().connections.store);
}

export function useProviders(): Provider[] | null {
  return useStore(useServices().connections.store, state => state.providers);
}

export function useProvider(providerId: string): Provider | undefined {
  return useProviders()?.find(provider => provider.id === providerId);
}

export function useLinkedMetricCount(providerId: string): number {
  return useTrackerState(
    ({ trackedMetrics }) =>
      trackedMetrics.filter(
        ({ metric }) =>
          metric.source === 'external' &&
          parseSourceRef(metric.sourceRef)?.providerId === providerId,
      ).length,
  );
}

export function useConnectionDescription(
  provider: Provider,
): ConnectionDescription {
  const context = {
    ...useProviderList(),
    hasSubscription: useAccessLevel() === 'active',
    linkedMetricCount: useLinkedMetricCount(provider.id),
    currentTime: useCurrentTime(),
  };
  return describeConnection(provider, context, useFormatter());
}
