import { fireEventAsync, screen } from '@testing-library/react-native';
import { v4 as uuidv4 } from 'uuid';
import {
  buildDashboard,
  buildMetric,
  DASHBOARD_ID,
} from '../../../../test/builders';
import { fillField, pressButton } from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';
import * as metricTileModule from '../MetricTile';

const tileRenderSpy = jest.spyOn(metricTileModule, 'MetricTile');

function renderGrid() {
  const metrics = ['Weight', 'Steps', 'Sleep'].map((name, sortIndex) =>
    buildMetric({ id: uuidv4(), name, sortIndex }),
  );
  return renderApp({
    rows: { dashboards: [buildDashboard()], metrics },
    path: `dashboards/${DASHBOARD_ID}`,
  });
}

function getTile(name: string) {
  return screen.getByRole('button', { name: `${name}, No values yet` });
}

function listTileNames() {
  return screen
    .getAllByText(/^(Weight|Steps|Sleep)$/)
    .map(text => text.props.children);
}

function runAccessibilityAction(tileName: string, actionName: string) {
  return fireEventAsync(getTile(tileName), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

it('re-renders one tile when a value is saved', async () => {
  await renderGrid();
  await pressButton('Add a value to Steps');
  await fillField('Value', '9000');
  tileRenderSpy.mockClear();

  await pressButton('Save');

  const renderedNames = tileRenderSpy.mock.calls.map(
    ([props]) => props.trackedMetric.metric.name,
  );
  expect(renderedNames).toEqual(['Steps']);
});

it.each([
  ['moveEarlier', ['Steps', 'Weight', 'Sleep']],
  ['moveLater', ['Weight', 'Sleep', 'Steps']],
])(
  'reorders Steps with the screen reader action %s',
  async (actionName, expectedNames) => {
    await renderGrid();

    await runAccessibilityAction('Steps', actionName);

    expect(listTileNames()).toEqual(expectedNames);
  },
);

it.each([
  ['Weight', 'Move later'],
  ['Sleep', 'Move earlier'],
])('offers %s, at an end of the grid, only "%s"', async (tileName, label) => {
  await renderGrid();

  expect(getTile(tileName).props.accessibilityActions).toMatchObject([
    { label },
  ]);
});

it('keeps the order and shows an error when a move cannot be stored', async () => {
  const { platform } = await renderGrid();
  platform.storage.failAfterWrites(0);

  await runAccessibilityAction('Steps', 'moveEarlier');

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(listTileNames()).toEqual(['Weight', 'Steps', 'Sleep']);
});

it('plays a haptic when a long press lifts a tile', async () => {
  const { platform } = await renderGrid();
  const playFeedback = jest.spyOn(platform.haptics, 'playFeedback');

  await fireEventAsync(getTile('Steps'), 'longPress');

  expect(playFeedback).toHaveBeenCalledWith('impact');
});
