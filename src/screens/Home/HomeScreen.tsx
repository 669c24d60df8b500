import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/layout';
import { useDashboards } from '../../store/hooks';
import { useRefreshControl } from '../../sync/useRefreshControl';
import { useIsTablet } from '../../theme';
import { DashboardView } from '../Dashboard/DashboardView';
import { SearchButton } from '../Search/SearchButton';
import { DashboardCard } from './DashboardCard';
import { HomeHeader } from './HomeHeader';
import { InsightCarousel } from './InsightCarousel';
import { StorageAlertBanner } from './StorageAlertBanner';
import { Welcome } from './Welcome';

function PhoneHome(): ReactElement {
  const dashboards = useDashboards();
  const refreshControl = useRefreshControl();
  return (
    <ScrollScreen refreshControl={refreshControl}>
      <HomeHeader />
      <StorageAlertBanner />
      {dashboards.length > 0 ? <SearchButton /> : <Welcome />}
      <InsightCarousel />
      {dashboards.map(dashboard => (
        <DashboardCard key={dashboard.id} dashboard={dashboard} />
      ))}
    </ScrollScreen>
  );
}

/** The sidebar lists the dashboards, so the pane shows the first one until another is chosen. */
function TabletHome(): ReactElement {
  const firstDashboard = useDashboards().at(0);
  if (firstDashboard) {
    return <DashboardView key={firstDashboard.id} dashboard={firstDashboard} />;
  }
  return (
    <ScrollScreen>
      <Welcome />
    </ScrollScreen>
  );
}

export function HomeScreen(): ReactElement {
  return useIsTablet() ? <TabletHome /> : <PhoneHome />;
}
