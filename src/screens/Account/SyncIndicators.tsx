import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, ProgressBar, Text } from '../../components/ui';
import { spacing } from '../../theme';
import type { SyncDescription } from './describeSync';

export function SyncBadges({
  badges,
}: Pick<SyncDescription, 'badges'>): ReactElement {
  return (
    <View style={styles.badges}>
      {badges.map(badge => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  );
}

export function SyncProgressBar({
  progress,
}: Pick<SyncDescription, 'progress'>): ReactElement | null {
  return (
    progress && (
      <View style={styles.progress}>
        <ProgressBar {...progress} />
        <Text variant="caption" color="textMuted" aria-hidden>
          {progress.label}
        </Text>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 6 },
  progress: { gap: spacing.sm },
});
