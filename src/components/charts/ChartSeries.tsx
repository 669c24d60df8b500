import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart, LineChart } from 'react-native-gifted-charts';
import { applyOpacity, useTheme, type ColorName } from '../../theme';
import type { ChartPoint } from './chartModel';
import type { PlotProps } from './PlotProps';
import { MAX_BUCKET_DAYS } from './timeBuckets';
import { getValuePosition } from './valueAxis';

// The library clips at its edges, so it gets this margin for dots and strokes.
const OVERFLOW = 8;
const MAX_DOTTED_POINT_COUNT = 16;
const BAR_WIDTH_FRACTION = 0.68;
const MAX_BAR_WIDTH = 36;
// Lets the bounds of the range show through.
const EARLIER_BAR_OPACITY = 0.55;

// The library's axes label every item and start at 0, so it draws only the series.
// Values are passed in points, which keeps it aligned with the other layers.
const SERIES_OPTIONS = {
  hideAxesAndRules: true,
  disableScroll: true,
  noOfSections: 1,
  xAxisThickness: 0,
  yAxisThickness: 0,
  yAxisLabelWidth: 0,
  yAxisExtraHeight: OVERFLOW,
  endSpacing: OVERFLOW,
  animationDuration: 0,
};

interface SeriesProps extends PlotProps {
  color: ColorName;
  /** A line is filled below unless the fill would cover a shaded range. */
  hasRange: boolean;
}

function getDistanceToNext(points: ChartPoint[], index: number): number {
  return (points[index + 1] ?? points[index]).x - points[index].x;
}

function LineSeries({
  model: { points },
  width,
  height,
  color,
  hasRange,
}: SeriesProps): ReactElement {
  const lineColor = useTheme().colors[color];
  const lastIndex = points.length - 1;
  const lineWidth = (points[lastIndex].x - points[0].x) * width;
  return (
    <View aria-hidden style={[styles.series, { width: width + OVERFLOW }]}>
      <LineChart
        {...SERIES_OPTIONS}
        // Unlike its bars, the library draws a line one point above its scale.
        yAxisExtraHeight={OVERFLOW + 1}
        data={points.map((point, index) => ({
          value: (1 - point.y) * height,
          spacing: getDistanceToNext(points, index) * width,
        }))}
        width={width + OVERFLOW}
        height={height}
        maxValue={height}
        initialSpacing={points[0].x * width}
        // The library closes the fill as if all points had this spacing.
        spacing={lineWidth / Math.max(lastIndex, 1)}
        color={lineColor}
        thickness={2.25}
        strokeLinecap="round"
        hideDataPoints={points.length > MAX_DOTTED_POINT_COUNT}
        dataPointsColor={lineColor}
        dataPointsRadius={3.25}
        areaChart={!hasRange && points.length > 1}
        startFillColor={lineColor}
        endFillColor={lineColor}
        startOpacity={0.22}
        endOpacity={0}
      />
    </View>
  );
}

function BarSeries({
  model: { points, timeAxis, valueAxis },
  width,
  height,
  color,
}: SeriesProps): ReactElement {
  const { colors } = useTheme();
  const bucketWidth =
    (MAX_BUCKET_DAYS[timeAxis.granularity] / timeAxis.dayCount) * width;
  const barWidth = Math.min(bucketWidth * BAR_WIDTH_FRACTION, MAX_BAR_WIDTH);
  const barRadius = Math.min(barWidth / 2, 6);
  const baselineY = getValuePosition(valueAxis, 0);
  const left = points[0].x * width - barWidth / 2;
  return (
    <View aria-hidden style={[styles.series, { left, width: width - left }]}>
      <BarChart
        {...SERIES_OPTIONS}
        data={points.map((point, index) => ({
          value: (baselineY - point.y) * height,
          spacing: getDistanceToNext(points, index) * width - barWidth,
          frontColor: index === points.length - 1 ? colors[color] : undefined,
        }))}
        width={width - left}
        height={baselineY * height}
        maxValue={baselineY * height}
        initialSpacing={0}
        spacing={0}
        barWidth={barWidth}
        minHeight={2}
        barBorderTopLeftRadius={barRadius}
        barBorderTopRightRadius={barRadius}
        frontColor={applyOpacity(colors[color], EARLIER_BAR_OPACITY)}
        disablePress
        // Without `pointerConfig`, the library wraps the bars in a focusable `Pressable`.
        pointerConfig={{}}
      />
    </View>
  );
}

/** `model` must have a point. Memoized, so that scrubbing redraws only the cursor. */
export const ChartSeries = memo((props: SeriesProps) =>
  props.model.type === 'bars' ? (
    <BarSeries {...props} />
  ) : (
    <LineSeries {...props} />
  ),
);

const styles = StyleSheet.create({
  series: {
    position: 'absolute',
    top: -OVERFLOW,
    left: 0,
    pointerEvents: 'none',
  },
});
