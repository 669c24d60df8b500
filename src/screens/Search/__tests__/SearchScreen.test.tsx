import type { Metric } from '@rangeline/core';
import { screen } from '@testing-library/react-native';
import { v4 as uuidv4 } from 'uuid';
import { buildDashboard, buildMetric } from '../../../../test/builders';
import { fillField, pressButton } from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';

// The list mounts further rows on a timer, which would run outside `act`.
jest.useFakeTimers();

const KITCHEN = buildDashboard({
  id: uuidv4(),
  name: 'Kitchen',
  sortIndex: 2048,
});
const METRICS = [
  { name: 'Weight', unit: 'kg' },
  { name: 'Flour', unit: 'kg', dashboardId: KITCHEN.id },
  { name: 'Café', unit: 'cups', dashboardId: KITCHEN.id },
];

function renderSearch(metricFields: Partial<Metric>[] = METRICS) {
  const metrics = metricFields.map((fields, sortIndex) =>
    buildMetric({ id: uuidv4(), sortIndex, ...fields }),
  );
  return renderApp({
    path: 'search',
    rows: { dashboards: [buildDashboard(), KITCHEN], metrics },
  });
}

function listResultNames() {
  return screen
    .queryAllByText(/^(Weight|Flour|Café)$/)
    .map(text => text.props.children);
}

it.each([
  ['', ['Weight', 'Flour', 'Café']],
  ['WEI', ['Weight']],
  ['kg', ['Weight', 'Flour']],
  ['cafe', ['Café']],
  [' flour ', ['Flour']],
])(
  'lists the matches of "%s" from every dashboard',
  async (query, expectedNames) => {
    await renderSearch();

    await fillField('Search metrics', query);

    expect(listResultNames()).toEqual(expectedNames);
  },
);

it('opens the chosen metric', async () => {
  await renderSearch();

  await pressButton('Flour, No values yet, Kitchen');

  expect(screen.getByRole('heading', { name: 'Flour' })).toBeOnTheScreen();
});

it('names a query that has no match', async () => {
  await renderSearch();

  await fillField('Search metrics', 'tea');

  expect(screen.getByText('Nothing matches “tea”')).toBeOnTheScreen();
});

it.each(['Clear search', 'Show all metrics'])(
  'clears the query with "%s"',
  async buttonName => {
    await renderSearch();
    await fillField('Search metrics', 'tea');

    await pressButton(buttonName);

    expect(listResultNames()).toEqual(['Weight', 'Flour', 'Café']);
  },
);

it('says when there are no metrics', async () => {
  await renderSearch([]);

  expect(screen.getByText('Nothing to search yet')).toBeOnTheScreen();
});

it('mounts only the first rows of 200 results', async () => {
  await renderSearch(Array(200).fill({ name: 'Weight' }));

  expect(listResultNames()).toHaveLength(10);
});
