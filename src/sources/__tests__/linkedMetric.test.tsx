import { createImportedEntryId } from '@rangeline/core';
import { screen } from '@testing-library/react-native';
import {
  buildDashboard,
  buildEntry,
  buildMetric,
  DASHBOARD_ID,
  METRIC_ID,
} from '../../../test/builders';
import {
  buildLinkedMetric,
  REVOKED,
} from '../../../test/fixtures/connectionBuilders';
import { createConnectionsFixture } from '../../../test/fixtures/createConnectionsFixture';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const DETAIL_PATH = `metrics/${METRIC_ID}`;

const rows = {
  dashboards: [buildDashboard()],
  metrics: [buildLinkedMetric()],
  entries: [
    buildEntry({
      id: createImportedEntryId(METRIC_ID, 'demo-scale:weight', 'sample-1'),
      origin: 'external',
      externalId: 'sample-1',
    }),
  ],
};

it('marks the tile of a metric whose access has ended', async () => {
  const { platform } = await createConnectionsFixture(REVOKED);

  await renderApp({ platform, rows, path: `dashboards/${DASHBOARD_ID}` });

  expect(
    await screen.findByRole('button', { name: /^Weight, .*Access ended/ }),
  ).toBeOnTheScreen();
});

it('opens the consent page from the detail with one tap', async () => {
  const { platform } = await createConnectionsFixture(REVOKED);
  await renderApp({ platform, rows, path: DETAIL_PATH });

  await pressButton('Reconnect');

  expect(
    await screen.findByRole('heading', { name: 'Connect Demo Scale' }),
  ).toBeOnTheScreen();
});

it('asks a signed-out device to sign in for new values', async () => {
  await renderApp({ rows, path: DETAIL_PATH });

  expect(screen.getByText(/Sign in to receive new ones/)).toBeOnTheScreen();
});

it('names the service of an imported value after the metric is unlinked', async () => {
  const { platform } = await createConnectionsFixture();

  await renderApp({
    platform,
    rows: { ...rows, metrics: [buildMetric()] },
    path: DETAIL_PATH,
  });

  expect(
    await screen.findByRole('button', { name: /74\.2 kg.*Demo Scale$/ }),
  ).toBeOnTheScreen();
});
