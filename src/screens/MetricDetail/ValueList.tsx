import { useMemo, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useContentStyle } from '../../components/layout';
import type { TrackedMetric } from '../../store/tracker';
import { useRefreshControl } from '../../sync/useRefreshControl';
import { ValueListRow } from './ValueListRow';
import { listValueRows } from './valueRows';

const PAGE_ROW_COUNT = 30;

interface ValueListProps {
  trackedMetric: TrackedMetric;
  header: ReactElement;
}

/** Reads older days only as the user scrolls toward them. */
export function ValueList({
  trackedMetric: { metric, recordedDays },
  header,
}: ValueListProps): ReactElement {
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl();
  const [minRowCount, setMinRowCount] = useState(PAGE_ROW_COUNT);
  const rows = useMemo(
    () => listValueRows(recordedDays, minRowCount),
    [recordedDays, minRowCount],
  );
  return (
    <FlatList
      data={rows}
      keyExtractor={({ date, entry }) => entry?.id ?? date}
      renderItem={({ item, index }) => (
        <ValueListRow
          // Spread into props, so that a save re-renders only the rows that it changes.
          {...item}
          metric={metric}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
        />
      )}
      ListHeaderComponent={header}
      refreshControl={refreshControl}
      windowSize={7}
      onEndReachedThreshold={1}
      onEndReached={() => setMinRowCount(rows.length + PAGE_ROW_COUNT)}
      contentContainerStyle={contentStyle}
    />
  );
}
