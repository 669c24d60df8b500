import { CommonActions, useNavigation } from '@react-navigation/native';

interface HomeNavigation {
  openDashboard(dashboardId: string): void;
  /** Keeps an open dashboard below the screen, so that Back returns to it. */
  openScreen(name: 'DashboardEditor' | 'Search' | 'Settings'): void;
}

/**
 * Opens the destinations of home. A tablet's sidebar offers them at any depth, so
 * each replaces the open screens. An editor with unsaved changes still asks first.
 */
export function useHomeNavigation(): HomeNavigation {
  const navigation = useNavigation();

  function replaceRoutes(
    keptRouteNames: string[],
    newRoute: { name: string; params?: object },
  ): void {
    navigation.dispatch(state => {
      const keptRoutes = state.routes.filter(({ name }) =>
        keptRouteNames.includes(name),
      );
      return CommonActions.reset({
        ...state,
        routes: [...keptRoutes, newRoute],
        index: keptRoutes.length,
      });
    });
  }

  return {
    openDashboard: dashboardId =>
      replaceRoutes(['Home'], { name: 'Dashboard', params: { dashboardId } }),
    openScreen: name => replaceRoutes(['Home', 'Dashboard'], { name }),
  };
}
