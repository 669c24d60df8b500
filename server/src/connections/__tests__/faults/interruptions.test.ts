import { buildSample, it, MINUTE_MS, respondWithStatus } from '../support';

const SAMPLES_IN_THREE_WINDOWS = [
  buildSample({ externalId: 'june', value: 160, recordedAt: '2026-06-01' }),
  buildSample({ externalId: 'may', value: 161, recordedAt: '2026-05-01' }),
  buildSample({ externalId: 'april', value: 162, recordedAt: '2026-04-01' }),
];

it.beforeEach(async ({ client, provider }) => {
  provider.samples.setSamples('weight', SAMPLES_IN_THREE_WINDOWS);
  await client.linkMetric({ importStartDate: '2026-04-01' });
});

it('fault 15: keeps the windows that were committed before a 500', async ({
  client,
  provider,
}) => {
  provider.injectFault('samples', respondWithStatus(500), { skipCount: 1 });

  await client.runJob();

  expect(await client.pullValues()).toEqual([160]);
  expect(await client.getConnection()).toMatchObject({
    status: 'error',
    errorCode: 'provider_unavailable',
  });
});

it('fault 15: resumes after a 500 and becomes active again', async ({
  client,
  provider,
  server,
}) => {
  provider.injectFault('samples', respondWithStatus(500), {
    skipCount: 1,
    requestCount: 1,
  });
  await client.runJob();
  server.clock.advanceBy(MINUTE_MS);

  await client.runJob();

  expect(await client.pullValues()).toEqual([160, 161, 162]);
  expect(await client.getConnection()).toMatchObject({
    status: 'active',
    errorMessage: null,
    importProgress: null,
  });
});

it('fault 15: continues the history at the window that failed', async ({
  client,
  provider,
}) => {
  provider.injectFault('samples', respondWithStatus(500), {
    skipCount: 2,
    requestCount: 1,
  });
  await client.runJob();
  provider.clearRequests();

  await client.runSync();

  expect(provider.listRequests('samples')).toMatchObject([
    { startTime: '2026-06-08T00:00:00.000Z' },
    { startTime: '2026-03-31T00:00:00.000Z' },
  ]);
});

it('fault 15: resumes the import of a killed worker once its lease expires', async ({
  client,
  server,
}) => {
  const [adapter] = server.dependencies.connectionSettings.providers;
  const { fetchSamplePage } = adapter;
  // A run that never continues leaves the same rows behind as a killed process.
  const fetchSpy = vi
    .spyOn(adapter, 'fetchSamplePage')
    .mockImplementationOnce(fetchSamplePage)
    .mockReturnValueOnce(new Promise(() => {}));
  client.runJob();
  await vi.waitUntil(() => fetchSpy.mock.calls.length === 2, 30_000);
  fetchSpy.mockRestore();
  server.clock.advanceBy(MINUTE_MS);

  await client.runJob();

  expect(await client.pullValues()).toEqual([160, 161, 162]);
  expect(await client.listRuns()).toMatchObject([{ addedCount: 2 }]);
});

it('fault 15: discards the page of a worker whose lease was taken over', async ({
  client,
  provider,
  server,
}) => {
  provider.injectFault(
    'samples',
    async reply => {
      server.clock.advanceBy(MINUTE_MS);
      await client.runJob();
      return reply.send({
        samples: [{ ...SAMPLES_IN_THREE_WINDOWS[0], value: 999 }],
      });
    },
    { requestCount: 1 },
  );

  await client.runJob();

  expect(await client.pullValues()).toEqual([160, 161, 162]);
});

it('queues the rest of an import when its worker stops', async ({
  client,
  provider,
  server,
}) => {
  const stopController = new AbortController();
  provider.injectFault('samples', () => stopController.abort());

  await client.runJob(server.dependencies, stopController.signal);

  expect(await client.pullValues()).toEqual([160]);
  expect(await client.getConnection()).toMatchObject({
    status: 'active',
    currentRun: { state: 'queued' },
  });
});
