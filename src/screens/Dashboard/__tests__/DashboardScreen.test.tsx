import type { RowSet } from '@rangeline/core';
import { act, screen } from '@testing-library/react-native';
import {
  buildDailyEntries,
  buildDashboard,
  buildMetric,
  buildMilestone,
  DASHBOARD_ID,
  TODAY,
} from '../../../../test/builders';
import { createTestPlatform } from '../../../../test/createTestPlatform';
import { fillField, pressButton } from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';

function renderDashboard(
  rows: Partial<RowSet> = {},
  platform = createTestPlatform(),
) {
  return renderApp({
    platform,
    rows: { dashboards: [buildDashboard()], metrics: [buildMetric()], ...rows },
    path: `dashboards/${DASHBOARD_ID}`,
  });
}

it('invites the first metric when it has none', async () => {
  await renderDashboard({ metrics: [] });

  expect(screen.getByText('Add your first metric')).toBeOnTheScreen();
});

it('leads back home when the open dashboard is deleted', async () => {
  const { services } = await renderDashboard();

  await act(async () => services.tracker.deleteDashboard(DASHBOARD_ID));
  await pressButton('Back to dashboards');

  expect(screen.getByText('Track what matters')).toBeOnTheScreen();
});

describe('a tile', () => {
  it('shows the weekly trend', async () => {
    await renderDashboard({
      entries: buildDailyEntries([10, 10, 12, 12, 12, 12, 12, 12, 12]),
    });

    expect(screen.getByText('20%')).toBeOnTheScreen();
  });

  it('shows the change since the previous value when there is no trend', async () => {
    await renderDashboard({
      entries: buildDailyEntries([74, null, null, 75.5]),
    });

    expect(screen.getByText('+1.5 since Jan 6')).toBeOnTheScreen();
  });

  it('logs a value with its plus', async () => {
    await renderDashboard();

    await pressButton('Add a value to Weight');
    await fillField('Value', '74.2');
    await pressButton('Save');

    expect(
      screen.getByRole('button', { name: /^Weight, 74.2 kg, Today/ }),
    ).toBeOnTheScreen();
  });

  it('has no plus when its metric is imported', async () => {
    await renderDashboard({
      metrics: [buildMetric({ source: 'health', sourceRef: 'weight' })],
    });

    expect(screen.getByText('Weight')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Add a value to Weight')).toBeNull();
  });
});

describe('this week', () => {
  it('lists a streak', async () => {
    await renderDashboard({
      metrics: [buildMetric({ rangeMax: 75 })],
      entries: buildDailyEntries([74, 73]),
    });

    expect(screen.getByText('2 days in range')).toBeOnTheScreen();
  });

  it('lists an active milestone', async () => {
    await renderDashboard({
      milestones: [buildMilestone({ startValue: 80, targetValue: 70 })],
      entries: buildDailyEntries([72]),
    });

    expect(screen.getByText('On track')).toBeOnTheScreen();
  });

  it('omits an achieved milestone', async () => {
    await renderDashboard({
      milestones: [buildMilestone({ startValue: 80, targetValue: 70 })],
      entries: buildDailyEntries([69]),
    });

    expect(screen.queryByText('This week')).toBeNull();
  });
});

describe('staying open past midnight', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function renderAndPassMidnight(rows: Partial<RowSet>) {
    const platform = createTestPlatform({ now: '2027-01-09T23:59:59Z' });
    await renderDashboard(rows, platform);
    platform.clock.setTime('2027-01-10T00:00:00Z');
    await act(async () => jest.advanceTimersByTime(1000));
  }

  it('turns "Today" into "Yesterday"', async () => {
    await renderAndPassMidnight({ entries: buildDailyEntries([74]) });

    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  });

  it('moves the windows of the trend', async () => {
    // The 40 moves into the previous week, whose average becomes 20.
    await renderAndPassMidnight({
      entries: buildDailyEntries([10, 10, 40, 10, 10, 10, 10, 10, 10]),
    });

    expect(screen.getByText('Weight down 50%')).toBeOnTheScreen();
  });

  it('moves the expected value of a milestone', async () => {
    await renderAndPassMidnight({
      milestones: [buildMilestone({ startValue: 80, startDate: TODAY })],
      entries: buildDailyEntries([80]),
    });

    expect(screen.getByText('Behind')).toBeOnTheScreen();
  });

  it('shows the new date on home', async () => {
    await renderAndPassMidnight({});

    await pressButton('Back');

    expect(screen.getByText('Sunday, January 10')).toBeOnTheScreen();
  });
});
