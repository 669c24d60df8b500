import type { Metric, PeriodStatistics } from '@rangeline/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NO_VALUE_TEXT } from '../../components/metric/describeReading';
import { ValueText } from '../../components/metric/ValueText';
import { Text } from '../../components/ui';
import { useFormatter } from '../../store/hooks';
import { createStylesHook, radii, spacing, useFontScale } from '../../theme';

const STATISTIC_NAMES = ['lowest', 'average', 'highest'] as const;
const CELL_PADDING = 10;
const DIGIT_WIDTH = 9.5;
// The width of the longest label, in digits.
const MIN_DIGIT_COUNT = 6;
// A number and its unit share one line up to this length; beyond it, the unit is left out.
const MAX_LINE_LENGTH = 8;

interface StatisticsRowProps {
  statistics: PeriodStatistics | null;
  metric: Metric;
}

/** Equal cells that wrap when long numbers or large text need the room. */
export function StatisticsRow({
  statistics,
  metric,
}: StatisticsRowProps): ReactElement {
  const { t, formatNumber } = useFormatter();
  const fontScale = useFontScale();
  const styles = useStyles();
  const valueTexts = STATISTIC_NAMES.map(name =>
    statistics
      ? formatNumber(statistics[name], metric.decimals)
      : NO_VALUE_TEXT,
  );
  const valueLength = Math.max(...valueTexts.map(text => text.length));
  const hasUnit =
    statistics !== null && valueLength + metric.unit.length <= MAX_LINE_LENGTH;
  const digitCount = Math.max(MIN_DIGIT_COUNT, valueLength);
  const flexBasis = digitCount * DIGIT_WIDTH * fontScale + 2 * CELL_PADDING;
  return (
    <View style={styles.row}>
      {STATISTIC_NAMES.map((name, index) => (
        <View key={name} accessible style={[styles.cell, { flexBasis }]}>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {t(`metricDetail.statistics.${name}`)}
          </Text>
          <ValueText
            valueText={valueTexts[index]}
            unit={hasUnit ? metric.unit : ''}
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    padding: CELL_PADDING,
    borderRadius: radii.inset,
    backgroundColor: colors.surfaceInset,
  },
}));
