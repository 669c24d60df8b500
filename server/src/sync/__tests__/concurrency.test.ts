import { randomUUID } from 'node:crypto';
import { buildEntry, buildMetric } from '../../../../test/builders';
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
    const { body } = await user.get(`/sync/pull?since=${cursor}`);
    [...body.metrics, ...body.entries].forEach(row => ids.add(row.id));
    cursor = body.cursor;
    if (isAfterWriters && !body.hasMore) {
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
