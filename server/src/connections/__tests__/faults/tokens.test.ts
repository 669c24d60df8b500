import { decryptTokens } from '../../tokens/tokenEncryption';
import { HOUR_MS, it, respondWithHtml, respondWithStatus } from '../support';

it('fault 7: refreshes once when two workers take the same connection', async ({
  client,
  provider,
  server,
}) => {
  await client.linkMetric();
  server.clock.advanceBy(HOUR_MS);
  // The second worker starts while the first one waits for the token endpoint.
  provider.injectFault('token', () => client.runSync(), { requestCount: 1 });

  await client.runJob();
  await client.runJob();

  expect(provider.listRequests('token')).toHaveLength(1);
  expect(await client.getConnection()).toMatchObject({ status: 'active' });
});

it('fault 7: commits rotated tokens before it uses them', async ({
  client,
  provider,
  server,
}) => {
  await client.linkMetric();
  server.clock.advanceBy(HOUR_MS);
  let storedTokens;
  provider.injectFault('samples', async () => {
    const { encryptedTokens } = await server.database
      .selectFrom('connections')
      .selectAll()
      .executeTakeFirstOrThrow();
    storedTokens = await decryptTokens(
      encryptedTokens,
      server.dependencies.connectionSettings.encryptionKey,
    );
  });

  await client.runJob();

  const [{ accessToken, refreshToken }] = provider.grants.listGrants();
  expect(provider.listRequests('token')).toHaveLength(1);
  expect(storedTokens).toMatchObject({ accessToken, refreshToken });
});

it('fault 8: keeps the refresh token when the response omits it', async ({
  client,
  provider,
  server,
}) => {
  const [{ refreshToken }] = provider.grants.listGrants();
  provider.grants.rotatesRefreshTokens = false;

  server.clock.advanceBy(HOUR_MS);
  await client.runJob();
  server.clock.advanceBy(HOUR_MS);
  await client.runJob();

  expect(provider.listRequests('token')).toMatchObject([
    { refresh_token: refreshToken },
    { refresh_token: refreshToken },
  ]);
  expect(await client.getConnection()).toMatchObject({ status: 'active' });
});

describe.each([
  {
    name: 'an HTML 502',
    fault: respondWithHtml(502),
    errorCode: 'provider_unavailable',
  },
  {
    name: 'invalid_client',
    fault: respondWithStatus(401, { error: 'invalid_client' }),
    errorCode: 'client_rejected',
  },
  {
    name: 'an HTML 200',
    fault: respondWithHtml(200),
    errorCode: 'invalid_response',
  },
])('fault 11: a refresh that returns $name', ({ fault, errorCode }) => {
  it('backs off with an error', async ({ client, provider, server }) => {
    provider.injectFault('token', fault);
    server.clock.advanceBy(HOUR_MS);

    await client.runJob();
    await client.runJob();

    expect(provider.listRequests('token')).toHaveLength(1);
    expect(await client.getConnection()).toMatchObject({
      status: 'error',
      errorCode,
    });
  });

  it('keeps the tokens for the retry', async ({ client, provider, server }) => {
    provider.injectFault('token', fault, { requestCount: 1 });
    server.clock.advanceBy(HOUR_MS);
    await client.runJob();

    await client.runSync();

    expect(await client.listRuns()).toMatchObject([
      { outcome: 'succeeded' },
      { outcome: 'failed' },
    ]);
  });
});

it('recovers once a wrong encryption key is corrected', async ({
  client,
  server,
}) => {
  const { dependencies } = server;
  const connectionSettings = {
    ...dependencies.connectionSettings,
    encryptionKey: Buffer.alloc(32),
  };
  await client.runJob({ ...dependencies, connectionSettings });

  await client.runSync();

  expect(await client.listRuns()).toMatchObject([
    { errorCode: null },
    { errorCode: 'access_refused' },
  ]);
});

it('keeps plain tokens out of the database, the API and the log', async ({
  client,
  provider,
  server,
}) => {
  const [{ accessToken, refreshToken }] = provider.grants.listGrants();
  // The response lacks `token_type`, so the refresh fails and is logged.
  provider.injectFault(
    'token',
    respondWithStatus(200, {
      access_token: accessToken,
      refresh_token: refreshToken,
    }),
  );
  server.clock.advanceBy(HOUR_MS);

  await client.runJob();

  const rows = await server.database
    .selectFrom('connections')
    .selectAll()
    .execute();
  const visibleText = JSON.stringify([
    rows,
    await client.getConnection(),
    server.readLog(),
  ]);
  expect(visibleText).toContain('invalid_response');
  expect(visibleText).not.toContain(accessToken);
  expect(visibleText).not.toContain(refreshToken);
});
