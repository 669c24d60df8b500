import { generateInsights, type InsightSource } from '@rangeline/core';
import {
  buildHistory,
  buildMetric,
  buildMilestone,
  TODAY,
} from '../../../../test/builders';
import { createTestFormatter } from '../../../../test/createTestFormatter';
import { describeInsight } from '../describeInsight';

function describeFirstInsight(source: Partial<InsightSource>) {
  const [insight] = generateInsights(
    [{ metric: buildMetric(), milestones: [], dailyValues: [], ...source }],
    TODAY,
  );
  return describeInsight(insight, createTestFormatter());
}

function buildTwoWeeks(previousValue: number, currentValue: number) {
  return buildHistory([
    ...Array(7).fill(previousValue),
    ...Array(7).fill(currentValue),
  ]);
}

it('describes a fall as good when lower is better', () => {
  const description = describeFirstInsight({
    metric: buildMetric({ higherIsBetter: false }),
    dailyValues: buildTwoWeeks(80, 76),
  });

  expect(description).toEqual({
    icon: 'arrow-trend-down',
    color: 'success',
    namedText: {
      title: 'Weight down 5%',
      subtitle: 'Your biggest change this week',
    },
    unnamedText: {
      title: 'Down 5% this week',
      subtitle: 'Average 76.0 kg, from 80.0 kg',
    },
  });
});

it('describes a rise as bad when lower is better', () => {
  const description = describeFirstInsight({
    metric: buildMetric({ higherIsBetter: false }),
    dailyValues: buildTwoWeeks(76, 80),
  });

  expect(description).toMatchObject({
    icon: 'arrow-trend-up',
    color: 'danger',
  });
});

it('omits the percentage of a change from 0', () => {
  const { namedText } = describeFirstInsight({
    dailyValues: buildTwoWeeks(0, 5),
  });

  expect(namedText.title).toBe('Weight went up');
});

it('describes a streak with its range and first day', () => {
  const { unnamedText } = describeFirstInsight({
    metric: buildMetric({ rangeMin: 70, rangeMax: 75 }),
    dailyValues: buildHistory([76, 75, 74, 74]),
  });

  expect(unnamedText).toEqual({
    title: '3 days in range',
    subtitle: '70–75 kg since January 7',
  });
});

it('omits the first day of a streak longer than a year', () => {
  const { unnamedText } = describeFirstInsight({
    metric: buildMetric({ rangeMin: 70, rangeMax: 75 }),
    dailyValues: buildHistory(Array(400).fill(74)),
  });

  expect(unnamedText).toEqual({
    title: 'Over a year in range',
    subtitle: '70–75 kg',
  });
});

it('describes a milestone at risk with its target', () => {
  const { namedText } = describeFirstInsight({
    milestones: [buildMilestone({ targetValue: 70, targetDate: '2027-02-28' })],
    dailyValues: buildHistory([79]),
  });

  expect(namedText).toEqual({
    title: 'Milestone at risk',
    subtitle: 'Weight: 70.0 kg by Feb 28',
  });
});
