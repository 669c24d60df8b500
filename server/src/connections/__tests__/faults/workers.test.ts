import { startImportWorkers } from '../../scheduling/importWorkers';
import { buildSample, HOUR_MS, it } from '../support';

const POLL_OPTIONS = { timeout: 30_000 };

it('imports a linked metric through the job queue', async ({
  client,
  provider,
  server,
  onTestFinished,
}) => {
  provider.samples.setSamples('weight', [buildSample({ value: 160 })]);
  onTestFinished(await startImportWorkers(server.dependencies));

  await client.linkMetric();

  await expect.poll(() => client.pullValues(), POLL_OPTIONS).toEqual([160]);
});

it('runs a due connection that has no job', async ({
  client,
  server,
  onTestFinished,
}) => {
  await client.runJob();
  await server.dependencies.jobQueue.purgeQueue('import-demo-scale');
  server.clock.advanceBy(HOUR_MS);

  onTestFinished(await startImportWorkers(server.dependencies));

  await expect
    .poll(() => client.getConnection(), POLL_OPTIONS)
    .toMatchObject({ lastSyncAt: '2026-06-15T13:00:00.000Z' });
});

it('finishes a poll that is in flight before it stops', async ({
  server,
  onTestFinished,
}) => {
  const { dependencies } = server;
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => {
    vi.useRealTimers();
  });
  const stopWorkers = await startImportWorkers(dependencies);
  const insertSpy = vi.spyOn(dependencies.jobQueue, 'insert');
  vi.advanceTimersByTime(10_000);

  await stopWorkers();

  // One insert for each of the four providers.
  expect(insertSpy).toHaveResolvedTimes(4);
});

it('fault 13: runs another provider while one occupies all of its workers', async ({
  createClient,
  provider,
  server,
  onTestFinished,
}) => {
  for (let index = 0; index < 12; index++) {
    const stalledClient = await createClient();
    await stalledClient.connectProvider();
  }
  let releaseRequests = () => {};
  const requestsReleased = new Promise<void>(
    resolve => (releaseRequests = resolve),
  );
  provider.clearRequests();
  provider.injectFault('account', () => requestsReleased);
  onTestFinished(await startImportWorkers(server.dependencies));
  onTestFinished(() => releaseRequests());
  await expect
    .poll(() => provider.listRequests('account'), POLL_OPTIONS)
    .toHaveLength(8);

  const client = await createClient({ providerId: 'demo-meter' });
  await client.connectProvider();

  await expect
    .poll(() => client.listRuns(), POLL_OPTIONS)
    .toMatchObject([{ outcome: 'succeeded' }]);
  expect(provider.listRequests('account')).toHaveLength(8);
});
