import {
  CommonActions,
  createStaticNavigation,
  DefaultTheme,
  type LinkingOptions,
  type ParamListBase,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import type { Platform } from '../platform/Platform';
import { useServices } from '../services/ServicesContext';
import { useTheme, type Theme } from '../theme';
import { URL_PREFIX } from './deepLinks';
import { RootStack } from './RootStack';

const Navigation = createStaticNavigation(RootStack);
const HOME_STATE = { routes: [{ name: 'Home' }] };

function createLinkingOptions({
  links,
  notifications,
}: Platform): LinkingOptions<ParamListBase> {
  return {
    prefixes: [URL_PREFIX],
    // Puts home below a linked screen, so that Back has somewhere to go.
    config: { initialRouteName: 'Home', screens: {} },
    // Returns to an open screen of that name. By default, a link would cover an
    // open sheet, or stack a second home.
    getActionFromState({ routes }) {
      const { name, params } = routes[routes.length - 1];
      return CommonActions.navigate(name, params, { pop: true });
    },
    getInitialURL: async () =>
      (await links.getInitialUrl()) ?? notifications.getInitialUrl(),
    subscribe(listener) {
      const unsubscribeFromLinks = links.onUrl(listener);
      const unsubscribeFromNotifications = notifications.onUrl(listener);
      return () => {
        unsubscribeFromLinks();
        unsubscribeFromNotifications();
      };
    },
  };
}

function createNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
}

interface AppNavigationProps {
  /** After a restart, the link that launched the app could lead to the crash or to deleted data. */
  ignoresInitialUrl: boolean;
}

export function AppNavigation({
  ignoresInitialUrl,
}: AppNavigationProps): ReactElement {
  const { platform } = useServices();
  const theme = useTheme();
  const linking = useMemo(() => createLinkingOptions(platform), [platform]);
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <Navigation
      initialState={ignoresInitialUrl ? HOME_STATE : undefined}
      linking={linking}
      theme={navigationTheme}
    />
  );
}
