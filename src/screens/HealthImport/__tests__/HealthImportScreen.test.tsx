import { fireEventAsync, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import {
  buildMetric,
  DASHBOARD_ID,
  METRIC_ID,
} from '../../../../test/builders';
import {
  buildHealthMetric,
  buildSample,
  createHealthFixture,
} from '../../../../test/fixtures/createHealthFixture';
import { listVisibleValues } from '../../../../test/fixtures/createTrackerFixture';
import { pressButton, selectOption } from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';

const DASHBOARD_PATH = `dashboards/${DASHBOARD_ID}`;

/** The store has 4,300 steps and a weight of 74.2 kg for today. */
async function renderHealth({
  path = 'health',
  metric = buildHealthMetric(),
  isLinked = true,
  settings = {},
} = {}) {
  const { device, health, healthImport } = createHealthFixture([metric]);
  health.addSample('steps', buildSample(4300, '2027-01-09T08:00Z'));
  health.addSample('weight', buildSample(74.2, '2027-01-09T07:00Z'));
  health.updateSettings(settings);
  if (isLinked) {
    await healthImport.linkMetric(METRIC_ID);
  }
  const { services } = await renderApp({ platform: device.platform, path });
  return { health, services };
}

it('opens from the Settings row, which counts the links', async () => {
  await renderHealth({ path: 'settings' });
  await screen.findByText('1 linked');

  await pressButton('Health import');

  expect(await screen.findByText('Active')).toBeOnTheScreen();
  expect(screen.getAllByText('Last import just now')).toHaveLength(2);
});

it('links an existing metric in its own unit from the metric editor', async () => {
  const { services } = await renderHealth({
    path: `metric-editor?metricId=${METRIC_ID}`,
    metric: buildMetric({ unit: 'lb' }),
    isLinked: false,
  });

  await selectOption('Health');
  await selectOption(/^Weight/);
  await pressButton('Save');

  expect(listVisibleValues(services)).toEqual([163.583]);
});

it('keeps the unit of a steps metric that was linked in another language', async () => {
  await renderHealth({
    metric: buildHealthMetric('steps', { unit: 'Schritte' }),
  });

  expect(await screen.findByText('Fitness › My steps')).toBeOnTheScreen();
});

it('imports on pull to refresh', async () => {
  const { health } = await renderHealth();
  await screen.findByText('4,300');
  health.addSample('steps', buildSample(700, '2027-01-09T09:00Z'));

  await fireEventAsync(
    screen.UNSAFE_getAllByType(RefreshControl).at(-1),
    'refresh',
  );

  expect(await screen.findByText('5,000')).toBeOnTheScreen();
});

it('shows "No access" on the tile', async () => {
  await renderHealth({
    path: DASHBOARD_PATH,
    settings: { deniedTypes: ['steps'] },
  });

  expect(await screen.findByText('No access')).toBeOnTheScreen();
});

it.each([
  ['Allow access', { deniedTypes: ['steps'] }],
  ['Try again', { failingTypes: ['steps'] }],
])('imports after "%s"', async (actionLabel, settings) => {
  const { health } = await renderHealth({ settings });
  await screen.findByText(actionLabel);
  health.updateSettings({ deniedTypes: [], failingTypes: [] });

  await pressButton(actionLabel);

  expect(await screen.findByText('4,300')).toBeOnTheScreen();
});

it.each([
  ['Allow access', 'settings', { deniedTypes: ['steps'] }],
  [
    'Open Apple Health',
    'settings',
    { deniedTypes: ['steps'], kind: 'appleHealth' },
  ],
  ['Open Google Play', 'update', { availability: 'updateRequired' }],
])(
  '"%s" opens the %s page of a store with %j',
  async (actionLabel, expectedPage, settings) => {
    const { health } = await renderHealth({ settings });

    await pressButton(actionLabel);

    expect(health.openedPages).toEqual([expectedPage]);
  },
);

it('lists the types once an unavailable store is available', async () => {
  const { health } = await renderHealth({
    settings: { availability: 'unavailable' },
  });
  await screen.findByText('Health Connect is not available');
  health.updateSettings({ availability: 'available' });

  await pressButton('Check again');

  expect(
    await screen.findByRole('button', { name: 'Track Sleep' }),
  ).toBeOnTheScreen();
});

describe('a metric that was linked on another device', () => {
  it.each(['health', `metrics/${METRIC_ID}`])(
    'says so at %s and imports on this device',
    async path => {
      const { services } = await renderHealth({ path, isLinked: false });
      await screen.findByText(/linked on another device/);

      await pressButton('Import on this device');

      expect(listVisibleValues(services)).toEqual([4300]);
    },
  );

  it('has no notice on its tile', async () => {
    await renderHealth({ path: DASHBOARD_PATH, isLinked: false });
    await screen.findByText('My steps');

    expect(screen.queryByText('Other device')).toBeNull();
  });
});
