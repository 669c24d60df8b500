import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Progress } from '../../backup/progress';
import { useFormatter } from '../../store/hooks';
import { spacing, useTheme } from '../../theme';
import { Button, Card, ProgressBar, Text } from '../ui';

interface ProgressCardProps {
  progress: Progress;
  onCancel: () => void;
}

export function ProgressCard({
  progress: { step, fraction },
  onCancel,
}: ProgressCardProps): ReactElement {
  const { t, formatPercent } = useFormatter();
  const { colors } = useTheme();
  const label = t(`backup.progress.${step}`);
  return (
    <Card tint="accent">
      <View style={styles.heading}>
        <Text weight="medium" aria-live="polite" style={styles.label}>
          {label}
        </Text>
        {fraction === undefined ? (
          <ActivityIndicator color={colors.accent} aria-label={label} />
        ) : (
          <Text weight="semiBold">
            {formatPercent(Math.floor(fraction * 100))}
          </Text>
        )}
      </View>
      {fraction !== undefined && (
        <ProgressBar label={label} fraction={fraction} />
      )}
      <Button
        variant="secondary"
        isCompact
        label={t('common.cancel')}
        onPress={onCancel}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
