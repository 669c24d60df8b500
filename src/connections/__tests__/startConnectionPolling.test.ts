import { buildDashboard, buildEntry, NOW } from '../../../test/builders';
import {
  buildLinkedMetric,
  IMPORTING,
  SLOW,
} from '../../../test/fixtures/connectionBuilders';
import { createConnectionsFixture } from '../../../test/fixtures/createConnectionsFixture';
import { listVisibleValues } from '../../../test/fixtures/createTrackerFixture';
import { createServices, startServices } from '../../services/createServices';

const LINKED_ROWS = {
  dashboards: [buildDashboard()],
  metrics: [buildLinkedMetric()],
};

let stopServices;

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  stopServices();
  jest.useRealTimers();
});

async function launchDevice(connection) {
  const fixture = await createConnectionsFixture(connection);
  const services = createServices(fixture.platform);
  stopServices = startServices(services);
  await jest.advanceTimersByTimeAsync(0);
  fixture.server.requests.length = 0;
  return { ...fixture, services };
}

it.each([
  [60, 'an import runs', IMPORTING],
  [12, 'a run is slow', SLOW],
  [1, 'nothing runs', {}],
])('polls %i times a minute while %s', async (expectedCount, _, connection) => {
  const { listRequests } = await launchDevice(connection);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(listRequests('GET /connections')).toHaveLength(expectedCount);
});

it('does not poll in the background', async () => {
  const { platform, listRequests } = await launchDevice(IMPORTING);

  platform.lifecycle.enterBackground();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(listRequests('GET /connections')).toEqual([]);
});

it('resumes polling in the foreground', async () => {
  const { platform, listRequests } = await launchDevice(IMPORTING);
  platform.lifecycle.enterBackground();
  await jest.advanceTimersByTimeAsync(60_000);

  platform.lifecycle.enterForeground();
  await jest.advanceTimersByTimeAsync(2000);

  expect(listRequests('GET /connections')).toHaveLength(3);
});

it.each([
  [
    'advances',
    {
      ...IMPORTING,
      importProgress: { ...IMPORTING.importProgress, entryCount: 1241 },
    },
  ],
  ['ends', { lastSyncAt: NOW }],
])(
  'pulls the new entries within a second when the import %s',
  async (_, connection) => {
    const { services, account, setConnection } = await launchDevice(IMPORTING);

    account.writeRows({ ...LINKED_ROWS, entries: [buildEntry({ value: 73 })] });
    setConnection(connection);
    await jest.advanceTimersByTimeAsync(1000);

    expect(listVisibleValues(services)).toEqual([73]);
  },
);

it('sees the import that pushing a link has started', async () => {
  const { services, setConnection } = await launchDevice({});
  services.tracker.saveRows(LINKED_ROWS);
  setConnection(IMPORTING);

  await services.sync.syncNow();
  await jest.advanceTimersByTimeAsync(0);

  expect(services.connections.store.getState().providers).toMatchObject([
    { connection: { importProgress: { fraction: 0.78 } } },
  ]);
});
