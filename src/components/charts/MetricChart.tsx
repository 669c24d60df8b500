import type { Metric } from '@rangeline/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useFormatter } from '../../store/hooks';
import {
  createStylesHook,
  radii,
  spacing,
  useIsTablet,
  type ColorName,
} from '../../theme';
import { Text } from '../ui';
import { TimeLabels, ValueLabels } from './AxisLabels';
import { ChartCursor, PointMarker } from './ChartCursor';
import { ChartGrid } from './ChartGrid';
import { ChartLegend } from './ChartLegend';
import type { ChartModel } from './chartModel';
import { ChartSeries } from './ChartSeries';
import { describeChart, describePoint } from './describeChart';
import { useScrubbing } from './useScrubbing';

const PHONE_PLOT_HEIGHT = 168;
const TABLET_PLOT_HEIGHT = 240;

interface MetricChartProps {
  model: ChartModel;
  metric: Metric;
  color: ColorName;
}

export function MetricChart({
  model,
  metric,
  color,
}: MetricChartProps): ReactElement {
  const formatter = useFormatter();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const height = useIsTablet() ? TABLET_PLOT_HEIGHT : PHONE_PLOT_HEIGHT;
  const { gesture, selectedPoint } = useScrubbing(model.points, width);
  const { spokenSummary, ...legend } = describeChart(model, metric, formatter);
  const plot = { model, width, height };
  const latestPoint = model.points.at(-1);

  return (
    <View accessible role="img" aria-label={spokenSummary}>
      <ChartLegend {...legend} isHidden={selectedPoint !== undefined} />
      <View style={styles.row}>
        <View
          style={styles.plot}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
        >
          <ChartGrid {...plot} range={metric} />
          {latestPoint && width > 0 && (
            <>
              <ChartSeries
                {...plot}
                color={color}
                hasRange={legend.rangeLabel !== null}
              />
              {model.type === 'line' && (
                <PointMarker {...plot} point={latestPoint} color={color} />
              )}
            </>
          )}
          {selectedPoint && (
            <ChartCursor
              {...plot}
              point={selectedPoint}
              color={color}
              label={describePoint(
                selectedPoint,
                model.timeAxis.granularity,
                metric,
                formatter,
              )}
            />
          )}
          <GestureDetector gesture={gesture} touchAction="pan-y">
            <View collapsable={false} style={[styles.touchArea, { height }]}>
              {!latestPoint && <EmptyPeriodMessage />}
            </View>
          </GestureDetector>
        </View>
        <ValueLabels {...plot} />
      </View>
      <TimeLabels {...plot} />
    </View>
  );
}

function EmptyPeriodMessage(): ReactElement {
  const { t } = useFormatter();
  return (
    <View style={useStyles().message}>
      <Text variant="label" align="center">
        {t('metricDetail.chart.emptyTitle')}
      </Text>
      <Text variant="caption" color="textMuted" align="center">
        {t('metricDetail.chart.emptyMessage')}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row' },
  plot: { flex: 1 },
  touchArea: { alignItems: 'center', justifyContent: 'center' },
  message: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.inset,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
