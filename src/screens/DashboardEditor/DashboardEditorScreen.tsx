import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { MissingDashboardScreen } from '../../components/dashboard';
import { useDashboard } from '../../store/hooks';
import { DashboardForm } from './DashboardForm';

type DashboardEditorScreenProps = StaticScreenProps<
  { dashboardId?: string } | undefined
>;

export function DashboardEditorScreen({
  route,
}: DashboardEditorScreenProps): ReactElement {
  const dashboardId = route.params?.dashboardId;
  const dashboard = useDashboard(dashboardId);
  if (dashboardId && !dashboard) {
    return <MissingDashboardScreen />;
  }
  return <DashboardForm key={dashboardId} dashboard={dashboard} />;
}
