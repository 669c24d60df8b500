import { buildSample, it } from './support';

it('lists each provider with its streams and without its OAuth settings', async ({
  server,
}) => {
  const user = await server.createSubscriber();

  const { body } = await user.get('/connections');

  expect(body.providers[1]).toEqual({
    id: 'demo-meter',
    name: 'Demo Meter',
    symbol: 'bolt',
    color: 'orange',
    streams: [
      {
        key: 'electricity',
        name: 'Electricity',
        unit: 'kWh',
        aggregation: 'sum',
        decimals: 1,
      },
      {
        key: 'water',
        name: 'Water',
        unit: 'L',
        aggregation: 'sum',
        decimals: 0,
      },
    ],
    connection: null,
  });
});

it('returns a new connection as active, with its first run queued', async ({
  createClient,
}) => {
  const client = await createClient();

  const { body } = await client.connectProvider();

  expect(body).toEqual({
    id: expect.any(String),
    provider: 'demo-scale',
    status: 'active',
    lastSyncAt: null,
    errorCode: null,
    errorMessage: null,
    nextSyncAt: '2026-06-15T12:00:00.000Z',
    currentRun: { state: 'queued', since: '2026-06-15T12:00:00.000Z' },
    deniedStreamKeys: [],
    importProgress: null,
  });
});

it('serves a callback page that exchanges and logs nothing', async ({
  createClient,
  provider,
  server,
}) => {
  const client = await createClient();
  const callbackUrl = new URL(await client.submitConsent());

  const response = await fetch(callbackUrl);

  expect(await response.text()).toContain('Continue in the Rangeline app.');
  expect(provider.listRequests('token')).toEqual([]);
  expect(server.readLog()).not.toContain(callbackUrl.searchParams.get('code'));
});

it('responds with 401 without a session', async ({ server }) => {
  const response = await server.client.get('/connections');

  expect(response.status).toBe(401);
});

it('responds with 402 when an account without a subscription connects', async ({
  server,
}) => {
  const user = await server.createAccount();

  const response = await user.post('/connections/demo-scale/start');

  expect(response.status).toBe(402);
});

it('responds with 404 for an unknown provider', async ({ client }) => {
  const { status, body } = await client.user.post('/connections/unknown/start');

  expect([status, body.code]).toEqual([404, 'provider_not_found']);
});

it.for([
  ['post', '/sync'],
  ['get', '/runs'],
  ['delete', ''],
] as const)(
  "responds with 404 to %s /connections/:id%s for another account's connection",
  async ([method, suffix], { client, server }) => {
    const { id } = await client.getConnection();
    const otherUser = await server.createSubscriber();

    const { status, body } = await otherUser[method](
      `/connections/${id}${suffix}`,
    );

    expect([status, body.code]).toEqual([404, 'connection_not_found']);
  },
);

it('responds with 429 to the 31st "Sync now" in a minute', async ({
  client,
}) => {
  const responses = await Promise.all(
    Array.from({ length: 31 }, () => client.requestSync()),
  );

  expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
});

it('revokes the grant on disconnect and keeps the entries', async ({
  client,
  provider,
}) => {
  provider.samples.setSamples('weight', [buildSample({ value: 160 })]);
  await client.linkMetric();
  await client.runJob();

  await client.disconnectProvider();

  expect(provider.grants.listGrants()).toEqual([]);
  expect(await client.pullValues()).toEqual([160]);
});

it('lists and disconnects with a lapsed subscription', async ({
  client,
  server,
}) => {
  await server.setSubscriptionActive(client.user, false);

  const response = await client.disconnectProvider();

  expect(response.status).toBe(204);
  expect(await client.getConnection()).toBeNull();
});

it.for(['/account/data', '/account'])(
  'revokes the grant and deletes the connection on DELETE %s',
  async (path, { client, provider, server }) => {
    await client.user.delete(path);

    expect(provider.grants.listGrants()).toEqual([]);
    expect(
      await server.database.selectFrom('connections').selectAll().execute(),
    ).toEqual([]);
  },
);
