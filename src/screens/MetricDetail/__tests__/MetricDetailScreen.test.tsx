import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import {
  buildDailyEntries,
  buildEntry,
  buildMilestone,
  METRIC_ID,
  TODAY,
} from '../../../../test/builders';
import { createTestPlatform } from '../../../../test/createTestPlatform';
import { createTrackerFixture } from '../../../../test/fixtures/createTrackerFixture';
import {
  fillField,
  pressButton,
  selectOption,
} from '../../../../test/interactions';
import { renderMetric } from '../../../../test/fixtures/renderMetric';
import * as rowContentModule from '../ValueRowContent';

// The list of values mounts further rows on a timer, which would run outside `act`.
jest.useFakeTimers();

it('invites the first value of an empty metric', async () => {
  await renderMetric();

  expect(screen.getByText(/Add one, and your chart/)).toBeOnTheScreen();
});

it('leads back to the dashboards when the metric is removed', async () => {
  const { services } = await renderMetric();

  act(() => services.tracker.deleteMetric(METRIC_ID));
  await pressButton('Back to dashboards');

  expect(screen.getByRole('heading', { name: 'Dashboards' })).toBeOnTheScreen();
});

it('shows the change since the previous value and what an arrow needs', async () => {
  await renderMetric({ entries: buildDailyEntries([70, null, 72]) });

  expect(screen.getByText('+2.0 since Jan 7')).toBeOnTheScreen();
  expect(screen.getByText(/A trend arrow needs/)).toBeOnTheScreen();
});

it('shows a green +20% from an average of −10 to −8', async () => {
  await renderMetric({
    metric: { higherIsBetter: true },
    entries: buildDailyEntries([
      -10,
      -10,
      null,
      null,
      null,
      null,
      null,
      -8,
      -8,
    ]),
  });

  expect(screen.getByText('+20% vs last week')).toHaveStyle({
    color: '#08722E',
  });
});

it('changes the chart with the period', async () => {
  await renderMetric({
    entries: [buildEntry({ recordedAt: '2026-12-20T07:30:00.000Z' })],
  });

  await selectOption('7 days');

  expect(screen.getByRole('img', { name: /Chart from/ })).toHaveAccessibleName(
    'Chart from Jan 3 to Jan 9. No values in this period',
  );
});

it('moves the day and the milestone on after midnight', async () => {
  const { platform } = await renderMetric({
    entries: [buildEntry({ value: 75 })],
    milestones: [buildMilestone()],
  });

  platform.clock.setTime('2027-01-10T00:01:00Z');
  await act(async () => platform.lifecycle.enterForeground());

  expect(screen.getByText(/^Yesterday, 7:30/)).toBeOnTheScreen();
  expect(screen.getByText('Expected today 74.9')).toBeOnTheScreen();
});

it('shows a milestone that ended long ago on request', async () => {
  await renderMetric({
    milestones: [
      buildMilestone({ startDate: '2025-01-01', targetDate: '2025-06-01' }),
    ],
  });

  await pressButton('Show 1 earlier milestone');

  expect(screen.getByText('Missed')).toBeOnTheScreen();
});

describe('list of values', () => {
  it('groups the values of a sum metric under their total', async () => {
    await renderMetric({
      metric: { aggregation: 'sum', unit: 'l', rangeMax: 0.3 },
      entries: [
        buildEntry({ value: 0.1, recordedAt: `${TODAY}T07:00:00.000Z` }),
        buildEntry({ value: 0.2, recordedAt: `${TODAY}T09:00:00.000Z` }),
      ],
    });

    expect(
      screen.getByLabelText('Today, 0.3 l, In range, Total of 2 values'),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: '9:00 AM, 0.2 l' }),
    ).toBeOnTheScreen();
  });

  it('shows the time, the origin and the note of a value', async () => {
    await renderMetric({
      entries: [buildEntry({ origin: 'health', note: 'After the run' })],
    });

    expect(
      screen.getByText('7:30 AM · Health · After the run'),
    ).toBeOnTheScreen();
  });

  it('shows a value from June 10, 00:30 in Berlin unchanged in New York', async () => {
    await renderMetric({
      platform: createTestPlatform({
        now: '2026-06-20T12:00:00Z',
        locale: { timeZone: 'America/New_York' },
      }),
      entries: [
        buildEntry({
          recordedAt: '2026-06-09T22:30:00.000Z',
          utcOffsetMinutes: 120,
        }),
      ],
    });

    expect(
      screen.getByRole('button', { name: 'Wed, Jun 10, 74.2 kg, 12:30 AM' }),
    ).toBeOnTheScreen();
  });

  it("re-renders only today's row when today's value is edited", async () => {
    const rowRenderSpy = jest.spyOn(rowContentModule, 'ValueRowContent');
    await renderMetric({ entries: buildDailyEntries([71, 72, 73]) });
    await pressButton(/^Today, /);
    await fillField('Value', '74');
    rowRenderSpy.mockClear();

    await pressButton('Save');

    expect(rowRenderSpy.mock.calls.map(([props]) => props.title)).toEqual([
      'Today',
    ]);
  });

  it('loads 30 more days at its end', async () => {
    await renderMetric({ entries: buildDailyEntries(Array(100).fill(70)) });

    await fireEventAsync(screen.getByText('Values'), 'endReached');

    expect(screen.UNSAFE_getAllByType(FlatList).at(-1).props.data).toHaveLength(
      60,
    );
  });
});

it('reads only the latest two of 24 months to open and to save a value', async () => {
  const { platform } = createTrackerFixture({
    entries: buildDailyEntries(Array(700).fill(70)),
  });
  const getString = jest.spyOn(platform.storage.entries, 'getString');

  await renderMetric({ platform });
  await pressButton('Add value');
  await fillField('Value', '71');
  await pressButton('Save');

  const months = getString.mock.calls.flatMap(
    ([key]) => key.match(/\/(\d{4}-\d\d)$/)?.[1] ?? [],
  );
  expect(new Set(months)).toEqual(new Set(['2027-01', '2026-12']));
});
