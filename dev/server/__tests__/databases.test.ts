import { once } from 'node:events';
import { createServer } from 'node:net';
import pg from 'pg';
import { createDatabaseIfMissing, createTemporaryDatabase } from '../databases';

afterEach(() => vi.restoreAllMocks());

it('accepts a database that already exists', async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);

  await expect(createDatabaseIfMissing(database.url)).resolves.toBeUndefined();
});

it('names the address at which PostgreSQL does not answer', async () => {
  const listener = createServer(socket => socket.destroy()).listen(
    0,
    '127.0.0.1',
  );
  onTestFinished(() => listener.close());
  await once(listener, 'listening');
  const host = `127.0.0.1:${listener.address().port}`;

  await expect(
    createDatabaseIfMissing(`postgres://ada@${host}/app`),
  ).rejects.toThrow(`PostgreSQL is not reachable at ${host}`);
});

it.each([
  ['28P01', /rejected the password of role "ada".*\\password ada/],
  ['42501', /refused CREATE DATABASE.*ALTER ROLE "ada" CREATEDB/],
])(
  'gives the cause and the fix of SQLSTATE %s',
  async (code, expectedMessage) => {
    const error = Object.assign(new pg.DatabaseError('', 0, 'error'), { code });
    vi.spyOn(pg.Client.prototype, 'connect').mockRejectedValue(error);

    await expect(
      createDatabaseIfMissing('postgres://ada@localhost/app'),
    ).rejects.toThrow(expectedMessage);
  },
);

it('rejects an address that is no PostgreSQL URL', async () => {
  await expect(createDatabaseIfMissing('localhost:5432')).rejects.toThrow(
    'DATABASE_URL is not a PostgreSQL URL',
  );
});
