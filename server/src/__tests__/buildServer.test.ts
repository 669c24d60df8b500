import { sql } from 'kysely';
import { buildEntry } from '../../../test/builders';
import {
  startTestServer,
  type TestServer,
} from '../../../test/server/testServer';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

it('is healthy when the database answers', async () => {
  expect((await server.client.get('/health')).status).toBe(200);
});

it('recovers after PostgreSQL ends a connection that is in use', async () => {
  await sql`select pg_terminate_backend(pg_backend_pid())`
    .execute(server.database)
    .catch(() => {});

  await expect
    .poll(async () => (await server.client.get('/health')).status, {
      timeout: 30_000,
    })
    .toBe(200);
});

it('answers an unknown route in the error format', async () => {
  expect(await server.client.get('/missing')).toMatchObject({
    status: 404,
    body: { code: 'not_found' },
  });
});

it.each([
  [
    '/auth/request',
    { email: 'a@b.co\r\nBcc: c@d.co' },
    'email: Invalid email address',
  ],
  [
    '/auth/request',
    { email: 'a\0@example.com' },
    'email: Invalid email address',
  ],
  [
    '/auth/verify',
    { email: 'a@b.co', code: '12345' },
    'code: Code must have 6 digits',
  ],
  [
    '/auth/verify',
    { email: 'a@b.co', code: '123456', timeZone: 'Mars/Base' },
    'timeZone: Expected an IANA time zone, such as Europe/Berlin',
  ],
  [
    '/subscription/verify',
    { store: 'apple', receipt: 'dev:\0' },
    'receipt: Text must not contain NUL (U+0000)',
  ],
])('names the invalid field of POST %s %j', async (path, body, message) => {
  const user = await server.createAccount();

  expect(await user.post(path, body)).toMatchObject({
    status: 400,
    body: { code: 'invalid_request', message },
  });
});

it("generates the OpenAPI document from core's schemas", async () => {
  const { body } = await server.client.get('/openapi.json');

  const { schema } =
    body.paths['/sync/pull'].get.responses[200].content['application/json'];
  expect(schema.properties.metrics.items.properties.name).toMatchObject({
    type: 'string',
    maxLength: 60,
  });
});

describe('a database error', () => {
  let response;

  beforeAll(async () => {
    await sql`alter table entries add check (note <> 'private note')`.execute(
      server.database,
    );
    const user = await server.createSubscriber();
    response = await user.post('/sync/push', {
      entries: [buildEntry({ note: 'private note' })],
    });
  });

  it('reaches the client without database text', () => {
    expect(response.body).toEqual({
      code: 'internal_error',
      message: 'Internal server error',
    });
  });

  it("is logged without the row's values", () => {
    expect(server.readLog()).toContain('violates check constraint');
    expect(server.readLog()).not.toContain('private note');
  });
});

describe('the log', () => {
  it('has the path of a request without its query', async () => {
    await server.client.get('/logged-path?code=secret-code');

    expect(server.readLog()).toContain('"path":"/logged-path"');
    expect(server.readLog()).not.toContain('secret-code');
  });

  it('has no session token', async () => {
    const user = await server.createAccount();

    await user.get('/subscription');

    expect(server.readLog()).not.toContain(user.token);
  });

  it('has no email address after a refused mail', async () => {
    server.mailServer.setRefusing(true);

    await server.client.post('/auth/request', { email: 'private@example.com' });

    expect(server.readLog()).not.toContain('private@example.com');
  });
});
