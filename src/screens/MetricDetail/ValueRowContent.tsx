import type { Metric } from '@rangeline/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StatusDot } from '../../components/metric/StatusDot';
import { ValueText } from '../../components/metric/ValueText';
import { Text, Touchable } from '../../components/ui';
import { useFormatter } from '../../store/hooks';
import { createStylesHook, sizes, spacing, useIsLargeText } from '../../theme';
import type { ValueRowDescription } from './valueRows';

interface ValueRowContentProps extends ValueRowDescription {
  metric: Metric;
  onPress?: () => void;
}

export function ValueRowContent({
  title,
  details,
  value,
  rangeStatus,
  metric,
  onPress,
}: ValueRowContentProps): ReactElement {
  const { t, formatNumber, formatValue } = useFormatter();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isNested = rangeStatus === null;
  const hasStatus = !isNested && rangeStatus !== 'none';
  const spokenParts = [
    title,
    formatValue(value, metric),
    hasStatus && t(`reading.rangeStatus.${rangeStatus}`),
    ...details,
  ];
  const rowProps = {
    'aria-label': spokenParts.filter(Boolean).join(', '),
    style: [styles.row, isNested && styles.nestedRow],
  };

  const valueText = isNested ? (
    <Text variant="label" color="textMuted">
      {formatValue(value, metric)}
    </Text>
  ) : (
    <ValueText
      valueText={formatNumber(value, metric.decimals)}
      unit={metric.unit}
    />
  );
  const content = (
    <>
      <View style={styles.texts}>
        <Text variant={isNested ? 'label' : 'body'} weight="medium">
          {title}
        </Text>
        {details.length > 0 && (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {details.join(' · ')}
          </Text>
        )}
        {isLargeText && valueText}
      </View>
      {!isLargeText && <View style={styles.value}>{valueText}</View>}
      {hasStatus && <StatusDot status={rangeStatus} />}
    </>
  );

  return onPress ? (
    <Touchable {...rowProps} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    <View {...rowProps} accessible>
      {content}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 9,
  },
  nestedRow: {
    minHeight: sizes.touchTarget,
    marginLeft: spacing.lg,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.surfaceInset,
  },
  texts: { flex: 1 },
  value: { maxWidth: '60%' },
}));
