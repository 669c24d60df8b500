import { DashboardScreen } from '../../screens/Dashboard/DashboardScreen';
import { DashboardEditorScreen } from '../../screens/DashboardEditor/DashboardEditorScreen';
import { HomeScreen } from '../../screens/Home/HomeScreen';
import { SearchScreen } from '../../screens/Search/SearchScreen';

export const dashboardRoutes = {
  Home: { screen: HomeScreen, linking: '' },
  Dashboard: { screen: DashboardScreen, linking: 'dashboards/:dashboardId' },
  DashboardEditor: {
    screen: DashboardEditorScreen,
    linking: 'dashboard-editor',
  },
  Search: { screen: SearchScreen, linking: 'search' },
};
