import { buildSample, it, MINUTE_MS } from '../support';

function buildDailyTotal(value: number) {
  return buildSample({ externalId: 'total', recordedAt: '2026-06-15', value });
}

it.beforeEach(async ({ client, provider }) => {
  provider.samples.setSamples('weight', [buildDailyTotal(3000)]);
  await client.linkMetric({ aggregation: 'sum' });
  await client.runJob();
});

it('fault 20: corrects a daily total that grows from 3,000 to 9,000', async ({
  client,
  provider,
}) => {
  provider.samples.setSamples('weight', [buildDailyTotal(9000)]);

  await client.runSync();

  const [latestRun] = await client.listRuns();
  expect(await client.pullValues()).toEqual([9000]);
  expect(latestRun).toMatchObject({ addedCount: 0, correctedCount: 1 });
});

it('fault 20: writes no row for an identical repeat', async ({
  client,
  provider,
  server,
}) => {
  const { body: firstPull } = await client.user.get('/sync/pull');
  // At an unchanged time, a rewritten entry would lose the conflict and stay unnoticed.
  server.clock.advanceBy(MINUTE_MS);

  await client.runSync();

  const { body: secondPull } = await client.user.get(
    `/sync/pull?since=${firstPull.cursor}`,
  );
  expect(provider.listRequests('samples')).toHaveLength(2);
  expect(secondPull.entries).toEqual([]);
});

it('fault 22: tombstones a sample that the provider reports as deleted', async ({
  client,
  provider,
}) => {
  provider.samples.deletedIds = ['total', 'never-imported'];

  await client.runSync();

  const [latestRun] = await client.listRuns();
  expect(await client.pullEntries()).toMatchObject([
    { externalId: 'total', deletedAt: '2026-06-15T12:00:00.001Z' },
  ]);
  expect(latestRun.deletedCount).toBe(1);
});

it('fault 22: keeps a sample that is merely absent', async ({
  client,
  provider,
}) => {
  provider.samples.setSamples('weight', []);

  await client.runSync();

  expect(await client.pullValues()).toEqual([3000]);
});

it("fault 23: keeps the user's edit when the provider corrects the sample", async ({
  client,
  provider,
}) => {
  const [entry] = await client.pullEntries();
  await client.pushUpdate('entries', entry, {
    value: 3500,
    isUserEdited: true,
  });
  provider.samples.setSamples('weight', [buildDailyTotal(9000)]);

  await client.runSync();

  expect(await client.pullValues()).toEqual([3500]);
});

it("fault 23: keeps the user's edit when the provider deletes the sample", async ({
  client,
  provider,
}) => {
  const [entry] = await client.pullEntries();
  await client.pushUpdate('entries', entry, {
    value: 3500,
    isUserEdited: true,
  });
  provider.samples.deletedIds = ['total'];

  await client.runSync();

  expect(await client.pullValues()).toEqual([3500]);
});

it('fault 23: does not restore an entry that the user deleted', async ({
  client,
  provider,
}) => {
  const [entry] = await client.pullEntries();
  await client.pushUpdate('entries', entry, {
    deletedAt: '2026-06-15T12:00:00.000Z',
    isUserEdited: true,
  });
  provider.samples.setSamples('weight', [buildDailyTotal(9000)]);

  await client.runSync();

  expect(await client.pullValues()).toEqual([]);
});
