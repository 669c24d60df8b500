import {
  clampValue,
  countDaysBetween,
  MAX_DECIMALS,
  type Metric,
  type MilestoneGoal,
} from '@rangeline/core';
import type { Formatter } from '../../format/createFormatter';
import { appendUnit } from '../../format/numberFormatter';

const INTERVAL_DAYS = { day: 1, week: 7, month: 365 / 12 };

function selectInterval(dayCount: number): keyof typeof INTERVAL_DAYS {
  if (dayCount < 2 * INTERVAL_DAYS.week) {
    return 'day';
  }
  return dayCount < 6 * INTERVAL_DAYS.month ? 'week' : 'month';
}

/** The steady change that leads from the start to the target, and its total. */
export function describePace(
  goal: MilestoneGoal,
  { decimals, unit }: Metric,
  { t, formatSignedNumber }: Formatter,
): { title: string; subtitle: string } {
  const totalChange = goal.targetValue - goal.startValue;
  const dayCount = countDaysBetween(goal.startDate, goal.targetDate);
  const interval = selectInterval(dayCount);
  const pace = (totalChange / dayCount) * INTERVAL_DAYS[interval];
  // A slow pace keeps two significant digits, or it could read as 0.
  const significantDecimals = 1 - Math.floor(Math.log10(Math.abs(pace)));
  const paceDecimals = clampValue(significantDecimals, decimals, MAX_DECIMALS);
  return {
    title: t(`milestone.editor.paceTitle.${interval}`, {
      change: appendUnit(formatSignedNumber(pace, paceDecimals), unit),
    }),
    subtitle: t('milestone.editor.paceDetail', {
      change: appendUnit(formatSignedNumber(totalChange, decimals), unit),
      count: dayCount,
    }),
  };
}
