import type { Metric } from '@rangeline/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, Card, Icon, ProgressBar, Text } from '../components/ui';
import { spacing } from '../theme';
import { useDetailNotice } from './useSourceNotice';

/** The progress of the metric's import, or its problem with a link to the repair. */
export function SourceNoticeBanner({
  metric,
}: {
  metric: Metric;
}): ReactElement | null {
  const notice = useDetailNotice(metric);
  if (!notice) {
    return null;
  }

  const { tone, icon, label, message, action, progressFraction } = notice;
  if (progressFraction === undefined) {
    return <Banner tone={tone} icon={icon} message={message} action={action} />;
  }
  return (
    <Card>
      <View style={styles.row}>
        <Icon name={icon} size={14} color="accent" />
        <Text variant="label" style={styles.message}>
          {message}
        </Text>
      </View>
      <ProgressBar label={label} fraction={progressFraction} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
});
