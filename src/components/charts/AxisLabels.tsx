import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormatter } from '../../store/hooks';
import { spacing } from '../../theme';
import { Text } from '../ui';
import type { PlotProps } from './PlotProps';
import { listTimeTicks } from './timeAxis';
import { getValuePosition } from './valueAxis';

// Larger labels would leave no room for the plot.
const MAX_FONT_SCALE = 1.25;
const LABEL_HEIGHT = 20;
const TIME_LABEL_WIDTH = 96;

/** A column as wide as its longest label. */
export function ValueLabels({
  model: { valueAxis },
  height,
}: PlotProps): ReactElement {
  const { formatNumber } = useFormatter();
  return (
    <View style={styles.valueLabels}>
      {valueAxis.ticks.map((tick, index) => (
        <View
          key={index}
          style={[
            styles.valueLabel,
            { top: getValuePosition(valueAxis, tick) * height },
          ]}
        >
          <AxisText text={formatNumber(tick, valueAxis.tickDecimals)} />
        </View>
      ))}
    </View>
  );
}

export function TimeLabels({
  model: { timeAxis },
  width,
}: PlotProps): ReactElement {
  const formatter = useFormatter();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const ticks = useMemo(
    () => listTimeTicks(timeAxis, width / fontScale, formatter),
    [timeAxis, width, fontScale, formatter],
  );
  return (
    <View style={styles.timeLabels}>
      {ticks.map(({ x, label }) => (
        <View key={x} style={[styles.timeLabel, { left: x * width }]}>
          <AxisText text={label} />
        </View>
      ))}
    </View>
  );
}

function AxisText({ text }: { text: string }): ReactElement {
  return (
    <Text
      variant="caption"
      color="textMuted"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      numberOfLines={1}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  valueLabels: {
    alignItems: 'flex-end',
    minWidth: 26,
    paddingLeft: spacing.sm,
  },
  // The margins cancel the height, so every label's `top` counts from the plot's top.
  valueLabel: {
    justifyContent: 'center',
    height: LABEL_HEIGHT,
    marginVertical: -LABEL_HEIGHT / 2,
  },
  timeLabels: { height: LABEL_HEIGHT, marginTop: spacing.sm },
  timeLabel: {
    position: 'absolute',
    alignItems: 'center',
    width: TIME_LABEL_WIDTH,
    marginLeft: -TIME_LABEL_WIDTH / 2,
  },
});
