import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { useTheme } from '../theme';
import { useManualSync } from './useManualSync';

/** Pull to refresh: fetches new values from every source, and runs `refreshScreen` meanwhile. */
export function useRefreshControl(
  refreshScreen?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const { healthImport } = useServices();
  const syncManually = useManualSync();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshData(): Promise<void> {
    setIsRefreshing(true);
    await Promise.allSettled([
      syncManually(),
      healthImport.importAll(),
      refreshScreen?.(),
    ]);
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshData}
      tintColor={colors.textMuted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
