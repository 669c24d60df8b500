import type { Dashboard, LocalDate } from '@rangeline/core';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Formatter } from '../format/createFormatter';
import type { LocaleSettings } from '../platform/locale/DeviceLocale';
import { useServices } from '../services/ServicesContext';
import type { PreferenceValues } from './preferences';
import {
  selectDashboard,
  selectDashboardMetrics,
  selectTrackedMetric,
  type TrackedMetric,
  type TrackerState,
} from './tracker';

/** Re-renders only when the selected value differs in a shallow comparison. */
export function useTrackerState<Value>(
  selector: (state: TrackerState) => Value,
): Value {
  return useStore(useServices().tracker.store, useShallow(selector));
}

export function useDashboards(): Dashboard[] {
  return useTrackerState(state => state.dashboards);
}

export function useDashboard(
  dashboardId: string | undefined,
): Dashboard | undefined {
  return useTrackerState(state => selectDashboard(state, dashboardId));
}

export function useTrackedMetrics(): TrackedMetric[] {
  return useTrackerState(state => state.trackedMetrics);
}

export function useDashboardMetrics(dashboardId: string): TrackedMetric[] {
  return useTrackerState(state => selectDashboardMetrics(state, dashboardId));
}

export function useTrackedMetric(
  metricId: string | undefined,
): TrackedMetric | undefined {
  return useTrackerState(state => selectTrackedMetric(state, metricId));
}

export function useCurrentDate(): LocalDate {
  return useStore(useServices().calendar.store, state => state.currentDate);
}

/** Re-renders once a minute. */
export function useCurrentTime(): Date {
  return useStore(useServices().calendar.store, state => state.currentTime);
}

export function useLocaleSettings(): LocaleSettings {
  return useStore(useServices().calendar.store, state => state.localeSettings);
}

export function usePreferences(): PreferenceValues {
  return useStore(useServices().preferences.store);
}

/** Changes with the language, the locale and the date. */
export function useFormatter(): Formatter {
  return useStore(useServices().localization.store);
}
