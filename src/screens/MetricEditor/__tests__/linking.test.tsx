import { screen } from '@testing-library/react-native';
import {
  buildDailyEntries,
  buildDashboard,
  buildEntry,
  buildMetric,
  METRIC_ID,
} from '../../../../test/builders';
import { buildLinkedMetric } from '../../../../test/fixtures/connectionBuilders';
import { createConnectionsFixture } from '../../../../test/fixtures/createConnectionsFixture';
import { listVisibleValues } from '../../../../test/fixtures/createTrackerFixture';
import {
  fillField,
  pressButton,
  selectOption,
} from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';

const CONNECTION_PATH = 'connections/demo-scale';
const EDITOR_PATH = `metric-editor?metricId=${METRIC_ID}`;

async function renderConnectedApp(path, metric?, entries = []) {
  const { platform, account } = await createConnectionsFixture();
  const rows = metric && {
    dashboards: [buildDashboard()],
    metrics: [metric],
    entries,
  };
  const { services } = await renderApp({ platform, rows, path });
  const getMetric = () =>
    services.tracker.store.getState().trackedMetrics[0].metric;
  return { account, services, getMetric };
}

describe('Track', () => {
  it('pushes a prefilled metric and its dashboard when there is none yet', async () => {
    const { account } = await renderConnectedApp(CONNECTION_PATH);

    await pressButton('Track Steps');
    await pressButton('Save');

    expect(account.listRows()).toMatchObject({
      dashboards: [{ name: 'Demo Scale', color: 'teal' }],
      metrics: [
        {
          name: 'Steps',
          unit: 'steps',
          aggregation: 'sum',
          decimals: 0,
          source: 'external',
          sourceRef: 'demo-scale:steps',
          importStartDate: '2026-01-09',
        },
      ],
    });
  });

  it('ends on the detail of the new metric', async () => {
    await renderConnectedApp(CONNECTION_PATH, buildMetric());

    await pressButton('Track Body fat');
    await pressButton(/New metric/);
    await pressButton('Save');

    expect(
      await screen.findByRole('heading', { name: 'Body fat' }),
    ).toBeOnTheScreen();
  });

  it('keeps the name and the unit of an existing metric', async () => {
    const { getMetric } = await renderConnectedApp(
      CONNECTION_PATH,
      buildMetric({ name: 'Mass', unit: 'kg' }),
    );

    await pressButton('Track Body weight');
    await pressButton(/Mass/);
    await pressButton('Save');

    expect(getMetric()).toMatchObject({
      name: 'Mass',
      unit: 'kg',
      sourceRef: 'demo-scale:weight',
    });
  });
});

describe('in the editor', () => {
  it('shows the conversion into the chosen unit', async () => {
    await renderConnectedApp(EDITOR_PATH, buildMetric());

    await selectOption('A service');
    await selectOption(/Body weight/);
    await selectOption('st');

    expect(screen.getByText('Converted from lb to st')).toBeOnTheScreen();
  });

  it('starts the import of a sum metric after its health history', async () => {
    const { getMetric } = await renderConnectedApp(
      EDITOR_PATH,
      buildMetric({
        unit: 'steps',
        aggregation: 'sum',
        source: 'health',
        sourceRef: 'steps',
      }),
      buildDailyEntries([8000, 9000, null, null], { origin: 'health' }),
    );

    await selectOption('A service');
    await selectOption(/Steps/);
    await pressButton('Save');

    expect(getMetric().importStartDate).toBe('2027-01-08');
  });

  it('offers the aggregation that the source needs', async () => {
    await renderConnectedApp(EDITOR_PATH, buildMetric({ aggregation: 'last' }));
    await selectOption('A service');
    await selectOption(/Steps/);

    await pressButton('Use “Sum”');

    expect(screen.getByRole('radio', { name: 'Sum' })).toBeChecked();
  });

  it('requires a source once A service is selected', async () => {
    await renderApp({
      rows: { dashboards: [buildDashboard()], metrics: [buildMetric()] },
      path: EDITOR_PATH,
    });

    await selectOption('A service');
    await pressButton('Save');

    expect(
      screen.getAllByText('Choose what to import, or switch to “Me”.')[0],
    ).toBeOnTheScreen();
  });

  it('locks the unit of a linked metric', async () => {
    await renderConnectedApp(EDITOR_PATH, buildLinkedMetric());

    expect(screen.getByLabelText('Unit')).toBeDisabled();
  });

  it('keeps the values when the metric is unlinked', async () => {
    const { getMetric, services } = await renderConnectedApp(
      EDITOR_PATH,
      buildLinkedMetric(),
      [buildEntry({ value: 74.2, origin: 'external' })],
    );

    await selectOption('Me');
    await pressButton('Save');

    expect(getMetric()).toMatchObject({
      source: 'manual',
      sourceRef: null,
      importStartDate: null,
    });
    expect(listVisibleValues(services)).toEqual([74.2]);
  });

  it('restores the link and its unit after switching to Me and back', async () => {
    const { getMetric } = await renderConnectedApp(
      EDITOR_PATH,
      buildLinkedMetric(),
    );

    await selectOption('Me');
    await fillField('Unit', 'stones');
    await selectOption('A service');
    await pressButton('Save');

    expect(getMetric()).toEqual(buildLinkedMetric());
  });

  it('repairs a link whose unit does not convert', async () => {
    const { getMetric } = await renderConnectedApp(
      `metrics/${METRIC_ID}`,
      buildLinkedMetric({ unit: 'km' }),
    );

    await pressButton('Choose a unit');
    await selectOption('kg');
    await pressButton('Save');

    expect(getMetric()).toMatchObject({
      unit: 'kg',
      importStartDate: '2026-01-09',
    });
  });
});
