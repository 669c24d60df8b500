import { v4 as uuidv4 } from 'uuid';
import {
  buildDailyEntries,
  buildMetric,
  METRIC_ID,
} from '../../../test/builders';
import { createTrackerFixture } from '../../../test/fixtures/createTrackerFixture';
import { createSnapshotBuilder } from '../snapshotBuilder';

const RISING_VALUES = [...Array(7).fill(10), ...Array(7).fill(12)];

function buildSnapshot({ metrics = [buildMetric()], values = [] }) {
  const services = createTrackerFixture({
    metrics,
    entries: buildDailyEntries(values),
  });
  return createSnapshotBuilder(services).buildSnapshot();
}

it('shows the latest value with its unit and range status', () => {
  const { metrics } = buildSnapshot({
    metrics: [buildMetric({ rangeMin: 70, rangeMax: 75 })],
    values: [74, 76],
  });

  expect(metrics[0]).toMatchObject({
    valueText: '76.0',
    unitText: 'kg',
    rangeStatus: 'outside',
  });
});

it('links to the metric', () => {
  expect(buildSnapshot({}).metrics[0].url).toBe(
    `rangeline://metrics/${METRIC_ID}`,
  );
});

it("has the dashboard's color for both themes", () => {
  expect(buildSnapshot({}).metrics[0]).toMatchObject({
    lightColor: '#1F63D6',
    darkColor: '#5B9DFF',
  });
});

it('shows a rise as bad when lower is better', () => {
  const { metrics } = buildSnapshot({
    metrics: [buildMetric({ higherIsBetter: false })],
    values: RISING_VALUES,
  });

  expect(metrics[0].days[0].trend).toEqual({
    direction: 'up',
    sentiment: 'bad',
    text: '20%',
  });
});

it('says that a metric has no values', () => {
  const [{ valueText, unitText, days }] = buildSnapshot({ values: [] }).metrics;

  expect([valueText, unitText, days[0].dayText]).toEqual([
    '–',
    '',
    'No values yet',
  ]);
});

describe('the coming days', () => {
  it('turn "Today" into "Yesterday" and then into the date', () => {
    const [{ days }] = buildSnapshot({ values: [74.2] }).metrics;

    expect(days.slice(0, 3)).toMatchObject([
      { date: '2027-01-09', dayText: 'Today', isValueFromOtherDay: false },
      { date: '2027-01-10', dayText: 'Yesterday', isValueFromOtherDay: true },
      { date: '2027-01-11', dayText: 'Jan 9', isValueFromOtherDay: true },
    ]);
  });

  it('move the trend on until it lapses', () => {
    const [{ days }] = buildSnapshot({ values: RISING_VALUES }).metrics;

    expect(days.map(day => day.trend?.text ?? null)).toEqual([
      '20%',
      '17%',
      '14%',
      '11%',
      '7.7%',
      '5%',
      null,
      null,
    ]);
  });
});

it.each([
  { pinnedNames: ['B', 'E'], expectedNames: ['B', 'E'] },
  {
    pinnedNames: ['B', 'C', 'D', 'E', 'F'],
    expectedNames: ['B', 'C', 'D', 'E'],
  },
  { pinnedNames: [], expectedNames: ['A', 'B', 'C', 'D'] },
])(
  'defaults to $expectedNames when $pinnedNames are pinned',
  ({ pinnedNames, expectedNames }) => {
    const { metrics } = buildSnapshot({
      metrics: ['A', 'B', 'C', 'D', 'E', 'F'].map((name, sortIndex) =>
        buildMetric({
          id: uuidv4(),
          name,
          sortIndex,
          widgetPinned: pinnedNames.includes(name),
        }),
      ),
    });

    expect(
      metrics.filter(metric => metric.isDefault).map(metric => metric.name),
    ).toEqual(expectedNames);
  },
);
