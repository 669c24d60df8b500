import { createImportedEntryId } from '@rangeline/core';
import { buildSample, it } from './support';

it("stores a sample as an external entry in the metric's unit and the account's time zone", async ({
  createClient,
  provider,
}) => {
  provider.samples.setSamples('weight', [
    { externalId: 'w1', value: 160, recordedAt: '2026-06-15T03:00:00-04:00' },
  ]);
  const client = await createClient({ timeZone: 'Europe/Berlin' });
  await client.connectProvider();
  const metric = await client.linkMetric({ unit: 'kg' });

  await client.runJob();

  expect(await client.pullEntries()).toEqual([
    {
      id: createImportedEntryId(metric.id, 'demo-scale:weight', 'w1'),
      metricId: metric.id,
      value: 72.5747792,
      recordedAt: '2026-06-15T07:00:00.000Z',
      utcOffsetMinutes: 120,
      note: null,
      origin: 'external',
      externalId: 'w1',
      isUserEdited: false,
      updatedAt: '2026-06-15T12:00:00.000Z',
      deletedAt: null,
    },
  ]);
});

it('imports the whole history into a second metric of the same stream', async ({
  client,
  provider,
}) => {
  provider.samples.setSamples('weight', [
    buildSample({ value: 140, recordedAt: '2026-06-01' }),
  ]);
  await client.linkMetric({ unit: 'lb' });
  await client.runJob();
  await client.linkMetric({ unit: 'st' });

  await client.runJob();

  expect(await client.pullValues()).toEqual([10, 140]);
});

it('converts the history when the metric is linked again in another unit', async ({
  client,
  provider,
}) => {
  provider.samples.setSamples('weight', [
    buildSample({ value: 140, recordedAt: '2026-06-01' }),
  ]);
  const metric = await client.linkMetric({ unit: 'lb' });
  await client.runJob();
  await client.pushUpdate('metrics', metric, { unit: 'st' });

  await client.runJob();

  expect(await client.pullValues()).toEqual([10]);
});

it('reports a unit that does not convert, and imports the other metrics', async ({
  client,
  provider,
}) => {
  provider.samples.setSamples('weight', [buildSample({ value: 160 })]);
  await client.linkMetric({ unit: 'km' });
  await client.linkMetric({ unit: 'lb' });

  await client.runJob();

  expect(await client.pullValues()).toEqual([160]);
  expect(await client.getConnection()).toMatchObject({
    status: 'error',
    errorCode: 'incompatible_unit',
  });
});

it('reports the progress of a running first import', async ({
  client,
  provider,
}) => {
  provider.samples.setSamples('weight', [buildSample()]);
  await client.linkMetric({ importStartDate: '2026-04-19' });
  const connections: unknown[] = [];
  provider.injectFault('samples', async () =>
    connections.push(await client.getConnection()),
  );

  await client.runJob();

  expect(connections).toMatchObject([
    {
      currentRun: { state: 'running' },
      importProgress: { fraction: 0, oldestDate: null, entryCount: 0 },
    },
    {
      currentRun: { state: 'running' },
      importProgress: {
        fraction: 0.5,
        oldestDate: '2026-05-18',
        entryCount: 1,
      },
    },
  ]);
});

it('reports progress only for the metric whose history is incomplete', async ({
  client,
}) => {
  await client.linkMetric();
  await client.runJob();

  const { id } = await client.linkMetric({
    sourceRef: 'demo-scale:muscle-mass',
  });

  const { importProgress } = await client.getConnection();
  expect(importProgress?.fractionsByMetricId).toEqual({ [id]: 0 });
});

it('alternates with a metric that is linked during a first import', async ({
  client,
  provider,
}) => {
  await client.linkMetric({ importStartDate: '2026-04-01' });
  provider.injectFault(
    'samples',
    () => client.linkMetric({ sourceRef: 'demo-scale:muscle-mass' }),
    { requestCount: 1 },
  );

  await client.runJob();

  const streamKeys = provider
    .listRequests('samples')
    .map(({ streamKey }) => streamKey);
  expect(streamKeys).toEqual(['weight', 'weight', 'muscle-mass', 'weight']);
});
