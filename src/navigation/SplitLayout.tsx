import type { Route } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Sidebar } from '../screens/Home/Sidebar';
import { useTrackerState } from '../store/hooks';
import { selectTrackedMetric, type TrackerState } from '../store/tracker';
import { useIsTablet } from '../theme';

type FocusedRoute = Route<
  string,
  { dashboardId?: string; metricId?: string } | undefined
>;

function selectOpenDashboardId(
  state: TrackerState,
  { name, params }: FocusedRoute,
): string | undefined {
  if (name === 'Home') {
    return state.dashboards.at(0)?.id;
  }
  return (
    selectTrackedMetric(state, params?.metricId)?.dashboard.id ??
    params?.dashboardId
  );
}

interface SplitLayoutProps {
  focusedRoute: FocusedRoute;
  children: ReactNode;
}

/**
 * Adds the sidebar on a tablet. `children` have the same parents at every width,
 * so a rotation or split view keeps the open screens and their state.
 */
export function SplitLayout({
  focusedRoute,
  children,
}: SplitLayoutProps): ReactElement {
  const isTablet = useIsTablet();
  const openDashboardId = useTrackerState(state =>
    selectOpenDashboardId(state, focusedRoute),
  );
  return (
    <View style={styles.panes}>
      {isTablet && <Sidebar selectedDashboardId={openDashboardId} />}
      {/* Measures the pane's own insets, since the sidebar covers the left one. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
});
