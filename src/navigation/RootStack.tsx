import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { accountRoutes } from './routes/accountRoutes';
import { assistantRoutes } from './routes/assistantRoutes';
import { backupRoutes } from './routes/backupRoutes';
import { connectionRoutes } from './routes/connectionRoutes';
import { dashboardRoutes } from './routes/dashboardRoutes';
import { healthRoutes } from './routes/healthRoutes';
import { metricEditorRoutes } from './routes/metricEditorRoutes';
import { metricRoutes } from './routes/metricRoutes';
import { reminderRoutes } from './routes/reminderRoutes';
import { widgetRoutes } from './routes/widgetRoutes';
import { SplitLayout } from './SplitLayout';

export const RootStack = createNativeStackNavigator({
  initialRouteName: 'Home',
  screenOptions: ({ theme }) => ({
    headerShown: false,
    // React Native's `StatusBar` uses an API that has no effect from iOS 27.
    statusBarStyle: theme.dark ? 'light' : 'dark',
  }),
  layout: ({ state, children }) => (
    <SplitLayout focusedRoute={state.routes[state.index]}>
      {children}
    </SplitLayout>
  ),
  screens: {
    ...dashboardRoutes,
    ...metricRoutes,
    ...metricEditorRoutes,
    ...reminderRoutes,
    Settings: { screen: SettingsScreen, linking: 'settings' },
    ...accountRoutes,
    ...connectionRoutes,
    ...healthRoutes,
    ...widgetRoutes,
    ...assistantRoutes,
    ...backupRoutes,
  },
});

type RootStackType = typeof RootStack;

// Types `useNavigation` with the parameters that each screen declares.
declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}
