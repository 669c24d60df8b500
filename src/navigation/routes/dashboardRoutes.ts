import { HomeScreen } from '../../screens/Home/HomeScreen';

export const dashboardRoutes = {
  Home: { screen: HomeScreen, linking: '' },
};
