import { buildSample, it } from './support';

it('fetches the history in 30-day windows, newest first', async ({
  client,
  provider,
}) => {
  await client.linkMetric({ importStartDate: '2026-04-01' });

  await client.runJob();

  expect(provider.listRequests('samples')).toMatchObject([
    {
      startTime: '2026-05-18T00:00:00.000Z',
      endTime: '2026-06-17T00:00:00.000Z',
    },
    {
      startTime: '2026-04-18T00:00:00.000Z',
      endTime: '2026-05-18T00:00:00.000Z',
    },
    {
      startTime: '2026-03-31T00:00:00.000Z',
      endTime: '2026-04-18T00:00:00.000Z',
    },
  ]);
});

it('fetches from seven days before the checkpoint in later runs', async ({
  client,
  provider,
}) => {
  await client.linkMetric({ importStartDate: '2026-04-01' });
  await client.runJob();
  provider.clearRequests();

  await client.runSync();

  expect(provider.listRequests('samples')).toMatchObject([
    { startTime: '2026-06-08T00:00:00.000Z' },
  ]);
});

it("starts at midnight of importStartDate in the account's time zone", async ({
  createClient,
  provider,
}) => {
  provider.samples.setSamples('weight', [
    {
      externalId: 'before',
      value: 160,
      recordedAt: '2026-05-31T23:59:00+09:00',
    },
    {
      externalId: 'first',
      value: 161,
      recordedAt: '2026-06-01T00:00:00+09:00',
    },
  ]);
  const client = await createClient({ timeZone: 'Asia/Tokyo' });
  await client.connectProvider();
  await client.linkMetric({ importStartDate: '2026-06-01' });

  await client.runJob();

  expect(await client.pullValues()).toEqual([161]);
});

it("omits today's total when importStartDate is tomorrow", async ({
  client,
  provider,
}) => {
  provider.samples.setSamples('weight', [
    buildSample({ recordedAt: '2026-06-15' }),
  ]);
  await client.linkMetric({
    aggregation: 'sum',
    importStartDate: '2026-06-16',
  });

  await client.runJob();

  expect(await client.listRuns()).toMatchObject([
    { outcome: 'succeeded', addedCount: 0, skippedCount: 0 },
  ]);
});

it('imports one year without an importStartDate', async ({
  client,
  provider,
}) => {
  provider.samples.setSamples('weight', [
    { externalId: 'before', value: 160, recordedAt: '2025-06-14' },
    { externalId: 'first', value: 161, recordedAt: '2025-06-15' },
  ]);
  await client.linkMetric({ importStartDate: null });

  await client.runJob();

  expect(await client.pullValues()).toEqual([161]);
});
