import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { showToast } from '../components/overlay';
import { useServices } from '../services/ServicesContext';
import { useTheme } from '../theme';

/** Pull to refresh: fetches new values from every source, and runs `refreshScreen` meanwhile. */
export function useRefreshControl(
  refreshScreen?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { sync, subscription } = useServices();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshData(): Promise<void> {
    setIsRefreshing(true);
    const [outcome] = await Promise.all([
      sync.syncNow(),
      subscription.refreshSubscription(),
      refreshScreen?.(),
    ]).finally(() => setIsRefreshing(false));
    if (outcome === 'offline' || outcome === 'failed') {
      showToast({ tone: 'danger', message: t(`sync.notice.${outcome}`) });
    }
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
