import type { Metric } from '@rangeline/core';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';
import { useGuardedWrite } from '../../components/form';
import { useServices } from '../../services/ServicesContext';
import type { TrackedMetric } from '../../store/tracker';
import { useFontScale } from '../../theme';
import { calculateGridLayout, TILE_GAP } from './gridLayout';
import { DRAG_DELAY_MS, MetricTile } from './MetricTile';

interface MetricGridProps {
  trackedMetrics: TrackedMetric[];
  width: number;
  /** Scrolls when a tile is dragged to its edge. */
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
}

export function MetricGrid({
  trackedMetrics,
  width,
  scrollViewRef,
}: MetricGridProps): ReactElement {
  const { t } = useTranslation();
  const { tracker, platform } = useServices();
  const attemptWrite = useGuardedWrite();
  const fontScale = useFontScale();
  const { columnCount, tileWidth, tileHeight } = calculateGridLayout(
    width,
    fontScale,
  );
  const tileCount = trackedMetrics.length;
  const [failedMoveCount, setFailedMoveCount] = useState(0);

  const moveMetric = useCallback(
    ({ id, name }: Metric, targetIndex: number) => {
      if (!attemptWrite(() => tracker.reorderMetric(id, targetIndex))) {
        setFailedMoveCount(count => count + 1);
        return;
      }
      AccessibilityInfo.announceForAccessibility(
        t('dashboards.tile.moved', {
          name,
          position: String(targetIndex + 1),
          total: String(tileCount),
        }),
      );
    },
    [attemptWrite, t, tileCount, tracker],
  );

  // While `renderTile` keeps its identity, the grid re-renders only the changed items.
  const renderTile = useCallback<SortableGridRenderItem<TrackedMetric>>(
    ({ item, index }) => (
      <MetricTile
        trackedMetric={item}
        width={tileWidth}
        height={tileHeight}
        isFirst={index === 0}
        isLast={index === tileCount - 1}
        onMove={offset => moveMetric(item.metric, index + offset)}
      />
    ),
    [moveMetric, tileCount, tileHeight, tileWidth],
  );

  return (
    <Sortable.Grid
      // The grid keeps a dropped order, so a failed write remounts it in the stored one.
      key={failedMoveCount}
      data={trackedMetrics}
      keyExtractor={({ metric }) => metric.id}
      renderItem={renderTile}
      columns={columnCount}
      columnGap={TILE_GAP}
      rowGap={TILE_GAP}
      scrollableRef={scrollViewRef}
      dragActivationDelay={DRAG_DELAY_MS}
      activeItemScale={1.04}
      inactiveItemOpacity={0.7}
      enableActiveItemSnap={false}
      itemEntering={null}
      itemExiting={null}
      onOrderChange={() => platform.haptics.playFeedback('selection')}
      onDragEnd={({ data, fromIndex, toIndex }) => {
        if (toIndex !== fromIndex) {
          moveMetric(data[toIndex].metric, toIndex);
        }
      }}
    />
  );
}
