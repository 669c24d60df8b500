import { act, screen } from '@testing-library/react-native';
import { v4 as uuidv4 } from 'uuid';
import { buildDashboard, buildMetric, METRIC_ID } from '../../../test/builders';
import { fillField, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import {
  PHONE_SIZE,
  setWindowSize,
  TABLET_SIZE,
} from '../../../test/windowSize';

const MONEY = buildDashboard({ id: uuidv4(), name: 'Money', sortIndex: 2048 });
const rows = {
  dashboards: [buildDashboard({ name: 'Fitness' }), MONEY],
  metrics: [buildMetric({ name: 'Savings', dashboardId: MONEY.id })],
};

function getSelectedRow() {
  return screen.getByRole('button', { selected: true });
}

beforeEach(() => setWindowSize(TABLET_SIZE));

it('shows the first dashboard beside the sidebar from 700 points', async () => {
  setWindowSize({ width: 700, height: 1000 });

  await renderApp({ rows });

  expect(getSelectedRow()).toHaveAccessibleName(/^Fitness/);
  expect(screen.getByRole('heading', { name: 'Fitness' })).toBeOnTheScreen();
});

it('shows the empty state in the pane when there is no dashboard', async () => {
  await renderApp();

  expect(screen.getByText('Track what matters')).toBeOnTheScreen();
});

it('selects the dashboard of a linked metric', async () => {
  await renderApp({ rows, path: `metrics/${METRIC_ID}` });

  expect(getSelectedRow()).toHaveAccessibleName(/^Money/);
});

it('selects a new dashboard', async () => {
  await renderApp({ rows });

  await pressButton('New dashboard');
  await fillField('Name', 'Garden');
  await pressButton('Save');

  expect(getSelectedRow()).toHaveAccessibleName(/^Garden/);
});

it("returns from the sidebar's screens to the selected dashboard", async () => {
  await renderApp({ rows });
  await pressButton(/^Money/);
  await pressButton('Search metrics');
  await pressButton('Settings');

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Money' })).toBeOnTheScreen();
});

it('leaves a changed form for a sidebar row only after a confirmation', async () => {
  await renderApp({ rows, path: 'dashboard-editor' });
  await fillField('Name', 'Garden');

  await pressButton(/^Money/);
  await pressButton('Discard');

  expect(screen.getByRole('heading', { name: 'Money' })).toBeOnTheScreen();
});

it('keeps the open dashboard when the window narrows', async () => {
  await renderApp({ rows });
  await pressButton(/^Money/);

  await act(async () => setWindowSize(PHONE_SIZE));

  expect(screen.getByRole('heading', { name: 'Money' })).toBeOnTheScreen();
  expect(screen.queryByText('Fitness')).toBeNull();
});

it('keeps typed text when the window narrows and widens', async () => {
  await renderApp({ rows, path: 'dashboard-editor' });
  await fillField('Name', 'Garden');

  await act(async () => setWindowSize(PHONE_SIZE));
  await act(async () => setWindowSize(TABLET_SIZE));

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Garden');
});
