import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useContentStyle } from '../../components/layout';
import { Text } from '../../components/ui';
import { usePaneWidths } from '../../navigation/usePaneWidths';
import { useDashboards } from '../../store/hooks';
import { createStylesHook, spacing } from '../../theme';
import { SearchButton } from '../Search/SearchButton';
import { DashboardLink } from './DashboardLink';
import { HomeHeader } from './HomeHeader';
import { StorageAlertBanner } from './StorageAlertBanner';

/** Home on a tablet, where it stays beside the open screen. */
export function Sidebar({
  selectedDashboardId,
}: {
  selectedDashboardId?: string;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const { sidebarWidth } = usePaneWidths();
  const dashboards = useDashboards();
  return (
    <SafeAreaView
      edges={['top', 'left']}
      role="navigation"
      style={styles.sidebar}
    >
      <ScrollView
        style={{ width: sidebarWidth }}
        contentContainerStyle={[contentStyle, styles.content]}
        keyboardShouldPersistTaps="handled"
      >
        <HomeHeader />
        <StorageAlertBanner />
        {dashboards.length > 0 ? (
          <SearchButton />
        ) : (
          <Text color="textMuted" style={styles.emptyText}>
            {t('dashboards.emptySidebar')}
          </Text>
        )}
        {dashboards.map(dashboard => (
          <DashboardLink
            key={dashboard.id}
            dashboard={dashboard}
            isSelected={dashboard.id === selectedDashboardId}
          />
        ))}
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  sidebar: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRightWidth: 1,
  },
  content: { gap: spacing.md, paddingTop: spacing.lg },
  emptyText: { paddingHorizontal: spacing.xs },
}));
