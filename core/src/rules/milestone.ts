import type { LocalDate } from '../schemas/fields';
import { selectPeriod, type DailyHistory } from './aggregation';
import { clampValue, roundValue } from './arithmetic';
import { countDaysBetween, shiftDate } from './localDate';

const MAX_PROJECTION_DAYS = 100 * 365;

export interface MilestoneGoal {
  startValue: number;
  startDate: LocalDate;
  targetValue: number;
  targetDate: LocalDate;
}

export interface MilestoneProgress {
  status: 'active' | 'achieved' | 'missed';
  /** Null unless `status` is active. */
  pace: 'onTrack' | 'behind' | null;
  /** The latest daily value within the milestone's dates, or else its start value. */
  currentValue: number;
  expectedValue: number;
  /** The day on which the pace since the start reaches the target, if it does. */
  projectedDate: LocalDate | null;
  /** The part of the way from the start value to the target, from 0 to 1. */
  completedFraction: number;
  /** The part of the duration that has passed, from 0 to 1. */
  elapsedFraction: number;
}

export function hasValidDuration(goal: MilestoneGoal): boolean {
  return goal.targetDate > goal.startDate;
}

export function hasValidTarget(goal: MilestoneGoal): boolean {
  return goal.targetValue !== goal.startValue;
}

function reachesThreshold(
  goal: MilestoneGoal,
  value: number,
  threshold: number,
): boolean {
  const isIncreasing = goal.targetValue > goal.startValue;
  return isIncreasing ? value >= threshold : value <= threshold;
}

function projectTargetDate(
  startDate: LocalDate,
  elapsedDays: number,
  completedFraction: number,
): LocalDate | null {
  if (elapsedDays <= 0 || completedFraction <= 0) {
    return null;
  }
  const projectedDays = Math.ceil(roundValue(elapsedDays / completedFraction));
  return projectedDays > MAX_PROJECTION_DAYS
    ? null
    : shiftDate(startDate, projectedDays);
}

export function calculateMilestoneProgress(
  goal: MilestoneGoal,
  history: DailyHistory,
  currentDate: LocalDate,
): MilestoneProgress {
  const { startValue, startDate, targetValue, targetDate } = goal;
  const dailyValues = selectPeriod(history, startDate, targetDate);
  const currentValue = dailyValues[0]?.value ?? roundValue(startValue);

  const totalChange = targetValue - startValue;
  const totalDays = countDaysBetween(startDate, targetDate);
  const elapsedDays = countDaysBetween(startDate, currentDate);
  const elapsedFraction = clampValue(elapsedDays / totalDays, 0, 1);
  const expectedValue = roundValue(startValue + totalChange * elapsedFraction);
  const change = currentValue - startValue;
  const completedFraction = clampValue(change / totalChange, 0, 1);

  const progress = {
    pace: null,
    projectedDate: null,
    currentValue,
    expectedValue,
    completedFraction,
    elapsedFraction,
  };
  const isAchieved = dailyValues.some(({ value }) =>
    reachesThreshold(goal, value, targetValue),
  );
  if (isAchieved) {
    return { ...progress, status: 'achieved', completedFraction: 1 };
  }
  if (currentDate > targetDate) {
    return { ...progress, status: 'missed' };
  }
  const isOnTrack = reachesThreshold(goal, currentValue, expectedValue);
  return {
    ...progress,
    status: 'active',
    pace: isOnTrack ? 'onTrack' : 'behind',
    projectedDate: projectTargetDate(startDate, elapsedDays, completedFraction),
  };
}
