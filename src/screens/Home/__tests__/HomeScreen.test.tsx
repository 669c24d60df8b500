import { act, screen } from '@testing-library/react-native';
import {
  buildDailyEntries,
  buildDashboard,
  buildMetric,
} from '../../../../test/builders';
import { pressButton } from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';

function renderHome(weights: (number | null)[]) {
  return renderApp({
    rows: {
      dashboards: [buildDashboard()],
      metrics: [buildMetric({ rangeMin: 70, rangeMax: 75 })],
      entries: buildDailyEntries(weights),
    },
  });
}

it('opens a starter idea as a dashboard whose metrics have no values', async () => {
  await renderApp();

  await pressButton('Start with Money: Savings, Spending, Debt');

  expect(screen.getByRole('heading', { name: 'Money' })).toBeOnTheScreen();
  expect(screen.getAllByText('No values yet')).toHaveLength(3);
});

it('shows an error when a starter idea cannot be stored', async () => {
  const { platform } = await renderApp();
  platform.storage.failAfterWrites(0);

  await pressButton(/^Start with Money/);

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
});

it('opens a dashboard from its card', async () => {
  await renderHome([76]);

  await pressButton('Fitness, 1 off target');

  expect(screen.getByRole('heading', { name: 'Fitness' })).toBeOnTheScreen();
});

it('opens a metric from its reading', async () => {
  await renderHome([76]);

  await pressButton('Weight, 76.0 kg, Today, Out of range');

  expect(screen.getByRole('heading', { name: 'Weight' })).toBeOnTheScreen();
});

it('opens a metric from its insight', async () => {
  await renderHome([74, 74, 74]);

  await pressButton(/3 days in range/);

  expect(screen.getByRole('heading', { name: 'Weight' })).toBeOnTheScreen();
});

it("shows no day beside today's value", async () => {
  await renderHome([74]);

  expect(screen.getByRole('button', { name: /^Weight/ })).toHaveTextContent(
    'Weight74.0kg',
  );
});

it('shows the day of an older value', async () => {
  await renderHome([74, null, null, null]);

  expect(screen.getByText('Jan 6')).toBeOnTheScreen();
});

it('reports unreadable data until the alert is dismissed', async () => {
  const { services } = await renderHome([74]);
  await act(async () => services.storageAlert.reportUnreadableData());
  expect(screen.getByText(/could not be read/)).toBeOnTheScreen();

  await pressButton('Close');

  expect(screen.queryByText(/could not be read/)).toBeNull();
});
