import type { TargetRange } from '@rangeline/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';
import type { PlotProps } from './PlotProps';
import { getValuePosition } from './valueAxis';

export const RANGE_OPACITY = 0.11;
// Keeps a line on the plot's edge from losing half of its stroke.
const STROKE_MARGIN = 1;

/** The grid lines and the shaded target range. A missing bound shades to the plot's edge. */
export function ChartGrid({
  model: { valueAxis },
  width,
  height,
  range: { rangeMin, rangeMax },
}: PlotProps & { range: TargetRange }): ReactElement {
  const { colors } = useTheme();

  function getY(value: number): number {
    return STROKE_MARGIN + getValuePosition(valueAxis, value) * height;
  }

  const bounds = [rangeMin, rangeMax].filter(bound => bound !== null);
  const rangeTop = getY(rangeMax ?? valueAxis.max);
  const rangeBottom = getY(rangeMin ?? valueAxis.min);
  return (
    <Svg width={width} height={height + 2 * STROKE_MARGIN} style={styles.grid}>
      {valueAxis.ticks
        .filter(tick => !bounds.includes(tick))
        .map(getY)
        .map((y, index) => (
          <Line key={index} x2={width} y1={y} y2={y} stroke={colors.border} />
        ))}
      {bounds.length > 0 && (
        <Rect
          y={rangeTop}
          width={width}
          height={rangeBottom - rangeTop}
          fill={colors.success}
          opacity={RANGE_OPACITY}
        />
      )}
      {bounds.map(getY).map((y, index) => (
        <Line
          key={index}
          x2={width}
          y1={y}
          y2={y}
          stroke={colors.success}
          strokeOpacity={0.7}
          strokeDasharray="4 4"
        />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  grid: { position: 'absolute', top: -STROKE_MARGIN, left: 0 },
});
