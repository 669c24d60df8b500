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
  return (
    <View style={styles.footer}>
      <TileChange reading={reading} />
      <Text
        variant="caption"
        color="textMuted"
        style={reading.summary.current && styles.day}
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
});
