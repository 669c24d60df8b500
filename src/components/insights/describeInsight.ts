import type {
  Insight,
  Metric,
  Milestone,
  Streak,
  Trend,
} from '@rangeline/core';
import type { Formatter } from '../../format/createFormatter';
import type { ColorName } from '../../theme';
import type { IconName } from '../ui';

interface InsightText {
  title: string;
  subtitle: string;
}

export interface InsightDescription {
  icon: IconName;
  color: ColorName;
  /** For a list that covers several metrics. */
  namedText: InsightText;
  /** For the metric's own screen. */
  unnamedText: InsightText;
}

function describeBiggestChange(
  metric: Metric,
  trend: Trend,
  { t, formatPercent, formatValue }: Formatter,
): InsightDescription {
  const direction = trend.direction === 'up' ? 'up' : 'down';
  const titleKey =
    trend.changePercent === null
      ? (`${direction}FromZero` as const)
      : direction;
  const percent = formatPercent(trend.changePercent ?? 0);
  return {
    icon: `arrow-trend-${direction}`,
    color: trend.sentiment === 'good' ? 'success' : 'danger',
    namedText: {
      title: t(`insights.namedChange.${titleKey}`, {
        name: metric.name,
        percent,
      }),
      subtitle: t('insights.namedChange.detail'),
    },
    unnamedText: {
      title: t(`insights.change.${titleKey}`, { percent }),
      subtitle: t('insights.change.detail', {
        current: formatValue(trend.currentAverage, metric),
        previous: formatValue(trend.previousAverage, metric),
      }),
    },
  };
}

function describeStreak(
  metric: Metric,
  { dayCount, startDate, isCapped }: Streak,
  { t, formatNearDate, formatRange }: Formatter,
): InsightDescription {
  const title = isCapped
    ? t('insights.streak.cappedTitle')
    : t('insights.streak.title', { dayCount: String(dayCount) });
  const range = formatRange(metric) ?? '';
  const date = formatNearDate(startDate, 'long');
  return {
    icon: 'fire',
    color: 'orange',
    namedText: { title, subtitle: metric.name },
    unnamedText: {
      title,
      // A capped streak began before its `startDate`.
      subtitle: isCapped ? range : t('insights.streak.detail', { range, date }),
    },
  };
}

function describeMilestoneAtRisk(
  metric: Metric,
  milestone: Milestone,
  { t, formatNearDate, formatValue }: Formatter,
): InsightDescription {
  const title = t('insights.milestone.title');
  const goal = {
    name: metric.name,
    target: formatValue(milestone.targetValue, metric),
    date: formatNearDate(milestone.targetDate),
  };
  return {
    icon: 'flag',
    color: 'warning',
    namedText: { title, subtitle: t('insights.milestone.namedDetail', goal) },
    unnamedText: { title, subtitle: t('insights.milestone.detail', goal) },
  };
}

export function describeInsight(
  insight: Insight,
  formatter: Formatter,
): InsightDescription {
  const { metric } = insight;
  switch (insight.type) {
    case 'biggestChange':
      return describeBiggestChange(metric, insight.trend, formatter);
    case 'streak':
      return describeStreak(metric, insight.streak, formatter);
    case 'milestoneAtRisk':
      return describeMilestoneAtRisk(metric, insight.milestone, formatter);
  }
}

/** Unique among the insights of one list. */
export function getInsightKey(insight: Insight): string {
  return insight.type === 'milestoneAtRisk'
    ? insight.milestone.id
    : insight.type;
}
