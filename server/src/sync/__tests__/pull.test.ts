import { randomUUID } from 'node:crypto';
import {
  buildDashboard,
  buildEntry,
  buildMetric,
} from '../../../../test/builders';
import {
  startTestServer,
  type TestServer,
  type TestUser,
} from '../../../../test/server/testServer';

let user: TestUser;
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

beforeEach(async () => {
  user = await server.createSubscriber();
});

function pushEntries(entryCount: number) {
  const entries = Array.from({ length: entryCount }, () => buildEntry());
  return user.post('/sync/push', { entries });
}

async function pullPage(cursor = '') {
  return (await user.get(`/sync/pull?since=${cursor}`)).body;
}

it('returns an empty last page to a new account', async () => {
  expect(await pullPage()).toEqual({
    dashboards: [],
    metrics: [],
    milestones: [],
    entries: [],
    cursor: '0',
    hasMore: false,
    remainingCount: 0,
  });
});

it('returns only the rows written after the cursor', async () => {
  await pushEntries(3);
  const { cursor } = await pullPage();
  const entry = buildEntry({ updatedAt: '2001-01-01T00:00:00.000Z' });

  await user.post('/sync/push', { entries: [entry] });

  expect((await pullPage(cursor)).entries).toEqual([entry]);
});

it('has no further page after exactly 1,000 rows', async () => {
  await pushEntries(1000);

  expect((await pullPage()).hasMore).toBe(false);
});

it('fills a page across the versions that rewritten rows left behind', async () => {
  const entries = Array.from({ length: 600 }, () => buildEntry());
  const edits = entries.map(entry => ({
    ...entry,
    updatedAt: '2030-01-01T00:00:00.000Z',
  }));
  await user.post('/sync/push', { entries });
  await user.post('/sync/push', { entries: edits });

  expect(await pullPage()).toMatchObject({ entries: edits, hasMore: false });
});

describe('with 600 entries, a dashboard and 600 more entries', () => {
  beforeEach(async () => {
    await pushEntries(600);
    await user.post('/sync/push', { dashboards: [buildDashboard()] });
    await pushEntries(600);
  });

  it('limits a page to 1,000 rows of all tables together', async () => {
    const { dashboards, entries } = await pullPage();

    expect([dashboards.length, entries.length]).toEqual([1, 999]);
  });

  it('reports the rows that remain', async () => {
    expect(await pullPage()).toMatchObject({
      hasMore: true,
      remainingCount: 201,
    });
  });

  it('continues at the cursor', async () => {
    const { cursor } = await pullPage();

    expect((await pullPage(cursor)).entries).toHaveLength(201);
  });

  it('compresses the page', async () => {
    const { headers } = await user.get('/sync/pull');

    expect(headers.get('content-encoding')).toBe('gzip');
  });
});

it.each([
  'abc',
  '-1',
  '0.5',
  '%00',
  '2026-06-01T00:00:00Z',
  '2',
  '99999999999999999999999',
])('rejects the cursor %s of an account with one row', async cursor => {
  await pushEntries(1);

  expect(await user.get(`/sync/pull?since=${cursor}`)).toMatchObject({
    status: 400,
    body: { code: 'invalid_cursor' },
  });
});

async function pushOneByOne(pushCount: number) {
  for (let index = 0; index < pushCount; index += 1) {
    await user.post('/sync/push', {
      metrics: [buildMetric({ id: randomUUID() })],
      entries: [buildEntry()],
    });
  }
}

/** Pulls without a pause, until a pull that began after `writers` settled has no more rows. */
async function pollIdsDuring(writers: Promise<unknown>) {
  let areWritersDone = false;
  writers.finally(() => (areWritersDone = true));
  const ids = new Set<string>();
  let cursor = '';
  for (;;) {
    const isAfterWriters = areWritersDone;
    const page = await pullPage(cursor);
    [...page.metrics, ...page.entries].forEach(row => ids.add(row.id));
    cursor = page.cursor;
    if (isAfterWriters && !page.hasMore) {
      return ids;
    }
  }
}

it('gives a polling reader every row of four concurrent writers', async () => {
  const writers = Promise.all(
    Array.from({ length: 4 }, () => pushOneByOne(75)),
  );

  const ids = await pollIdsDuring(writers);

  expect(ids.size).toBe(600);
});
