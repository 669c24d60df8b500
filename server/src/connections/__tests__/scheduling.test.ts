import {
  buildSample,
  HOUR_MS,
  it,
  MINUTE_MS,
  respondWithStatus,
} from './support';

it('queues a run when a push links a metric', async ({ client }) => {
  await client.runJob();

  await client.linkMetric();

  expect(await client.getConnection()).toMatchObject({
    currentRun: { state: 'queued' },
  });
});

it('queues no run when a push only renames a linked metric', async ({
  client,
}) => {
  const metric = await client.linkMetric();
  await client.runJob();

  await client.pushUpdate('metrics', metric, { name: 'Morning weight' });

  expect(await client.getConnection()).toMatchObject({ currentRun: null });
});

it('queues another run for a "Sync now" during a run', async ({
  client,
  provider,
}) => {
  await client.linkMetric();
  provider.injectFault('samples', () => client.requestSync());

  await client.runJob();

  expect(await client.getConnection()).toMatchObject({
    currentRun: { state: 'queued' },
  });
});

it.for([
  { minutes: 53, requestCount: 1 },
  { minutes: 60, requestCount: 2 },
])(
  'has sent $requestCount requests $minutes minutes after the first run',
  async ({ minutes, requestCount }, { client, provider, server }) => {
    await client.linkMetric();
    await client.runJob();
    server.clock.advanceBy(minutes * MINUTE_MS);

    await client.runJob();

    expect(provider.listRequests('samples')).toHaveLength(requestCount);
  },
);

it('pauses imports while the subscription has lapsed', async ({
  client,
  provider,
  server,
}) => {
  await client.linkMetric();
  await server.setSubscriptionActive(client.user, false);

  await client.runJob();

  expect(provider.listRequests('samples')).toEqual([]);
  expect(await client.getConnection()).toMatchObject({
    status: 'active',
    currentRun: null,
  });
});

it('fills the gap as soon as the subscription is renewed', async ({
  client,
  provider,
  server,
}) => {
  await client.linkMetric();
  await client.runJob();
  await server.setSubscriptionActive(client.user, false);
  provider.samples.setSamples('weight', [
    buildSample({ value: 160, recordedAt: '2026-06-20' }),
  ]);
  server.clock.setTime('2026-07-30T12:00:00Z');
  await client.runJob();

  await server.setSubscriptionActive(client.user, true);
  await client.runJob();

  expect(await client.pullValues()).toEqual([160]);
});

it('lists a run that found nothing only while it is the newest', async ({
  client,
  provider,
  server,
}) => {
  provider.samples.setSamples('weight', [buildSample()]);
  await client.linkMetric();
  await client.runJob();
  await client.runSync();
  server.clock.advanceBy(HOUR_MS);

  await client.runJob();

  expect(await client.listRuns()).toMatchObject([
    { addedCount: 0, finishedAt: '2026-06-15T13:00:00.000Z' },
    { addedCount: 1, finishedAt: '2026-06-15T12:00:00.000Z' },
  ]);
});

it('keeps the 20 newest runs', async ({ client, provider }) => {
  provider.injectFault('account', respondWithStatus(503));

  for (let index = 0; index < 21; index++) {
    await client.runSync();
  }

  expect(await client.listRuns()).toHaveLength(20);
});
