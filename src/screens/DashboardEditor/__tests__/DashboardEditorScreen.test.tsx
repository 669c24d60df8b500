import { screen, within } from '@testing-library/react-native';
import { v4 as uuidv4 } from 'uuid';
import {
  buildDashboard,
  buildMetric,
  DASHBOARD_ID,
} from '../../../../test/builders';
import {
  fillField,
  pressButton,
  selectOption,
} from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';
import { IconTile } from '../../../components/ui';

const NEW_PATH = 'dashboard-editor';
const EDIT_PATH = `dashboard-editor?dashboardId=${DASHBOARD_ID}`;

async function renderEditor(path: string) {
  const { platform, services } = await renderApp({
    path,
    rows: {
      dashboards: [
        buildDashboard({ name: 'Fitness', sortIndex: 1024 }),
        buildDashboard({ id: uuidv4(), name: 'Money', sortIndex: 2048 }),
      ],
      metrics: [buildMetric(), buildMetric({ id: uuidv4(), name: 'Steps' })],
    },
  });
  const { tracker } = services;
  const listNames = () =>
    tracker.store.getState().dashboards.map(({ name }) => name);
  return { platform, tracker, listNames };
}

it('previews the name, color and symbol before they are saved', async () => {
  await renderEditor(NEW_PATH);

  await fillField('Name', 'Garden');
  await selectOption('Lime');
  await selectOption('Seedling');

  const preview = within(screen.getByLabelText('Preview of Garden'));
  expect(preview.UNSAFE_getByType(IconTile).props).toMatchObject({
    color: 'lime',
    icon: 'seedling',
  });
});

it('counts the characters of the name', async () => {
  await renderEditor(NEW_PATH);

  await fillField('Name', 'Garden');

  expect(screen.getByText('6/40')).toBeOnTheScreen();
});

it.each([
  ['   ', 'Fill in this field.'],
  ['x'.repeat(41), 'Use at most 40 characters.'],
])('rejects the name "%s"', async (name, expectedMessage) => {
  await renderEditor(NEW_PATH);

  await fillField('Name', name);
  await pressButton('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('saves a trimmed name, a color and one of the further symbols', async () => {
  const { tracker } = await renderEditor(EDIT_PATH);

  await fillField('Name', ' Races ');
  await selectOption('Red');
  await pressButton('More symbols');
  await selectOption('Trophy');
  await pressButton('Save');

  expect(tracker.store.getState().dashboards[0]).toMatchObject({
    name: 'Races',
    color: 'red',
    symbol: 'trophy',
  });
});

it('moves a dashboard to a later position', async () => {
  const { listNames } = await renderEditor(EDIT_PATH);

  await pressButton('Increase Position');
  await pressButton('Save');

  expect(listNames()).toEqual(['Money', 'Fitness']);
});

it('inserts a new dashboard at the chosen position', async () => {
  const { listNames } = await renderEditor(NEW_PATH);

  await fillField('Name', 'Garden');
  await pressButton('Decrease Position');
  await pressButton('Save');

  expect(listNames()).toEqual(['Fitness', 'Garden', 'Money']);
});

it.each([0, 1])(
  'creates one dashboard when Save is repeated after a failure at write %i',
  async writeCount => {
    const { platform, listNames } = await renderEditor(NEW_PATH);
    await fillField('Name', 'Garden');
    await pressButton('Decrease Position');
    platform.storage.failAfterWrites(writeCount);
    await pressButton('Save');

    platform.storage.stopFailing();
    await pressButton('Save');

    expect(listNames()).toEqual(['Fitness', 'Garden', 'Money']);
  },
);

it('asks before it discards a change', async () => {
  await renderEditor(EDIT_PATH);
  await selectOption('Red');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('says what a deletion removes', async () => {
  await renderEditor(EDIT_PATH);

  await pressButton('Delete dashboard');

  expect(screen.getByText(/Its 2 metrics will be deleted/)).toBeOnTheScreen();
});

it('keeps the dashboard when the deletion is canceled', async () => {
  const { listNames } = await renderEditor(EDIT_PATH);

  await pressButton('Delete dashboard');
  await pressButton('Cancel');

  expect(listNames()).toEqual(['Fitness', 'Money']);
});

it('returns home without the dashboard and its metrics after a deletion', async () => {
  await renderEditor(EDIT_PATH);

  await pressButton('Delete dashboard');
  await pressButton('Delete');

  expect(screen.getByText('Money')).toBeOnTheScreen();
  expect(screen.queryByText(/Fitness|Weight|Steps/)).toBeNull();
});
