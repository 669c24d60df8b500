import { getZonedDate } from '@rangeline/core';
import { buildHistory, buildMetric, TODAY } from '../../../../test/builders';
import { createTestFormatter } from '../../../../test/createTestFormatter';
import { buildChartModel, findNearestPoint } from '../chartModel';
import { describeChart, describePoint } from '../describeChart';
import { listTimeTicks } from '../timeAxis';

const formatter = createTestFormatter();
const weight = buildMetric();
const water = buildMetric({ aggregation: 'sum', unit: 'ml', decimals: 0 });

function buildConstantHistory(dayCount) {
  return buildHistory(Array(dayCount).fill(70));
}

function listTickLabels(model, width = 290) {
  return listTimeTicks(model.timeAxis, width, formatter).map(
    tick => tick.label,
  );
}

describe('points', () => {
  it('has no bar on the Tuesday between Monday 4 and Wednesday 10', () => {
    const history = buildHistory([4, null, 10], '2027-01-06');

    expect(buildChartModel(water, history, '7D', TODAY)).toMatchObject({
      type: 'bars',
      points: [
        { date: '2027-01-04', value: 4 },
        { date: '2027-01-06', value: 10 },
      ],
    });
  });

  it('places points to scale in time', () => {
    const history = buildHistory([70, 71, null, null, null, null, 72]);

    const { points } = buildChartModel(weight, history, '7D', TODAY);

    expect(points.map(point => point.x)).toEqual([0.5 / 7, 1.5 / 7, 6.5 / 7]);
  });

  it('ends the period tomorrow when a value is dated tomorrow', () => {
    const history = buildHistory([70], '2027-01-10');

    expect(buildChartModel(weight, history, '7D', TODAY)).toMatchObject({
      startDate: '2027-01-04',
      points: [{ date: '2027-01-10' }],
    });
  });

  it('has no points or statistics for a period without values', () => {
    const history = buildHistory([70], '2026-06-01');

    expect(buildChartModel(weight, history, '30D', TODAY)).toMatchObject({
      points: [],
      statistics: null,
    });
  });

  it('finds the recorded day nearest to a position', () => {
    const history = buildHistory([70, null, null, null, null, null, 72]);
    const { points } = buildChartModel(weight, history, '7D', TODAY);

    expect(findNearestPoint(points, 0.6).value).toBe(72);
  });
});

describe('long periods', () => {
  it('averages a week over its recorded days only', () => {
    const history = buildHistory([400, null, 1000]);

    expect(buildChartModel(water, history, '1Y', TODAY).points).toMatchObject([
      { date: '2027-01-04', value: 700 },
    ]);
  });

  it('takes the statistics from the days, not from the averages', () => {
    const history = buildHistory([70, 71, 75]);

    expect(buildChartModel(weight, history, '1Y', TODAY).statistics).toEqual({
      lowest: 70,
      average: 72,
      highest: 75,
    });
  });

  it.each([
    {
      metric: weight,
      dayCount: 100,
      pointCount: 100,
      caption: 'Oct 2 – Jan 9',
    },
    {
      metric: weight,
      dayCount: 1400,
      pointCount: 201,
      caption: 'Weekly averages',
    },
    {
      metric: weight,
      dayCount: 3650,
      pointCount: 121,
      caption: 'Monthly averages',
    },
    {
      metric: weight,
      dayCount: 36500,
      pointCount: 101,
      caption: 'Yearly averages',
    },
    {
      metric: water,
      dayCount: 1095,
      pointCount: 37,
      caption: 'Daily average by month',
    },
  ])(
    'draws $dayCount days as $pointCount points: $caption',
    ({ metric, dayCount, pointCount, caption }) => {
      const model = buildChartModel(
        metric,
        buildConstantHistory(dayCount),
        'all',
        TODAY,
      );

      expect(model.points).toHaveLength(pointCount);
      expect(describeChart(model, metric, formatter).caption).toBe(caption);
    },
  );
});

describe('text', () => {
  it('shows March 24 to 30 once each in Berlin on the day after the clocks change', () => {
    const currentDate = getZonedDate(
      new Date('2026-03-29T22:30:00Z'),
      'Europe/Berlin',
    );

    const model = buildChartModel(weight, [], '7D', currentDate);

    expect([model.startDate, model.endDate]).toEqual([
      '2026-03-24',
      '2026-03-30',
    ]);
    expect(listTickLabels(model).join(' ')).toBe('Tue Wed Thu Fri Sat Sun Mon');
  });

  it.each([
    {
      period: '30D',
      width: 290,
      labels: 'Dec 12, Dec 19, Dec 26, Jan 2, Jan 9',
    },
    { period: '30D', width: 190, labels: 'Dec 20, Dec 30, Jan 9' },
    { period: '1Y', width: 290, labels: 'Mar, May, Jul, Sep, Nov, Jan' },
    { period: 'all', width: 290, labels: '2023, 2024, 2025, 2026, 2027' },
  ])(
    'labels $period at $width points with $labels',
    ({ period, width, labels }) => {
      const model = buildChartModel(
        weight,
        buildConstantHistory(1800),
        period,
        TODAY,
      );

      expect(listTickLabels(model, width).join(', ')).toBe(labels);
    },
  );

  it.each([
    { granularity: 'day', expected: '75.2 kg · Dec 28' },
    { granularity: 'week', expected: '75.2 kg · Week of Dec 28' },
    { granularity: 'month', expected: '75.2 kg · Dec 2026' },
    { granularity: 'year', expected: '75.2 kg · 2026' },
  ])('describes a point as $expected', ({ granularity, expected }) => {
    const point = { date: '2026-12-28', value: 75.2, x: 0, y: 0 };

    expect(describePoint(point, granularity, weight, formatter)).toBe(expected);
  });

  it('summarizes the chart for screen readers', () => {
    const metric = buildMetric({ rangeMin: 70, rangeMax: 75 });
    const model = buildChartModel(metric, buildHistory([72, 74]), '7D', TODAY);

    expect(describeChart(model, metric, formatter).spokenSummary).toBe(
      'Chart from Jan 3 to Jan 9. Lowest 72.0 kg, average 73.0 kg, highest 74.0 kg. Target 70–75 kg',
    );
  });
});
