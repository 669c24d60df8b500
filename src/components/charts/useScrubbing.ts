import { useEffect, useState } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { useServices } from '../../services/ServicesContext';
import { findNearestPoint, type ChartPoint } from './chartModel';

const SIDEWAYS_DISTANCE = 6;
const VERTICAL_DISTANCE = 10;
const HOLD_DURATION_MS = 250;

interface Scrubbing {
  gesture: ComposedGesture;
  selectedPoint: ChartPoint | undefined;
}

/**
 * Selects the point under a sideways drag, a hold or a tap, and leaves a vertical
 * drag to the scroll view. The selection stays until it is tapped or `points` changes.
 */
export function useScrubbing(points: ChartPoint[], width: number): Scrubbing {
  const { haptics } = useServices().platform;
  const [touchedPoint, setTouchedPoint] = useState<ChartPoint | null>(null);

  useEffect(() => {
    if (touchedPoint) {
      haptics.playFeedback('selection');
    }
  }, [touchedPoint, haptics]);

  function selectPoint({ x }: { x: number }): void {
    setTouchedPoint(findNearestPoint(points, x / width));
  }

  function togglePoint({ x }: { x: number }): void {
    const point = findNearestPoint(points, x / width);
    setTouchedPoint(previousPoint => (previousPoint === point ? null : point));
  }

  const enabled = points.length > 0;
  const drag = usePanGesture({
    enabled,
    disableReanimated: true,
    activeOffsetX: [-SIDEWAYS_DISTANCE, SIDEWAYS_DISTANCE],
    failOffsetY: [-VERTICAL_DISTANCE, VERTICAL_DISTANCE],
    onActivate: selectPoint,
    onUpdate: selectPoint,
  });
  const hold = usePanGesture({
    enabled,
    disableReanimated: true,
    activateAfterLongPress: HOLD_DURATION_MS,
    onActivate: selectPoint,
    onUpdate: selectPoint,
  });
  const tap = useTapGesture({
    enabled,
    disableReanimated: true,
    maxDistance: SIDEWAYS_DISTANCE,
    onActivate: togglePoint,
  });

  return {
    gesture: useCompetingGestures(drag, hold, tap),
    selectedPoint: points.find(point => point === touchedPoint),
  };
}
