import {
  calculateMilestoneProgress,
  findStreak,
  selectPeriod,
  shiftDate,
  type Metric,
} from '@rangeline/core';
import {
  DEFAULT_PERIOD_DAYS,
  MAX_MILESTONE_COUNT,
  type MetricDetail,
} from '@rangeline/core/assistant';
import type { AssistantContext } from '../AssistantContext';
import { loadDailyValues } from '../data/entryQueries';
import {
  extendHistories,
  extendToStreakStart,
  loadHistories,
} from '../data/histories';
import { loadMetrics, loadMilestones } from '../data/visibleRows';
import { createMetricView, createMilestoneView } from './createViews';
import { getMatchingMetric } from './metricLookup';

async function listMilestones(
  context: AssistantContext,
  metric: Metric,
): Promise<Pick<MetricDetail, 'milestones' | 'isTruncated'>> {
  const allMilestones = await loadMilestones(context, [metric]);
  const milestones = allMilestones.slice(0, MAX_MILESTONE_COUNT);
  const valuesByMilestone = await loadDailyValues(
    context,
    milestones.map(({ startDate, targetDate }) => ({
      metric,
      startDate,
      endDate: targetDate,
    })),
  );
  return {
    milestones: milestones.map((milestone, index) => {
      const progress = calculateMilestoneProgress(
        milestone,
        valuesByMilestone[index],
        context.currentDate,
      );
      return createMilestoneView(milestone, progress);
    }),
    isTruncated: milestones.length < allMilestones.length,
  };
}

export async function getMetric(
  context: AssistantContext,
  reference: string,
): Promise<MetricDetail> {
  const { currentDate } = context;
  const metric = getMatchingMetric(await loadMetrics(context), reference);
  const startDate = shiftDate(currentDate, 1 - DEFAULT_PERIOD_DAYS);

  const [history] = await loadHistories(context, [metric]);
  await extendHistories(context, [history], () => startDate);
  await extendToStreakStart(context, [history]);

  const { dailyValues } = history;
  return {
    ...createMetricView(history, currentDate),
    currentDate,
    streak: findStreak(dailyValues, metric, currentDate),
    recentValues: selectPeriod(dailyValues, startDate, currentDate).reverse(),
    ...(await listMilestones(context, metric)),
  };
}
