import { act, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  buildDashboard,
  buildEntry,
  buildMetric,
  METRIC_ID,
} from '../../../../test/builders';
import { pressButton, toggleSwitch } from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';

// A virtualized list renders on a timer, which would fire outside `act`.
jest.useFakeTimers();

const path = 'widgets';
const rows = {
  dashboards: [buildDashboard()],
  metrics: [
    buildMetric({ name: 'Weight', rangeMax: 75 }),
    buildMetric({
      id: '00000000-0000-4000-8000-00000000a002',
      name: 'Sleep',
      sortIndex: 2048,
    }),
  ],
  entries: [buildEntry({ value: 74.2 })],
};

function getPreview(label) {
  return within(screen.getByLabelText(label));
}

it('opens from Settings', async () => {
  await renderApp({ rows, path: 'settings' });

  await pressButton(/Widgets/);

  expect(screen.getByText('Pinned metrics')).toBeOnTheScreen();
});

it.each(['Small widget', 'Medium widget'])(
  'previews the first metric in the %s',
  async label => {
    await renderApp({ rows, path });

    expect(
      getPreview(label).getByLabelText('Weight, 74.2 kg, Today, In range'),
    ).toBeOnTheScreen();
  },
);

it('previews a metric once it is pinned', async () => {
  await renderApp({ rows, path });

  await toggleSwitch('Pin Sleep');

  expect(getPreview('Small widget').getByText('Sleep')).toBeOnTheScreen();
});

it("makes a pinned metric the home screen's default", async () => {
  const { platform } = await renderApp({ rows, path });

  await toggleSwitch('Pin Sleep');
  platform.lifecycle.enterBackground();

  expect(JSON.parse(platform.widgets.snapshots.at(-1)).metrics).toMatchObject([
    { name: 'Weight', isDefault: false },
    { name: 'Sleep', isDefault: true },
  ]);
});

it.each([
  ['android', /Drag the size/],
  ['ios', /tap Edit Widget/],
])('explains how to add a widget on %s', async (system, expectedText) => {
  await renderApp({ rows, path });
  jest.replaceProperty(Platform, 'OS', system);

  await pressButton('How to add a widget');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('asks for a metric when there is none', async () => {
  await renderApp({ path });

  expect(screen.getByText('Nothing to show yet')).toBeOnTheScreen();
});

describe('a tap on a widget while the app runs', () => {
  const metricPath = `metrics/${METRIC_ID}`;

  it('closes a sheet that covers the metric', async () => {
    const { platform } = await renderApp({ rows, path: metricPath });
    await pressButton('Add value');

    await act(async () =>
      platform.links.receiveUrl(`rangeline://${metricPath}`),
    );

    expect(
      screen.queryByText('Save', { includeHiddenElements: true }),
    ).toBeNull();
  });

  it('returns to home instead of opening a second one', async () => {
    const { platform } = await renderApp({ rows, path });

    await act(async () => platform.links.receiveUrl('rangeline://'));

    expect(
      screen.getAllByText('Dashboards', { includeHiddenElements: true }),
    ).toHaveLength(1);
  });
});
