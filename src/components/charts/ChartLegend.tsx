import type { ReactElement } from 'react';
import { View } from 'react-native';
import { applyOpacity, createStylesHook, spacing } from '../../theme';
import { Text } from '../ui';
import { RANGE_OPACITY } from './ChartGrid';

interface ChartLegendProps {
  caption: string;
  rangeLabel: string | null;
  /** Keeps the legend's space for the cursor's tooltip. */
  isHidden: boolean;
}

/** Stands above the plot, where no line or bar can cross its text. */
export function ChartLegend({
  caption,
  rangeLabel,
  isHidden,
}: ChartLegendProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.legend, isHidden && styles.hidden]}>
      <Text variant="caption" weight="medium" color="textMuted">
        {caption}
      </Text>
      {rangeLabel !== null && (
        <View style={styles.range}>
          <View style={styles.swatch} />
          <Text
            variant="caption"
            weight="medium"
            color="success"
            style={styles.rangeLabel}
          >
            {rangeLabel}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: 2,
    marginTop: spacing.xs,
    marginBottom: spacing.lg,
  },
  hidden: { opacity: 0 },
  range: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 6 },
  rangeLabel: { flexShrink: 1 },
  swatch: {
    width: 14,
    height: 10,
    borderRadius: 3,
    borderWidth: 1,
    borderColor: applyOpacity(colors.success, 0.7),
    backgroundColor: applyOpacity(colors.success, RANGE_OPACITY),
  },
}));
