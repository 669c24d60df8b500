import {
  buildHistory,
  buildMetric,
  buildMilestone,
  TODAY,
} from '../../../../test/builders';
import { generateInsights } from '../insights';

function buildSource(metricOverrides, values, milestones = []) {
  return {
    metric: buildMetric(metricOverrides),
    dailyValues: buildHistory(values),
    milestones,
  };
}

function buildTwoWeeks(previousValue, currentValue) {
  return [...Array(7).fill(previousValue), ...Array(7).fill(currentValue)];
}

it('reports the largest absolute trend as the biggest change', () => {
  const sources = [
    buildSource({ name: 'Steps' }, buildTwoWeeks(10, 12)),
    buildSource({ name: 'Sleep' }, buildTwoWeeks(10, 7)),
  ];

  expect(generateInsights(sources, TODAY)).toMatchObject([
    { type: 'biggestChange', metric: { name: 'Sleep' } },
  ]);
});

it('does not report a flat trend', () => {
  expect(
    generateInsights([buildSource({}, buildTwoWeeks(100, 100.5))], TODAY),
  ).toEqual([]);
});

it('reports the longest streak', () => {
  const sources = [
    buildSource({ name: 'Steps', rangeMin: 0 }, [1, 1]),
    buildSource({ name: 'Sleep', rangeMin: 0 }, [1, 1, 1]),
  ];

  expect(generateInsights(sources, TODAY)).toMatchObject([
    { type: 'streak', metric: { name: 'Sleep' } },
  ]);
});

it('reports an active milestone that is behind', () => {
  const source = buildSource(
    {},
    [76],
    [buildMilestone({ startValue: 80, targetValue: 70 })],
  );

  expect(generateInsights([source], TODAY)).toMatchObject([
    { type: 'milestoneAtRisk', progress: { expectedValue: 75 } },
  ]);
});

it('does not report a missed milestone', () => {
  const source = buildSource(
    {},
    [76],
    [buildMilestone({ targetDate: '2027-01-08' })],
  );

  expect(generateInsights([source], TODAY)).toEqual([]);
});
