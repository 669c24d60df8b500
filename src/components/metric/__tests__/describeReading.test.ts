import { buildHistory, buildMetric } from '../../../../test/builders';
import { createTestFormatter } from '../../../../test/createTestFormatter';
import { describeReading } from '../describeReading';

function describeValues(dailyValues, metricOverrides = {}) {
  return describeReading(
    { metric: buildMetric(metricOverrides), dailyValues },
    createTestFormatter(),
  );
}

it('shows a neutral change since the previous value for weekly logging', () => {
  const dailyValues = [
    { date: '2027-01-09', value: 150 },
    { date: '2027-01-02', value: 100 },
  ];

  expect(describeValues(dailyValues, { decimals: 0 }).change).toMatchObject({
    text: '+50 since Jan 2',
    sentiment: 'neutral',
  });
});

it('shows an arrow without a percentage after a week of zeros', () => {
  const dailyValues = buildHistory([0, 0, ...Array(7).fill(5)]);

  expect(describeValues(dailyValues).change).toMatchObject({
    direction: 'up',
    text: 'Up',
  });
});

it.each([
  ['sum', [750], 'So far today'],
  ['sum', [750, null], 'Yesterday'],
  ['last', [74], 'Today'],
  ['last', [], 'No values yet'],
])(
  'names the day of a "%s" metric with %j as "%s"',
  (aggregation, values, expected) => {
    expect(describeValues(buildHistory(values), { aggregation }).dayText).toBe(
      expected,
    );
  },
);

it('speaks the name, value, day and range status', () => {
  const reading = describeValues(buildHistory([76]), { rangeMax: 75 });

  expect(reading.spokenLabel).toBe('Weight, 76.0 kg, Today, Out of range');
});
