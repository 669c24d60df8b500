import { sql } from 'kysely';
import { NOW } from '../../../../test/builders';
import { createAssistantFixture } from '../../../../test/server/assistantFixture';
import {
  startTestServer,
  type TestServer,
} from '../../../../test/server/testServer';
import { withAccountLock } from '../../account/accountLock';

const ENTRIES_PATH = '/assistant/metrics/weight/entries';
const REQUEST = { value: 74.2, idempotencyKey: 'key-1' };

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

describe('an idempotency key', () => {
  it('answers a later retry with the first entry', async () => {
    const { assistant } = await createAssistantFixture(server);
    const { body: first } = await assistant.post(ENTRIES_PATH, REQUEST);
    server.clock.advanceBy(60_000);

    const retry = await assistant.post(ENTRIES_PATH, REQUEST);

    expect(retry).toMatchObject({
      status: 201,
      body: { id: first.id, recordedAt: NOW, isDuplicate: true },
    });
  });

  it('adds one entry for five simultaneous calls', async () => {
    const { assistant, pullEntries } = await createAssistantFixture(server);

    await Promise.all(
      Array.from({ length: 5 }, () => assistant.post(ENTRIES_PATH, REQUEST)),
    );

    expect(await pullEntries()).toHaveLength(1);
  });

  it('is optional, and without it equal calls add an entry each', async () => {
    const { assistant, pullEntries } = await createAssistantFixture(server);

    await assistant.post(ENTRIES_PATH, { value: 250 });
    await assistant.post(ENTRIES_PATH, { value: 250 });

    expect(await pullEntries()).toHaveLength(2);
  });

  it('is refused for a different value', async () => {
    const { assistant } = await createAssistantFixture(server);
    await assistant.post(ENTRIES_PATH, REQUEST);

    const response = await assistant.post(ENTRIES_PATH, {
      ...REQUEST,
      value: 75,
    });

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'idempotency_key_reused' },
    });
  });
});

describe('a retry after the user changed the entry', () => {
  async function retryAfterChange(changes) {
    const { user, assistant, pullEntries } = await createAssistantFixture(
      server,
      { scopes: ['write'] },
    );
    await assistant.post(ENTRIES_PATH, REQUEST);
    const [entry] = await pullEntries();
    await user.post('/sync/push', {
      entries: [
        { ...entry, ...changes, updatedAt: '2027-01-09T09:42:00.000Z' },
      ],
    });
    server.clock.setTime('2027-01-09T09:43:00.000Z');
    const { body } = await assistant.post(ENTRIES_PATH, REQUEST);
    return { body, entries: await pullEntries() };
  }

  it('does not reveal the edited value', async () => {
    const { body } = await retryAfterChange({ value: 99, note: 'Private' });

    expect(body).toMatchObject({ value: 74.2, note: null });
  });

  it('does not restore a deleted entry', async () => {
    const { entries } = await retryAfterChange({ deletedAt: NOW });

    expect(entries).toMatchObject([{ deletedAt: NOW }]);
  });
});

describe('an authenticated entry that waits for the account lock', () => {
  async function countBlockedQueries() {
    const { rows } = await sql`
      select pid from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'
    `.execute(server.database);
    return rows.length;
  }

  it.each(['/tokens/:id', '/account/data', '/account'])(
    'does not land after DELETE %s',
    async path => {
      const { user, assistant, tokenId } = await createAssistantFixture(server);

      const requests = await withAccountLock(
        server.database,
        user.accountId,
        async () => {
          const deletion = user.delete(path.replace(':id', tokenId));
          await expect.poll(countBlockedQueries, { timeout: 30_000 }).toBe(1);
          const addition = assistant.post(ENTRIES_PATH, { value: 74.2 });
          await expect.poll(countBlockedQueries, { timeout: 30_000 }).toBe(2);
          return [deletion, addition];
        },
      );

      expect(await Promise.all(requests)).toMatchObject([
        { status: 204 },
        { status: 401 },
      ]);
    },
  );
});
