import { buildSample, HOUR_MS, it, respondWithStatus } from '../support';

it('fault 9: refreshes and retries after one 401', async ({
  client,
  provider,
}) => {
  provider.samples.setSamples('weight', [buildSample({ value: 160 })]);
  provider.injectFault('samples', respondWithStatus(401), { requestCount: 1 });
  await client.linkMetric();

  await client.runJob();

  expect(provider.listRequests('token')).toHaveLength(1);
  expect(await client.pullValues()).toEqual([160]);
});

it('fault 9: reports an error after a second 401', async ({
  client,
  provider,
}) => {
  provider.injectFault('samples', respondWithStatus(401));
  await client.linkMetric();

  await client.runJob();

  expect(provider.listRequests('samples')).toHaveLength(2);
  expect(await client.getConnection()).toMatchObject({
    status: 'error',
    errorCode: 'access_refused',
  });
});

it('fault 9: reports a 403 as an error with a message', async ({
  client,
  provider,
}) => {
  provider.injectFault('samples', respondWithStatus(403));
  await client.linkMetric();

  await client.runJob();

  expect(await client.getConnection()).toMatchObject({
    status: 'error',
    errorCode: 'access_refused',
    errorMessage: 'The provider responded with status 403',
  });
});

it('fault 10: becomes revoked after invalid_grant and keeps the entries', async ({
  client,
  provider,
}) => {
  provider.samples.setSamples('weight', [buildSample({ value: 160 })]);
  await client.linkMetric();
  await client.runJob();
  provider.grants.revokeAllGrants();

  await client.runSync();

  expect(await client.getConnection()).toMatchObject({
    status: 'revoked',
    errorCode: 'access_revoked',
  });
  expect(await client.pullValues()).toEqual([160]);
});

it('fault 10: stops polling a revoked connection', async ({
  client,
  provider,
  server,
}) => {
  provider.grants.revokeAllGrants();
  await client.runJob();
  server.clock.advanceBy(24 * HOUR_MS);

  await client.runSync();

  expect(await client.listRuns()).toHaveLength(1);
  expect(await client.getConnection()).toMatchObject({
    nextSyncAt: null,
    currentRun: null,
  });
});

it('becomes revoked when an access token without a refresh token is rejected', async ({
  client,
  provider,
  server,
}) => {
  const [{ accessToken }] = provider.grants.listGrants();
  provider.injectFault(
    'token',
    respondWithStatus(200, { access_token: accessToken, token_type: 'Bearer' }),
  );
  await client.connectProvider();
  server.clock.advanceBy(HOUR_MS);

  await client.runJob();

  expect(await client.getConnection()).toMatchObject({ status: 'revoked' });
});

it('imports the other streams when the provider refuses one', async ({
  client,
  provider,
}) => {
  const [grant] = provider.grants.listGrants();
  grant.scopes = ['muscle-mass.read'];
  provider.samples.setSamples('muscle-mass', [buildSample({ value: 125 })]);
  await client.linkMetric({ sourceRef: 'demo-scale:weight' });
  await client.linkMetric({ sourceRef: 'demo-scale:muscle-mass' });

  await client.runJob();

  expect(await client.pullValues()).toEqual([125]);
  expect(await client.getConnection()).toMatchObject({
    errorCode: 'access_refused',
  });
});

it('keeps its lease while the provider is slow to refuse each metric', async ({
  client,
  provider,
  server,
}) => {
  for (let index = 0; index < 5; index++) {
    await client.linkMetric();
  }
  let lastRunState;
  provider.injectFault('samples', async reply => {
    server.clock.advanceBy(14_000);
    lastRunState = (await client.getConnection()).currentRun?.state;
    return reply.code(403).send();
  });

  await client.runJob();

  expect(lastRunState).toBe('running');
});
