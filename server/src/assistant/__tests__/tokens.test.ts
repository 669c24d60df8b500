import { NOW } from '../../../../test/builders';
import { createAssistantFixture } from '../../../../test/server/assistantFixture';
import {
  startTestServer,
  type TestServer,
} from '../../../../test/server/testServer';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

it('lists a token without its plain text', async () => {
  const { user, tokenId } = await createAssistantFixture(server, {
    name: ' Desktop ',
    scopes: ['write', 'read', 'read'],
  });

  expect((await user.get('/tokens')).body.tokens).toEqual([
    {
      id: tokenId,
      name: 'Desktop',
      scopes: ['read', 'write'],
      createdAt: NOW,
      expiresAt: null,
      lastUsedAt: null,
    },
  ]);
});

it('neither stores nor logs the plain token', async () => {
  const { assistant, token } = await createAssistantFixture(server);
  await assistant.get('/assistant/metrics');

  const rows = await server.database
    .selectFrom('assistantTokens')
    .selectAll()
    .execute();

  expect(JSON.stringify(rows)).not.toContain(token);
  expect(server.readLog()).not.toContain(token);
});

it('records the last use', async () => {
  const { user, assistant } = await createAssistantFixture(server);
  await assistant.get('/assistant/metrics');
  server.clock.setTime('2027-01-09T10:00:00.000Z');

  await assistant.get('/assistant/metrics');

  expect((await user.get('/tokens')).body.tokens).toMatchObject([
    { lastUsedAt: '2027-01-09T10:00:00.000Z' },
  ]);
});

it.each([
  [{ name: ' ' }, 'name'],
  [{ name: 'x'.repeat(41) }, 'name'],
  [{ scopes: [] }, 'scopes'],
  [{ scopes: ['admin'] }, 'scopes.0'],
  [{ expiresAt: NOW }, 'expiresAt'],
])('refuses to create a token with %j', async (overrides, field) => {
  const { user } = await createAssistantFixture(server);

  const response = await user.post('/tokens', {
    name: 'Desktop',
    scopes: ['read'],
    ...overrides,
  });

  expect(response).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining(`${field}: `) },
  });
});

it('refuses the 21st token', async () => {
  const user = await server.createSubscriber();
  const createToken = () =>
    user.post('/tokens', { name: 'Desktop', scopes: ['read'] });

  const responses = await Promise.all(Array.from({ length: 21 }, createToken));

  expect(responses.filter(({ status }) => status !== 201)).toMatchObject([
    { status: 409, body: { code: 'token_limit_reached' } },
  ]);
});

it("does not revoke another account's token", async () => {
  const { assistant, tokenId } = await createAssistantFixture(server);
  const otherUser = await server.createSubscriber();

  expect((await otherUser.delete(`/tokens/${tokenId}`)).status).toBe(404);
  expect((await assistant.get('/assistant/metrics')).status).toBe(200);
});

it('accepts a repeated revocation', async () => {
  const { user, tokenId } = await createAssistantFixture(server);
  await user.delete(`/tokens/${tokenId}`);

  expect((await user.delete(`/tokens/${tokenId}`)).status).toBe(204);
});

it.each(['/account/data', '/account'])(
  'removes the tokens with DELETE %s',
  async path => {
    const { user, assistant } = await createAssistantFixture(server);
    await assistant.post('/assistant/metrics/weight/entries', {
      value: 74.2,
      idempotencyKey: 'key-1',
    });

    await user.delete(path);

    const rows = await server.database
      .selectFrom('assistantTokens')
      .select('id')
      .where('accountId', '=', user.accountId)
      .execute();
    expect(rows).toEqual([]);
  },
);

describe('after the subscription has lapsed', () => {
  async function createLapsedFixture() {
    const fixture = await createAssistantFixture(server);
    await server.setSubscriptionActive(fixture.user, false);
    return fixture;
  }

  it('creates no token', async () => {
    const { user } = await createLapsedFixture();

    const response = await user.post('/tokens', {
      name: 'Desktop',
      scopes: ['read'],
    });

    expect(response.status).toBe(402);
  });

  it('still lists tokens', async () => {
    const { user } = await createLapsedFixture();

    expect((await user.get('/tokens')).body.tokens).toHaveLength(1);
  });

  it('still revokes a token', async () => {
    const { user, tokenId } = await createLapsedFixture();

    await user.delete(`/tokens/${tokenId}`);

    expect((await user.get('/tokens')).body.tokens).toEqual([]);
  });
});
