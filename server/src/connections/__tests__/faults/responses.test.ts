import { createHttpAdapter } from '../../providers/httpAdapter';
import { MAX_RESPONSE_BYTES } from '../../providers/providerRequest';
import {
  it,
  MINUTE_MS,
  respondWithHtml,
  respondWithStatus,
  stallResponse,
} from '../support';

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
