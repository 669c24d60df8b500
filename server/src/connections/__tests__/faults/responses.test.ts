import { createHttpAdapter } from '../../providers/httpAdapter';
import { MAX_RESPONSE_BYTES } from '../../providers/providerRequest';
import {
  it,
  MINUTE_MS,
  respondWithHtml,
  respondWithRateLimit,
  respondWithStatus,
  stallResponse,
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

it('fault 13: times out on a stalled response, backs off and keeps lastSyncAt', async ({
  client,
  provider,
  server,
}) => {
  await client.linkMetric();
  await client.runJob();
  server.clock.advanceBy(5 * MINUTE_MS);
  provider.injectFault('samples', stallResponse());
  const connectionSettings = {
    ...server.dependencies.connectionSettings,
    providers: [createHttpAdapter(provider.getDefinition(), 50)],
  };

  await client.requestSync();
  await client.runJob({ ...server.dependencies, connectionSettings });

  expect(await client.getConnection()).toMatchObject({
    errorCode: 'provider_timeout',
    lastSyncAt: '2026-06-15T12:00:00.000Z',
    nextSyncAt: expect.stringMatching(/T12:0(5:5|6:00)/),
  });
});

it.for([
  { name: 'HTML', fault: respondWithHtml(200) },
  { name: 'no body', fault: respondWithStatus(200) },
  { name: 'truncated JSON', fault: respondWithStatus(200, '{"samples": [') },
  { name: 'JSON without samples', fault: respondWithStatus(200, { data: [] }) },
  {
    name: 'an oversized body',
    fault: respondWithStatus(200, {
      samples: [],
      padding: 'x'.repeat(MAX_RESPONSE_BYTES),
    }),
  },
])(
  'fault 14: fails on a 200 with $name',
  async ({ fault }, { client, provider }) => {
    provider.injectFault('samples', fault);
    await client.linkMetric();

    await client.runJob();

    expect(await client.getConnection()).toMatchObject({
      errorCode: 'invalid_response',
      lastSyncAt: null,
      importProgress: { fraction: 0 },
    });
  },
);

it('does not follow a redirect', async ({ client, provider }) => {
  provider.injectFault('samples', reply =>
    reply.redirect(`${provider.issuer}/account`),
  );
  await client.linkMetric();

  await client.runJob();

  expect(provider.listRequests('account')).toEqual([]);
  expect(await client.getConnection()).toMatchObject({
    errorCode: 'invalid_response',
  });
});

it('reports a dropped socket as an unavailable provider', async ({
  client,
  provider,
}) => {
  provider.injectFault('samples', reply => reply.hijack().raw.destroy());
  await client.linkMetric();

  await client.runJob();

  expect(await client.getConnection()).toMatchObject({
    errorCode: 'provider_unavailable',
  });
});
