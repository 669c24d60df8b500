import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Screen, ScreenHeader, useContentStyle } from '../../components/layout';
import { Button, SectionHeader, Text } from '../../components/ui';
import { useDashboards, useTrackerState } from '../../store/hooks';
import { spacing } from '../../theme';
import { selectDefaultMetrics } from '../../widgets/defaultMetrics';
import { DashboardPins } from './DashboardPins';
import { NoMetricsScreen } from './NoMetricsScreen';
import { WidgetPreviews } from './WidgetPreviews';

export function WidgetsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contentStyle = useContentStyle();
  const dashboards = useDashboards();
  const defaultMetrics = useTrackerState(state =>
    selectDefaultMetrics(state.trackedMetrics),
  );

  if (defaultMetrics.length === 0) {
    return <NoMetricsScreen />;
  }
  return (
    <Screen
      header={<ScreenHeader title={t('widgets.title')} />}
      footer={
        <Button
          label={t('widgets.guide.title')}
          onPress={() => navigation.navigate('WidgetGuide')}
        />
      }
    >
      <FlatList
        data={dashboards}
        initialNumToRender={3}
        contentContainerStyle={contentStyle}
        renderItem={({ item }) => <DashboardPins dashboard={item} />}
        ListHeaderComponent={
          <View>
            <WidgetPreviews trackedMetrics={defaultMetrics} />
            <SectionHeader title={t('widgets.pins.title')} />
            <Text
              variant="label"
              weight="regular"
              color="textMuted"
              style={styles.hint}
            >
              {t('widgets.pins.hint')}
            </Text>
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.xs },
});
