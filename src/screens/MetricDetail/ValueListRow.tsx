import type { Entry, Metric } from '@rangeline/core';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from '../../components/ui';
import { useEntrySourceName } from '../../sources';
import { useFormatter } from '../../store/hooks';
import { createStylesHook, radii, spacing } from '../../theme';
import { ValueRowContent } from './ValueRowContent';
import { describeDayRow, describeEntryRow, type ValueRow } from './valueRows';

interface DayRowProps {
  row: ValueRow;
  metric: Metric;
}

function DayRow({ row, metric }: DayRowProps): ReactElement {
  const description = describeDayRow(row, metric, useFormatter());
  return <ValueRowContent {...description} metric={metric} />;
}

function EntryRow({
  row,
  entry,
  metric,
}: DayRowProps & { entry: Entry }): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const sourceName = useEntrySourceName(entry);
  return (
    <ValueRowContent
      {...describeEntryRow({ ...row, entry }, sourceName, metric, formatter)}
      metric={metric}
      onPress={() =>
        navigation.navigate('EntryEditor', {
          metricId: metric.id,
          entryId: entry.id,
        })
      }
    />
  );
}

interface ValueListRowProps extends ValueRow {
  metric: Metric;
  isFirst: boolean;
  isLast: boolean;
}

/** A virtualized list cannot stand inside one card, so each row draws its slice of it. */
export const ValueListRow = memo(
  ({ metric, isFirst, isLast, ...row }: ValueListRowProps) => {
    const styles = useStyles();
    const { entry, entryCount } = row;
    const startsDay = entry === null || entryCount === 1;
    return (
      <View
        style={[styles.slice, isFirst && styles.first, isLast && styles.last]}
      >
        {startsDay && !isFirst && <Divider />}
        {entry ? (
          <EntryRow row={row} entry={entry} metric={metric} />
        ) : (
          <DayRow row={row} metric={metric} />
        )}
      </View>
    );
  },
);

const useStyles = createStylesHook(({ colors }) => ({
  slice: {
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
