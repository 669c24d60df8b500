import type { Dashboard } from '@rangeline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  DashboardSummary,
  describeTargetCounts,
} from '../../components/dashboard';
import { Icon, Touchable } from '../../components/ui';
import { useHomeNavigation } from '../../navigation/useHomeNavigation';
import { useDashboardMetrics } from '../../store/hooks';
import {
  applyOpacity,
  radii,
  resolvePaletteColor,
  spacing,
  TINT_OPACITY,
  useTheme,
} from '../../theme';

interface DashboardLinkProps {
  dashboard: Dashboard;
  isSelected?: boolean;
  hasChevron?: boolean;
}

/** Opens `dashboard`, as the top of its card or as its row in the sidebar. */
export function DashboardLink({
  dashboard,
  isSelected,
  hasChevron = false,
}: DashboardLinkProps): ReactElement {
  const { t } = useTranslation();
  const { openDashboard } = useHomeNavigation();
  const trackedMetrics = useDashboardMetrics(dashboard.id);
  const countTexts = describeTargetCounts(trackedMetrics, t).map(
    ({ text }) => text,
  );
  const color = useTheme().colors[resolvePaletteColor(dashboard.color)];
  return (
    <Touchable
      aria-label={[dashboard.name, ...countTexts].join(', ')}
      aria-selected={isSelected}
      onPress={() => openDashboard(dashboard.id)}
      style={[
        styles.link,
        isSelected && { backgroundColor: applyOpacity(color, TINT_OPACITY) },
      ]}
    >
      <DashboardSummary dashboard={dashboard} trackedMetrics={trackedMetrics} />
      {hasChevron && <Icon name="chevron-right" size={12} color="neutral" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 14,
    borderRadius: radii.card,
  },
});
