import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useLayoutEffect, type ReactElement } from 'react';
import { MissingDashboardScreen } from '../../components/dashboard';
import { useDashboard } from '../../store/hooks';
import { useIsTablet } from '../../theme';
import { DashboardView } from './DashboardView';

type DashboardScreenProps = StaticScreenProps<{ dashboardId: string }>;

export function DashboardScreen({ route }: DashboardScreenProps): ReactElement {
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const dashboard = useDashboard(route.params.dashboardId);

  // Beside the sidebar, a dashboard is a selection rather than a pushed screen.
  useLayoutEffect(() => {
    navigation.setOptions({
      animation: isTablet ? 'none' : 'default',
      gestureEnabled: !isTablet,
    });
  }, [navigation, isTablet]);

  return dashboard ? (
    <DashboardView key={dashboard.id} dashboard={dashboard} />
  ) : (
    <MissingDashboardScreen />
  );
}
