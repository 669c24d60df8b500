import { useId, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Polygon,
  Polyline,
  Rect,
  Stop,
} from 'react-native-svg';
import { useTheme, type ColorName } from '../../theme';
import { SPARKLINE_LENGTH, type SparklineShape } from './sparklineShape';

const DOT_INSET = 5;
const MIN_BAR_HEIGHT = 3;

interface DrawingProps {
  shape: SparklineShape;
  color: ColorName;
  width: number;
  height: number;
}

function LineDrawing({
  shape,
  color,
  width,
  height,
}: DrawingProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const points = shape.points.map(({ x, y }) => [
    1 + x * (width - DOT_INSET - 1),
    DOT_INSET + (1 - y) * (height - 2 * DOT_INSET),
  ]);
  const [lastX, lastY] = points[points.length - 1];
  const areaPoints = [[points[0][0], height], ...points, [lastX, height]];
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors[color]} stopOpacity={0.28} />
          <Stop offset="1" stopColor={colors[color]} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Polygon points={areaPoints.join(' ')} fill={`url(#${gradientId})`} />
      <Polyline
        points={points.join(' ')}
        fill="none"
        stroke={colors[color]}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle
        cx={lastX}
        cy={lastY}
        r={4}
        fill={colors[color]}
        stroke={colors.surface}
        strokeWidth={1.5}
      />
    </>
  );
}

function BarDrawing({
  shape,
  color,
  width,
  height,
}: DrawingProps): ReactElement[] {
  const { colors } = useTheme();
  const barWidth = (width / SPARKLINE_LENGTH) * 0.68;
  return shape.points.map(({ x, y }) => {
    const barHeight = Math.max(
      MIN_BAR_HEIGHT,
      Math.abs(y - shape.baselineY) * height,
    );
    const top = (1 - Math.max(y, shape.baselineY)) * height;
    return (
      <Rect
        key={x}
        x={x * (width - barWidth)}
        y={Math.min(top, height - barHeight)}
        width={barWidth}
        height={barHeight}
        rx={Math.min(3, barHeight / 2)}
        fill={colors[color]}
        opacity={x === 1 ? 1 : 0.38}
      />
    );
  });
}

interface SparklineProps {
  shape: SparklineShape;
  color: ColorName;
  height?: number;
}

/** Decorative and as wide as its parent. It shrinks below `height` in a full parent. */
export function Sparkline({
  shape,
  color,
  height: preferredHeight = 40,
}: SparklineProps): ReactElement {
  const { colors } = useTheme();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const Drawing = shape.type === 'bars' ? BarDrawing : LineDrawing;
  const hasBars = shape.type === 'bars' && shape.points.length > 0;
  const placeholderY = hasBars ? height - 1 : height / 2;
  return (
    <View
      aria-hidden
      style={[styles.container, { height: preferredHeight }]}
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      {width > 0 && (
        <Svg width="100%" height={height}>
          {shape.points.length < 2 && (
            <Line
              x1={1}
              x2={width}
              y1={placeholderY}
              y2={placeholderY}
              stroke={colors.border}
              strokeWidth={2}
              strokeDasharray="4 6"
              strokeLinecap="round"
            />
          )}
          {shape.points.length > 0 && (
            <Drawing
              shape={shape}
              color={color}
              width={width}
              height={height}
            />
          )}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
});
