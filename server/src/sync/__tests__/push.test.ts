import { createEmptyRowSet } from '@rangeline/core';
import {
  buildDashboard,
  buildEntry,
  buildMetric,
  buildMilestone,
} from '../../../../test/builders';
import {
  startTestServer,
  type TestServer,
  type TestUser,
} from '../../../../test/server/testServer';

const EARLIER = '2026-06-01T00:00:00.000Z';
const LATER = '2026-06-01T00:00:00.001Z';

let user: TestUser;
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

beforeEach(async () => {
  user = await server.createSubscriber();
});

async function pushEntry(entry: object) {
  return (await user.post('/sync/push', { entries: [entry] })).body;
}

async function pullEntries() {
  return (await user.get('/sync/pull')).body.entries;
}

it('returns every field of the four tables unchanged', async () => {
  const rows = {
    dashboards: [buildDashboard({ name: 'Café ☕' })],
    metrics: [
      buildMetric({
        rangeMin: -0.5,
        rangeMax: 75,
        source: 'health',
        sourceRef: 'weight',
        importStartDate: '2025-06-15',
      }),
    ],
    milestones: [buildMilestone()],
    entries: [
      buildEntry({
        origin: 'health',
        externalId: '2026-06-01',
        isUserEdited: true,
      }),
    ],
  };

  await user.post('/sync/push', rows);

  expect((await user.get('/sync/pull')).body).toEqual({
    ...rows,
    cursor: '4',
    hasMore: false,
    remainingCount: 0,
  });
});

it.each([
  ['value', 61.7000007629395],
  ['value', 0.30000000000000004],
  ['value', -999_999_999_999_999],
  ['value', 5e-324],
  ['note', 'NULL'],
  ['note', `{a,"b"} \\ '; -- $1\n😀`],
  ['recordedAt', '1900-01-01T00:00:00.000Z'],
  ['updatedAt', '9998-12-31T23:59:59.999Z'],
])('stores the %s %j exactly', async (field, value) => {
  await pushEntry(buildEntry({ [field]: value }));

  expect(await pullEntries()).toMatchObject([{ [field]: value }]);
});

it('reads absent optional fields as empty', async () => {
  await pushEntry({
    ...buildEntry(),
    note: undefined,
    deletedAt: undefined,
    isUserEdited: undefined,
  });

  expect(await pullEntries()).toMatchObject([
    { note: null, deletedAt: null, isUserEdited: false },
  ]);
});

it('accepts a push without rows', async () => {
  const { body } = await user.post('/sync/push', { entries: null });

  expect(body).toEqual({
    rejectedRows: [],
    supersededRows: createEmptyRowSet(),
  });
});

it.each([
  ['a later write wins', { updatedAt: EARLIER }, { updatedAt: LATER }, 2],
  ['an earlier write loses', { updatedAt: LATER }, { updatedAt: EARLIER }, 1],
  ['a tie keeps the stored row', { updatedAt: LATER }, { updatedAt: LATER }, 1],
  [
    "a user's edit beats a later import",
    { updatedAt: LATER },
    { updatedAt: EARLIER, isUserEdited: true },
    2,
  ],
  [
    "a later import loses to a user's edit",
    { updatedAt: EARLIER, isUserEdited: true },
    { updatedAt: LATER },
    1,
  ],
])('%s', async (_title, storedFields, pushedFields, expectedValue) => {
  const entry = buildEntry();
  await pushEntry({ ...entry, value: 1, ...storedFields });

  await pushEntry({ ...entry, value: 2, ...pushedFields });

  expect(await pullEntries()).toMatchObject([{ value: expectedValue }]);
});

it('returns the stored row to the device that lost', async () => {
  const storedEntry = buildEntry({ value: 1, updatedAt: LATER });
  await pushEntry(storedEntry);

  const { supersededRows } = await pushEntry({
    ...storedEntry,
    value: 2,
    updatedAt: EARLIER,
  });

  expect(supersededRows.entries).toEqual([storedEntry]);
});

it('writes nothing for a repeated push', async () => {
  const entry = buildEntry();
  await pushEntry(entry);
  const { cursor } = (await user.get('/sync/pull')).body;

  await pushEntry(entry);

  expect((await user.get(`/sync/pull?since=${cursor}`)).body.entries).toEqual(
    [],
  );
});

it('syncs a tombstone', async () => {
  const entry = buildEntry({ updatedAt: EARLIER });
  await pushEntry(entry);

  await pushEntry({ ...entry, updatedAt: LATER, deletedAt: LATER });

  expect(await pullEntries()).toMatchObject([{ deletedAt: LATER }]);
});

it('keeps the latest of 20 concurrent edits to one row', async () => {
  const entry = buildEntry();
  const edits = Array.from({ length: 20 }, (_, index) => ({
    ...entry,
    value: 20 - index,
    updatedAt: new Date(Date.UTC(2026, 5, 20 - index)).toISOString(),
  }));

  await Promise.all(
    edits.map(edit => user.post('/sync/push', { entries: [edit] })),
  );

  expect((await user.get('/sync/pull')).body.entries).toMatchObject([
    { value: 20 },
  ]);
});
