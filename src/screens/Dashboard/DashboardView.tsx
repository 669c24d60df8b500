import type { Dashboard } from '@rangeline/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { DashboardSummary } from '../../components/dashboard';
import { Screen, ScreenHeader, useContentStyle } from '../../components/layout';
import { Button, IconButton, StateMessage } from '../../components/ui';
import { usePaneWidths } from '../../navigation/usePaneWidths';
import { useDashboardMetrics } from '../../store/hooks';
import { useRefreshControl } from '../../sync/useRefreshControl';
import { resolvePaletteColor, sizes, spacing, useIsTablet } from '../../theme';
import { MetricGrid } from './MetricGrid';
import { ThisWeekSection } from './ThisWeekSection';

// From this scroll offset, the header takes over the dashboard's name.
const TITLE_HIDDEN_OFFSET = 40;

export function DashboardView({
  dashboard,
}: {
  dashboard: Dashboard;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const trackedMetrics = useDashboardMetrics(dashboard.id);
  const [isTitleHidden, setIsTitleHidden] = useState(false);
  const isTablet = useIsTablet();
  const { detailWidth } = usePaneWidths();
  const isWidePane = isTablet && detailWidth >= sizes.maxContentWidth;
  const paddingHorizontal = isWidePane ? spacing.xxl : spacing.lg;
  const params = { dashboardId: dashboard.id };

  const editButton = (
    <IconButton
      icon="pen"
      label={t('dashboards.editDashboard')}
      onPress={() => navigation.navigate('DashboardEditor', params)}
    />
  );
  const addButton = (
    <Button
      icon="plus"
      label={t('dashboards.addMetric')}
      isCompact={isWidePane}
      onPress={() => navigation.navigate('MetricEditor', params)}
    />
  );

  return (
    <Screen
      header={
        !isTablet && (
          <ScreenHeader
            title={isTitleHidden ? dashboard.name : undefined}
            action={editButton}
          />
        )
      }
      footer={!isWidePane && addButton}
    >
      <Animated.ScrollView
        ref={scrollViewRef}
        onScroll={({ nativeEvent }) =>
          setIsTitleHidden(nativeEvent.contentOffset.y > TITLE_HIDDEN_OFFSET)
        }
        refreshControl={refreshControl}
        contentContainerStyle={[
          contentStyle,
          styles.content,
          { paddingHorizontal },
        ]}
      >
        <View style={[styles.titleRow, isTablet && styles.tabletTitleRow]}>
          <DashboardSummary
            dashboard={dashboard}
            trackedMetrics={trackedMetrics}
            isScreenTitle
          />
          {isTablet && editButton}
          {isWidePane && addButton}
        </View>
        {trackedMetrics.length === 0 ? (
          <StateMessage
            icon="chart-simple"
            color={resolvePaletteColor(dashboard.color)}
            title={t('dashboards.empty.title')}
            message={t('dashboards.empty.message')}
          />
        ) : (
          <MetricGrid
            trackedMetrics={trackedMetrics}
            width={detailWidth - 2 * paddingHorizontal}
            scrollViewRef={scrollViewRef}
          />
        )}
        <ThisWeekSection
          trackedMetrics={trackedMetrics}
          hasTwoColumns={isWidePane}
        />
      </Animated.ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, maxWidth: '100%' },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.xs,
    paddingBottom: spacing.xs,
  },
  tabletTitleRow: {
    paddingLeft: 0,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
