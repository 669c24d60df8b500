import {
  buildSample,
  buildSamples,
  HOUR_MS,
  it,
  MINUTE_MS,
  respondWithRateLimit,
} from '../support';

describe.each([
  { retryAfter: '600', blockedAt: '12:09:59', allowedAt: '12:10:00' },
  {
    retryAfter: 'Mon, 15 Jun 2026 12:30:00 GMT',
    blockedAt: '12:29:59',
    allowedAt: '12:30:00',
  },
  { retryAfter: undefined, blockedAt: '12:00:50', allowedAt: '12:01:00' },
])(
  'fault 12: a 429 at 12:00 with Retry-After $retryAfter',
  ({ retryAfter, blockedAt, allowedAt }) => {
    it(`blocks "Sync now" at ${blockedAt}`, async ({
      client,
      provider,
      server,
    }) => {
      provider.injectFault('samples', respondWithRateLimit(retryAfter));
      await client.linkMetric();
      await client.runJob();
      server.clock.setTime(`2026-06-15T${blockedAt}Z`);

      await client.runSync();

      expect(provider.listRequests('samples')).toHaveLength(1);
      expect(await client.getConnection()).toMatchObject({
        errorCode: 'rate_limited',
        currentRun: null,
      });
    });

    it(`is retried at ${allowedAt}`, async ({ client, provider, server }) => {
      provider.injectFault('samples', respondWithRateLimit(retryAfter), {
        requestCount: 1,
      });
      await client.linkMetric();
      await client.runJob();
      server.clock.setTime(`2026-06-15T${allowedAt}Z`);

      await client.runJob();

      expect(await client.getConnection()).toMatchObject({ status: 'active' });
    });
  },
);

describe('with a limit of two requests a minute', () => {
  async function runLimitedSyncs({ client, provider, server }, runCount) {
    for (let index = 0; index < runCount; index++) {
      provider.injectFault('samples', respondWithRateLimit('60'), {
        skipCount: 2,
      });
      await client.runSync();
      server.clock.advanceBy(MINUTE_MS);
    }
  }

  it('completes a first import of three pages', async ({
    client,
    provider,
    server,
  }) => {
    provider.samples.pageSize = 1;
    provider.samples.setSamples('weight', buildSamples([160, 161, 162]));
    await client.linkMetric();

    await runLimitedSyncs({ client, provider, server }, 3);

    expect(await client.pullValues()).toEqual([160, 161, 162]);
    expect(await client.getConnection()).toMatchObject({
      status: 'active',
      importProgress: null,
    });
  });

  it('reaches the third metric in the second run', async ({
    client,
    provider,
    server,
  }) => {
    await client.linkMetric({ sourceRef: 'demo-scale:weight' });
    await client.linkMetric({ sourceRef: 'demo-scale:body-fat', unit: '%' });
    await client.linkMetric({ sourceRef: 'demo-scale:muscle-mass' });
    await client.runJob();
    provider.samples.setSamples('muscle-mass', [buildSample({ value: 125 })]);

    await runLimitedSyncs({ client, provider, server }, 2);

    expect(await client.pullValues()).toEqual([125]);
    expect(await client.getConnection()).toMatchObject({ status: 'active' });
  });

  it('restarts the recent window on the next day, when its end has moved', async ({
    client,
    provider,
    server,
  }) => {
    await client.linkMetric();
    await client.runJob();
    provider.samples.pageSize = 1;
    provider.samples.setSamples('weight', buildSamples([160, 161, 162]));
    await runLimitedSyncs({ client, provider, server }, 1);
    server.clock.advanceBy(24 * HOUR_MS);
    provider.clearRequests();

    await runLimitedSyncs({ client, provider, server }, 1);

    expect(provider.listRequests('samples')[0]).not.toHaveProperty('pageToken');
  });
});
