import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Reading } from '../../components/metric/describeReading';
import { StatusDot } from '../../components/metric/StatusDot';
import { ValueText } from '../../components/metric/ValueText';
import { Card, Text } from '../../components/ui';
import type { SourceNotice } from '../../sources';
import type { TrackedMetric } from '../../store/tracker';
import { spacing } from '../../theme';
import { ADD_BUTTON_DIAMETER } from './AddValueButton';
import { TILE_PADDING } from './gridLayout';
import { TileChart } from './TileChart';
import { TileFooter } from './TileFooter';

const DIGIT_WIDTH = 15;
const UNIT_CHARACTER_WIDTH = 9;
// A longer unit wraps below the value instead of shrinking it.
const MAX_INLINE_UNIT_LENGTH = 5;

interface TileCardProps {
  trackedMetric: TrackedMetric;
  reading: Reading;
  notice: SourceNotice | null;
  width: number;
  height: number;
  hasAddButton: boolean;
}

export function TileCard({
  trackedMetric,
  reading,
  notice,
  width,
  height,
  hasAddButton,
}: TileCardProps): ReactElement {
  const { name, unit } = trackedMetric.metric;
  const buttonWidth = hasAddButton ? ADD_BUTTON_DIAMETER : 0;
  const unitWidth =
    unit.length > MAX_INLINE_UNIT_LENGTH
      ? 0
      : unit.length * UNIT_CHARACTER_WIDTH;
  const valueWidth = width - 2 * TILE_PADDING - buttonWidth - unitWidth;
  return (
    <Card style={[styles.card, { height }]}>
      <View style={styles.texts}>
        <View style={styles.nameRow}>
          <Text
            variant="label"
            color="textMuted"
            numberOfLines={1}
            style={styles.name}
          >
            {name}
          </Text>
          <StatusDot status={reading.rangeStatus} />
        </View>
        <View style={{ paddingRight: buttonWidth }}>
          <ValueText
            variant="tileValue"
            valueText={reading.valueText}
            unit={unit}
            maxLength={valueWidth / DIGIT_WIDTH}
          />
        </View>
      </View>
      <TileChart trackedMetric={trackedMetric} notice={notice} />
      <TileFooter reading={reading} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: TILE_PADDING,
  },
  texts: { gap: 5 },
  nameRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.xs,
    marginRight: -3,
  },
  name: { flex: 1 },
});
