import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  createStylesHook,
  LIMITED_FONT_SCALE,
  radii,
  spacing,
  useTheme,
  type ColorName,
} from '../../theme';
import { Text } from '../ui';
import type { ChartPoint } from './chartModel';
import type { PlotProps } from './PlotProps';

const DOT_SIZE = 13;
const TOOLTIP_GAP = spacing.sm;

interface PointProps extends PlotProps {
  point: ChartPoint;
  color: ColorName;
}

/** Marks a point of a line: filled for the latest one, and as a ring under the cursor. */
export function PointMarker({
  point,
  width,
  height,
  color,
  isSelected = false,
}: PointProps & { isSelected?: boolean }): ReactElement {
  const { colors } = useTheme();
  const dotStyle = {
    left: point.x * width,
    top: point.y * height,
    backgroundColor: isSelected ? colors.surface : colors[color],
    borderColor: isSelected ? colors[color] : colors.surface,
  };
  return <View style={[useStyles().dot, dotStyle]} />;
}

/** A vertical line at the selected point, with `label` above the plot. */
export function ChartCursor({
  label,
  ...pointProps
}: PointProps & { label: string }): ReactElement {
  const styles = useStyles();
  const { model, point, width, height } = pointProps;
  const isLine = model.type === 'line';
  const lineStyle = {
    left: point.x * width,
    height: TOOLTIP_GAP + (isLine ? height : point.y * height),
  };
  return (
    <>
      <View style={[styles.line, lineStyle]} />
      {isLine && <PointMarker {...pointProps} isSelected />}
      {/* The spacers keep the tooltip over the point and inside the plot. */}
      <View style={[styles.tooltipRow, { bottom: height + TOOLTIP_GAP }]}>
        <View style={{ flexGrow: 100 * point.x }} />
        <View style={styles.tooltip}>
          <Text
            variant="label"
            color="surface"
            align="center"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {label}
          </Text>
        </View>
        <View style={{ flexGrow: 100 * (1 - point.x) }} />
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderRadius: radii.capsule,
    borderWidth: 2,
  },
  line: {
    position: 'absolute',
    top: -TOOLTIP_GAP,
    width: 1,
    marginLeft: -0.5,
    backgroundColor: colors.neutral,
  },
  tooltipRow: {
    position: 'absolute',
    left: -spacing.sm,
    right: -spacing.lg,
    flexDirection: 'row',
  },
  tooltip: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radii.inset,
    backgroundColor: colors.text,
  },
}));
