import type { Dashboard } from '@rangeline/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGuardedWrite } from '../../components/form';
import {
  ListCard,
  ListRow,
  resolveIconName,
  Switch,
} from '../../components/ui';
import { useServices } from '../../services/ServicesContext';
import { useDashboardMetrics } from '../../store/hooks';
import { resolvePaletteColor, spacing } from '../../theme';

/** One dashboard's metrics, each with the switch that pins it. */
export const DashboardPins = memo(function DashboardPinsCard({
  dashboard,
}: {
  dashboard: Dashboard;
}): ReactElement | null {
  const { t } = useTranslation();
  const { tracker } = useServices();
  const attemptWrite = useGuardedWrite();
  const trackedMetrics = useDashboardMetrics(dashboard.id);

  if (trackedMetrics.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <ListCard>
        {trackedMetrics.map(({ metric }) => (
          <ListRow
            key={metric.id}
            title={metric.name}
            subtitle={dashboard.name}
            icon={resolveIconName(dashboard.symbol)}
            iconColor={resolvePaletteColor(dashboard.color)}
            accessory={
              <Switch
                label={t('widgets.pins.pinMetric', { name: metric.name })}
                isOn={metric.widgetPinned}
                onChange={widgetPinned =>
                  attemptWrite(() =>
                    tracker.updateMetric(metric.id, { widgetPinned }),
                  )
                }
              />
            }
          />
        ))}
      </ListCard>
    </View>
  );
});

const styles = StyleSheet.create({
  section: { marginTop: spacing.md },
});
