import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGuardedWrite } from '../../components/form';
import {
  Card,
  IconTile,
  resolveIconName,
  Text,
  Touchable,
} from '../../components/ui';
import { useHomeNavigation } from '../../navigation/useHomeNavigation';
import { useServices } from '../../services/ServicesContext';
import { useLocaleSettings } from '../../store/hooks';
import { METRIC_DEFAULTS } from '../../store/tracker';
import { resolvePaletteColor, spacing, useFontScale } from '../../theme';
import {
  listStarterDashboards,
  type StarterDashboard,
} from './starterDashboards';

const MIN_IDEA_WIDTH = 136;

export function StarterIdeas(): ReactElement {
  const { t } = useTranslation();
  const { tracker, platform } = useServices();
  const { openDashboard } = useHomeNavigation();
  const attemptWrite = useGuardedWrite();
  const starters = listStarterDashboards(t, useLocaleSettings());
  const flexBasis = MIN_IDEA_WIDTH * useFontScale();

  function createFromStarter({ dashboard, metrics }: StarterDashboard): void {
    const dashboardId = tracker.createDashboard(dashboard).id;
    for (const metric of metrics) {
      tracker.createMetric({ ...METRIC_DEFAULTS, ...metric, dashboardId });
    }
    platform.haptics.playFeedback('success');
    openDashboard(dashboardId);
  }

  return (
    <View style={styles.grid}>
      {starters.map(starter => {
        const { name, color, symbol } = starter.dashboard;
        const metricNames = starter.metrics
          .map(metric => metric.name)
          .join(', ');
        return (
          <Touchable
            key={symbol}
            aria-label={t('dashboards.welcome.spokenIdea', {
              name,
              metricNames,
            })}
            onPress={() => attemptWrite(() => createFromStarter(starter))}
            style={[styles.cell, { flexBasis }]}
          >
            <Card style={styles.card}>
              <IconTile
                icon={resolveIconName(symbol)}
                color={resolvePaletteColor(color)}
              />
              <Text weight="medium" style={styles.name}>
                {name}
              </Text>
            </Card>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  // At most two ideas in a row.
  cell: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingRight: 0,
  },
  name: { flex: 1 },
});
