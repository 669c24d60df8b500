import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReading } from '../../components/metric/useReading';
import { Touchable } from '../../components/ui';
import { useServices } from '../../services/ServicesContext';
import { useSourceNotice } from '../../sources';
import type { TrackedMetric } from '../../store/tracker';
import { createStylesHook, radii } from '../../theme';
import { AddValueButton } from './AddValueButton';
import { TileCard } from './TileCard';

export const DRAG_DELAY_MS = 300;

interface MetricTileProps {
  trackedMetric: TrackedMetric;
  width: number;
  height: number;
  isFirst: boolean;
  isLast: boolean;
  /** Receives a screen reader's move: -1 is earlier, and 1 is later. */
  onMove: (offset: number) => void;
}

export function MetricTile({
  trackedMetric,
  width,
  height,
  isFirst,
  isLast,
  onMove,
}: MetricTileProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices().platform;
  const styles = useStyles();
  const { metric } = trackedMetric;
  const reading = useReading(trackedMetric);
  const notice = useSourceNotice(metric);
  const hasAddButton = metric.source === 'manual';
  const moveActions = [
    !isFirst && {
      name: 'moveEarlier',
      label: t('dashboards.tile.moveEarlier'),
    },
    !isLast && { name: 'moveLater', label: t('dashboards.tile.moveLater') },
  ].filter(action => action !== false);

  return (
    <View style={styles.tile}>
      <Touchable
        aria-label={[reading.spokenLabel, notice?.label]
          .filter(Boolean)
          .join(', ')}
        accessibilityActions={moveActions}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === 'moveEarlier' ? -1 : 1)
        }
        onPress={() =>
          navigation.navigate('MetricDetail', { metricId: metric.id })
        }
        // A long press starts the grid's drag. Handling it keeps the release from calling `onPress`.
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={() => haptics.playFeedback('impact')}
      >
        <TileCard
          trackedMetric={trackedMetric}
          reading={reading}
          notice={notice}
          width={width}
          height={height}
          hasAddButton={hasAddButton}
        />
      </Touchable>
      {hasAddButton && <AddValueButton metric={metric} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // Opaque, or a lifted tile's shadow would show through its pressed card.
  tile: { backgroundColor: colors.surface, borderRadius: radii.card },
}));
