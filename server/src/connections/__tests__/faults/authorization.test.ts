import { it, MINUTE_MS, buildSample, respondWithStatus } from '../support';

function replaceParameter(url: string, name: string, value: string) {
  const changedUrl = new URL(url);
  changedUrl.searchParams.set(name, value);
  return changedUrl.href;
}

it("fault 1: does not exchange a code for another account's state", async ({
  createClient,
  provider,
}) => {
  const sender = await createClient();
  const recipient = await createClient();

  const response = await recipient.completeAuthorization(
    await sender.submitConsent(),
  );

  expect(response.body.code).toBe('authorization_expired');
  expect(provider.listRequests('token')).toEqual([]);
  expect(await sender.getConnection()).toBeNull();
  expect(await recipient.getConnection()).toBeNull();
});

it('fault 2: rejects an unknown state', async ({ createClient }) => {
  const client = await createClient();
  const callbackUrl = replaceParameter(
    await client.submitConsent(),
    'state',
    'unknown',
  );

  const { status, body } = await client.completeAuthorization(callbackUrl);

  expect([status, body.code]).toEqual([400, 'authorization_expired']);
});

it('fault 2: rejects a state after ten minutes', async ({
  createClient,
  server,
}) => {
  const client = await createClient();
  const callbackUrl = await client.submitConsent();
  server.clock.advanceBy(10 * MINUTE_MS);

  const response = await client.completeAuthorization(callbackUrl);

  expect(response.body.code).toBe('authorization_expired');
});

it('fault 2: rejects a replayed state', async ({ createClient, provider }) => {
  const client = await createClient();
  const callbackUrl = await client.submitConsent();
  await client.completeAuthorization(callbackUrl);

  const response = await client.completeAuthorization(callbackUrl);

  expect(response.body.code).toBe('authorization_expired');
  expect(provider.listRequests('token')).toHaveLength(1);
});

it("fault 3: rejects another provider's state before the exchange", async ({
  createClient,
  server,
}) => {
  const client = await createClient();
  const callbackUrl = await client.submitConsent();

  // The redirect URI and `iss` both match, so only the state tells the providers apart.
  const response = await client.user.post('/connections/demo-meter/complete', {
    callbackUrl: callbackUrl.replaceAll('demo-scale', 'demo-meter'),
  });

  expect(response.body.code).toBe('authorization_expired');
  expect(
    server.fakeProviders.providers.flatMap(provider =>
      provider.listRequests('token'),
    ),
  ).toEqual([]);
});

it("fault 3: rejects another provider's redirect URI before the exchange", async ({
  createClient,
  provider,
}) => {
  const client = await createClient();
  const callbackUrl = await client.submitConsent();

  const response = await client.completeAuthorization(
    callbackUrl.replace('demo-scale/callback', 'demo-meter/callback'),
  );

  expect(response.body.code).toBe('authorization_failed');
  expect(provider.listRequests('token')).toEqual([]);
});

it('fault 3: rejects a wrong iss before the exchange', async ({
  createClient,
  provider,
}) => {
  const client = await createClient();
  const callbackUrl = replaceParameter(
    await client.submitConsent(),
    'iss',
    'https://other.example',
  );

  const response = await client.completeAuthorization(callbackUrl);

  expect(response.body.code).toBe('authorization_failed');
  expect(provider.listRequests('token')).toEqual([]);
});

it('fault 4: stores nothing for a code from another flow, which fails PKCE', async ({
  createClient,
}) => {
  const client = await createClient();
  const otherCode = new URL(await client.submitConsent()).searchParams.get(
    'code',
  )!;
  const callbackUrl = replaceParameter(
    await client.submitConsent(),
    'code',
    otherCode,
  );

  const response = await client.completeAuthorization(callbackUrl);

  expect(response.body).toEqual({
    code: 'authorization_failed',
    message: 'The token endpoint responded with "invalid_grant"',
  });
  expect(await client.getConnection()).toBeNull();
});

it('fault 5: keeps an existing connection after access_denied', async ({
  client,
}) => {
  await client.runJob();
  const connection = await client.getConnection();

  const response = await client.connectProvider({ decision: 'deny' });

  expect(response.body.code).toBe('authorization_denied');
  expect(await client.getConnection()).toEqual(connection);
});

it('fault 5: keeps an existing connection when the web view is closed', async ({
  client,
}) => {
  await client.runJob();
  const connection = await client.getConnection();

  await client.startAuthorization();

  expect(await client.getConnection()).toEqual(connection);
});

it('fault 6: imports the granted stream and names the others', async ({
  createClient,
  provider,
}) => {
  provider.samples.setSamples('weight', [buildSample({ value: 160 })]);
  provider.samples.setSamples('body-fat', [buildSample({ value: 19 })]);
  const client = await createClient();
  await client.connectProvider({ scopes: ['weight.read'] });
  await client.linkMetric({ sourceRef: 'demo-scale:weight' });
  await client.linkMetric({ sourceRef: 'demo-scale:body-fat', unit: '%' });

  await client.runJob();

  expect(await client.pullValues()).toEqual([160]);
  expect(await client.getConnection()).toMatchObject({
    status: 'active',
    deniedStreamKeys: ['body-fat', 'muscle-mass'],
  });
});

it('fault 6: treats a grant without any scope as a denial', async ({
  createClient,
}) => {
  const client = await createClient();

  const response = await client.connectProvider({ scopes: [] });

  expect(response.body.code).toBe('authorization_denied');
  expect(await client.getConnection()).toBeNull();
});

it('responds with 502 when the token endpoint is down during the exchange', async ({
  createClient,
  provider,
}) => {
  const client = await createClient();
  provider.injectFault('token', respondWithStatus(503));

  const { status, body } = await client.connectProvider();

  expect([status, body.code]).toEqual([502, 'provider_unavailable']);
});
