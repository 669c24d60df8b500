import { buildSample, buildSamples, it, respondWithStatus } from '../support';

it('fault 16: fails on a repeating page token', async ({
  client,
  provider,
}) => {
  provider.injectFault(
    'samples',
    respondWithStatus(200, { samples: [], nextPageToken: 'same' }),
  );
  await client.linkMetric();

  await client.runJob();

  expect(provider.listRequests('samples')).toHaveLength(2);
  expect(await client.getConnection()).toMatchObject({
    errorCode: 'invalid_response',
    errorMessage: 'nextPageToken repeats an earlier page token',
  });
});

it.for([
  { name: 'one page', pageSize: 2 },
  { name: 'two pages', pageSize: 1 },
])(
  'fault 17: stores one entry for a sample that is twice on $name',
  async ({ pageSize }, { client, provider }) => {
    provider.samples.pageSize = pageSize;
    provider.samples.setSamples('weight', [
      buildSample({ value: 160 }),
      buildSample({ value: 160 }),
    ]);
    await client.linkMetric();

    await client.runJob();

    expect(await client.pullValues()).toEqual([160]);
    expect(await client.listRuns()).toMatchObject([
      { addedCount: 1, correctedCount: 0 },
    ]);
  },
);

it('fault 18: restarts the window after an expired page token', async ({
  client,
  provider,
}) => {
  provider.samples.pageSize = 2;
  provider.samples.setSamples('weight', buildSamples([160, 161, 162]));
  provider.injectFault('samples', () => provider.samples.expirePageTokens(), {
    skipCount: 1,
    requestCount: 1,
  });
  await client.linkMetric();

  await client.runJob();

  const hasPageToken = provider
    .listRequests('samples')
    .map(query => 'pageToken' in query);
  expect(hasPageToken).toEqual([false, true, false, true]);
  expect(await client.pullValues()).toEqual([160, 161, 162]);
});

it('fault 18: fails when the page token expires again after the restart', async ({
  client,
  provider,
}) => {
  provider.samples.pageSize = 1;
  provider.samples.setSamples('weight', buildSamples([160, 161]));
  provider.injectFault('samples', () => provider.samples.expirePageTokens());
  await client.linkMetric();

  await client.runJob();

  expect(provider.listRequests('samples')).toHaveLength(4);
  expect(await client.getConnection()).toMatchObject({
    errorCode: 'invalid_response',
  });
});

it.for([{ nextPageToken: null }, { nextPageToken: '' }])(
  'ends the window at a nextPageToken of $nextPageToken',
  async ({ nextPageToken }, { client, provider }) => {
    provider.injectFault(
      'samples',
      respondWithStatus(200, { samples: [], nextPageToken }),
    );
    await client.linkMetric();

    await client.runJob();

    expect(await client.getConnection()).toMatchObject({
      status: 'active',
      importProgress: null,
    });
  },
);
