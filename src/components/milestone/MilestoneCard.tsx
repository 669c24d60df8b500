import type { MilestoneGoal } from '@rangeline/core';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useFormatter } from '../../store/hooks';
import type { TrackedMetric } from '../../store/tracker';
import { resolvePaletteColor, spacing, useIsLargeText } from '../../theme';
import {
  Badge,
  Card,
  ProgressBar,
  Text,
  Touchable,
  type IconName,
  type Tone,
} from '../ui';
import type { TextProps } from '../ui/Text';
import { describeMilestone, type MilestoneState } from './describeMilestone';

const STATE_BADGES: Record<MilestoneState, { tone: Tone; icon: IconName }> = {
  onTrack: { tone: 'success', icon: 'check' },
  behind: { tone: 'warning', icon: 'triangle-exclamation' },
  achieved: { tone: 'success', icon: 'trophy' },
  missed: { tone: 'danger', icon: 'xmark' },
};

function ScaleText({ align, children }: TextProps): ReactElement {
  return (
    <Text
      variant="caption"
      color="textMuted"
      align={useIsLargeText() ? undefined : align}
      style={styles.scaleText}
    >
      {children}
    </Text>
  );
}

interface MilestoneCardProps {
  trackedMetric: TrackedMetric;
  milestone: MilestoneGoal;
  /** Without it, the card is not a button. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function MilestoneCard({
  trackedMetric,
  milestone,
  onPress,
  style,
}: MilestoneCardProps): ReactElement {
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  const description = useMemo(
    () => describeMilestone(milestone, trackedMetric, formatter),
    [milestone, trackedMetric, formatter],
  );
  const { progress, state } = description;
  const dashboardColor = resolvePaletteColor(trackedMetric.dashboard.color);

  const card = (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={[styles.texts, isLargeText && styles.fullWidth]}>
          <Text weight="medium">{description.title}</Text>
          <Text variant="caption" color="textMuted">
            {description.subtitle}
          </Text>
        </View>
        <Badge label={description.stateText} {...STATE_BADGES[state]} />
      </View>
      <ProgressBar
        label={formatter.t('milestone.progress')}
        fraction={progress.completedFraction}
        markerFraction={
          progress.status === 'active' ? progress.elapsedFraction : undefined
        }
        color={state === 'missed' ? 'neutral' : dashboardColor}
      />
      <View style={!isLargeText && styles.scale}>
        <ScaleText>{description.startText}</ScaleText>
        {description.expectedText !== null && (
          <ScaleText align="center">{description.expectedText}</ScaleText>
        )}
        <ScaleText align="right">{description.targetText}</ScaleText>
      </View>
    </Card>
  );

  return onPress ? (
    <Touchable
      aria-label={description.spokenLabel}
      onPress={() => onPress()}
      style={style}
    >
      {card}
    </Touchable>
  ) : (
    <View accessible aria-label={description.spokenLabel} style={style}>
      {card}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  texts: { flexGrow: 1, flexBasis: 130 },
  fullWidth: { flexBasis: '100%' },
  scale: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  scaleText: { flexShrink: 1 },
});
