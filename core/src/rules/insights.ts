import type { LocalDate } from '../schemas/fields';
import type { Metric } from '../schemas/metric';
import type { Milestone } from '../schemas/milestone';
import type { DailyHistory } from './aggregation';
import {
  calculateMilestoneProgress,
  type MilestoneProgress,
} from './milestone';
import { findStreak, type Streak } from './streak';
import { calculateTrend, type Trend } from './trend';

export interface InsightSource {
  metric: Metric;
  /** The metric's live milestones. */
  milestones: readonly Milestone[];
  dailyValues: DailyHistory;
}

export type Insight =
  | { type: 'biggestChange'; metric: Metric; trend: Trend }
  | { type: 'streak'; metric: Metric; streak: Streak }
  | {
      type: 'milestoneAtRisk';
      metric: Metric;
      milestone: Milestone;
      progress: MilestoneProgress;
    };

function findBiggestChange(
  sources: readonly InsightSource[],
  currentDate: LocalDate,
): Insight | null {
  let insight: Insight | null = null;
  let maxPercent = -1;
  for (const { metric, dailyValues } of sources) {
    const trend = calculateTrend(
      dailyValues,
      metric.higherIsBetter,
      currentDate,
    );
    const absolutePercent = Math.abs(trend?.changePercent ?? 0);
    if (trend && trend.direction !== 'flat' && absolutePercent > maxPercent) {
      insight = { type: 'biggestChange', metric, trend };
      maxPercent = absolutePercent;
    }
  }
  return insight;
}

function findLongestStreak(
  sources: readonly InsightSource[],
  currentDate: LocalDate,
): Insight | null {
  let insight: Insight | null = null;
  let maxDayCount = 0;
  for (const { metric, dailyValues } of sources) {
    const streak = findStreak(dailyValues, metric, currentDate);
    if (streak?.isCapped) {
      return { type: 'streak', metric, streak };
    }
    if (streak && streak.dayCount > maxDayCount) {
      insight = { type: 'streak', metric, streak };
      maxDayCount = streak.dayCount;
    }
  }
  return insight;
}

function findMilestonesAtRisk(
  { metric, milestones, dailyValues }: InsightSource,
  currentDate: LocalDate,
): Insight[] {
  return milestones
    .filter(milestone => milestone.targetDate >= currentDate)
    .map(milestone => ({
      type: 'milestoneAtRisk' as const,
      metric,
      milestone,
      progress: calculateMilestoneProgress(milestone, dailyValues, currentDate),
    }))
    .filter(({ progress }) => progress.pace === 'behind');
}

/** Returns the biggest change, the longest streak and every milestone at risk. */
export function generateInsights(
  sources: readonly InsightSource[],
  currentDate: LocalDate,
): Insight[] {
  return [
    findBiggestChange(sources, currentDate),
    findLongestStreak(sources, currentDate),
    ...sources.flatMap(source => findMilestonesAtRisk(source, currentDate)),
  ].filter(insight => insight !== null);
}
