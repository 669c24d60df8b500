import { act, screen } from '@testing-library/react-native';
import { v4 as uuidv4 } from 'uuid';
import {
  buildDashboard,
  buildEntry,
  buildMetric,
  DASHBOARD_ID,
  METRIC_ID,
} from '../../../../test/builders';
import { listVisibleValues } from '../../../../test/fixtures/createTrackerFixture';
import {
  fillField,
  pressButton,
  selectOption,
} from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';

function renderNewMetric() {
  return renderApp({
    rows: { dashboards: [buildDashboard()] },
    path: `metric-editor?dashboardId=${DASHBOARD_ID}`,
  });
}

function renderWeight(
  metric = {},
  path = `metric-editor?metricId=${METRIC_ID}`,
) {
  return renderApp({
    rows: {
      dashboards: [
        buildDashboard(),
        buildDashboard({ id: uuidv4(), name: 'Body', sortIndex: 2048 }),
      ],
      metrics: [buildMetric(metric)],
      entries: [buildEntry({ value: 74.2 })],
    },
    path,
  });
}

function getTrackedMetric(services) {
  return services.tracker.store.getState().trackedMetrics[0];
}

it('creates a metric with every setting', async () => {
  const { services } = await renderNewMetric();

  await fillField('Name', ' Coffee ');
  await fillField('Unit', 'cups');
  await pressButton('Decrease Decimals');
  await selectOption('Sum');
  await fillField('Target to', '3');
  await selectOption('Lower');
  await pressButton('Save');

  expect(getTrackedMetric(services).metric).toMatchObject({
    name: 'Coffee',
    unit: 'cups',
    decimals: 0,
    aggregation: 'sum',
    rangeMin: null,
    rangeMax: 3,
    higherIsBetter: false,
    source: 'manual',
  });
});

it('explains the selected aggregation with an example', async () => {
  await renderNewMetric();

  await selectOption('Sum');

  expect(
    screen.getByText('Drink 250, then 500: the day shows 750.'),
  ).toBeOnTheScreen();
});

it.each([
  ['Name', ' ', 'Fill in this field.'],
  ['Unit', 'x'.repeat(21), 'Use at most 20 characters.'],
  ['Target from', '6:45', 'That is not a number. Enter one like 72.5.'],
  ['Target from', '80', 'The lower limit must not be above the upper limit.'],
])('rejects %s "%s"', async (label, text, expectedError) => {
  await renderWeight({ rangeMax: 75 });

  await fillField(label, text);
  await pressButton('Save');

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

it('clears the range error when the upper limit is raised', async () => {
  await renderWeight({ rangeMax: 75 });
  await fillField('Target from', '80');
  await pressButton('Save');
  const error = await screen.findByText(/^The lower limit/);

  await fillField('Target to', '85');

  expect(error).not.toBeOnTheScreen();
});

it('makes a limit negative with the sign toggle', async () => {
  const { services } = await renderWeight({ rangeMin: 3.5 });

  await pressButton('Change the sign of Target from');
  await pressButton('Save');

  expect(getTrackedMetric(services).metric.rangeMin).toBe(-3.5);
});

it('keeps the precision of an untouched limit', async () => {
  const { services } = await renderWeight({ rangeMax: 61.9000015 });

  await fillField('Name', 'Mass');
  await pressButton('Save');

  expect(getTrackedMetric(services).metric).toMatchObject({
    name: 'Mass',
    rangeMax: 61.9000015,
  });
});

it('keeps a field that changed elsewhere while the editor was open', async () => {
  const { services } = await renderWeight();
  act(() => services.tracker.updateMetric(METRIC_ID, { decimals: 3 }));

  await fillField('Name', 'Mass');
  await pressButton('Save');

  expect(getTrackedMetric(services).metric).toMatchObject({
    name: 'Mass',
    decimals: 3,
  });
});

it('removes the source error once the corrected form is saved', async () => {
  await renderWeight();
  await selectOption('A service');
  await pressButton('Save');
  await screen.findAllByText(/^Choose what to import/);

  await selectOption('Me');
  await pressButton('Save');

  expect(screen.queryByText(/^Choose what to import/)).toBeNull();
});

it('shows no conversion warning for the first unit of a metric', async () => {
  await renderWeight({ unit: '' });

  await fillField('Unit', 'kg');

  expect(screen.queryByText(/^Changing the unit/)).toBeNull();
});

it('says that a new unit converts nothing, and converts nothing', async () => {
  const { services } = await renderWeight();

  await fillField('Unit', 'lb');
  await screen.findByText(/^Changing the unit does not convert your values/);
  await pressButton('Save');

  expect(listVisibleValues(services)).toEqual([74.2]);
});

it('moves a metric to another dashboard', async () => {
  const { services } = await renderWeight();

  await pressButton('Dashboard, Fitness');
  await selectOption('Body');
  await pressButton('Save');

  expect(getTrackedMetric(services).dashboard.name).toBe('Body');
});

it('asks for a new dashboard when the chosen one is deleted meanwhile', async () => {
  const { services } = await renderNewMetric();
  await fillField('Name', 'Coffee');
  await act(async () => services.tracker.deleteDashboard(DASHBOARD_ID));

  await fillField('Name of the new dashboard', 'Habits');
  await pressButton('Save');

  expect(getTrackedMetric(services).dashboard.name).toBe('Habits');
});

it('asks before discarding a change', async () => {
  await renderWeight();
  await selectOption('Sum');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('keeps the form when the write fails', async () => {
  const { platform } = await renderWeight();
  await fillField('Name', 'Mass');
  platform.storage.failAfterWrites(0);

  await pressButton('Save');
  await screen.findByText(/could not be saved/);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mass');
});

it('closes the detail of a metric after its confirmed deletion', async () => {
  const { services } = await renderWeight({}, `metrics/${METRIC_ID}`);
  await pressButton('Edit metric');

  await pressButton('Delete metric');
  await pressButton('Delete');

  expect(getTrackedMetric(services)).toBeUndefined();
  expect(screen.getByRole('heading', { name: 'Dashboards' })).toBeOnTheScreen();
});
