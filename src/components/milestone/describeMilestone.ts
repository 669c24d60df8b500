import {
  calculateMilestoneProgress,
  type Metric,
  type MilestoneGoal,
  type MilestoneProgress,
} from '@rangeline/core';
import type { Formatter } from '../../format/createFormatter';
import type { TrackedMetric } from '../../store/tracker';

export type MilestoneState = 'onTrack' | 'behind' | 'achieved' | 'missed';

interface MilestoneDescription {
  progress: MilestoneProgress;
  state: MilestoneState;
  stateText: string;
  /** `Weight 70.0 kg by Mar 1` */
  title: string;
  /** The projected date, the remaining difference or the outcome. */
  subtitle: string;
  startText: string;
  /** Null once the milestone has ended. */
  expectedText: string | null;
  targetText: string;
  spokenLabel: string;
}

function getMilestoneState({
  status,
  pace,
}: MilestoneProgress): MilestoneState {
  if (status !== 'active') {
    return status;
  }
  return pace === 'behind' ? 'behind' : 'onTrack';
}

function describeOutlook(
  { targetValue }: MilestoneGoal,
  { status, currentValue, projectedDate }: MilestoneProgress,
  metric: Metric,
  { t, formatNearDate, formatValue }: Formatter,
): string {
  if (status === 'achieved') {
    return t('milestone.reached');
  }
  if (projectedDate) {
    return t('milestone.projectedDate', {
      date: formatNearDate(projectedDate),
    });
  }
  const difference = formatValue(Math.abs(targetValue - currentValue), metric);
  return status === 'missed'
    ? t('milestone.shortfall', { difference })
    : t('milestone.remaining', { difference });
}

export function describeMilestone(
  goal: MilestoneGoal,
  { metric, dailyValues }: Pick<TrackedMetric, 'metric' | 'dailyValues'>,
  formatter: Formatter,
): MilestoneDescription {
  const { t, currentDate } = formatter;
  const progress = calculateMilestoneProgress(goal, dailyValues, currentDate);
  const state = getMilestoneState(progress);
  const stateText = t(`milestone.state.${state}`);
  const title = t('milestone.title', {
    name: metric.name,
    value: formatter.formatValue(goal.targetValue, metric),
    date: formatter.formatNearDate(goal.targetDate),
  });
  const subtitle = describeOutlook(goal, progress, metric, formatter);

  function describeScaleValue(
    key: 'start' | 'expected' | 'target',
    value: number,
  ): string {
    return t(`milestone.${key}`, {
      value: formatter.formatNumber(value, metric.decimals),
    });
  }

  const startText = describeScaleValue('start', goal.startValue);
  const targetText = describeScaleValue('target', goal.targetValue);
  const expectedText =
    progress.status === 'active'
      ? describeScaleValue('expected', progress.expectedValue)
      : null;
  const texts = {
    title,
    stateText,
    subtitle,
    startText,
    expectedText,
    targetText,
  };
  const spokenLabel = Object.values(texts).filter(Boolean).join(', ');
  return { ...texts, progress, state, spokenLabel };
}
