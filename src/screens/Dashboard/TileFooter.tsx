import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChangeBadge } from '../../components/metric/ChangeBadge';
import type { Reading } from '../../components/metric/describeReading';
import { Text } from '../../components/ui';
import { spacing } from '../../theme';

interface TileFooterProps {
  reading: Reading;
}

function TileChange({
  reading: { change },
}: TileFooterProps): ReactElement | null {
  if (change?.direction) {
    return <ChangeBadge change={change} />;
  }
  // `+50 since Jan 2` leaves no room for a badge's padding.
  return change && <Text variant="caption">{change.text}</Text>;
}

export function TileFooter({ reading }: TileFooterProps): ReactElement {
  // In one line, `+50 since Jan 2` and `Jan 7` would read as one phrase.
  const isStacked = reading.change?.direction === null;
  const dayStyle = isStacked ? styles.stackedDay : styles.day;
  return (
    <View style={styles.footer}>
      <TileChange reading={reading} />
      <Text
        variant="caption"
        color="textMuted"
        style={reading.summary.current && dayStyle}
      >
        {reading.dayText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.xs,
    minHeight: spacing.xxl,
  },
  day: { marginLeft: 'auto' },
  stackedDay: { width: '100%' },
});
