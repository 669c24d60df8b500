import { it } from '../../../server/src/connections/__tests__/support';

it.for([
  { mode: 'healthy', errorCode: null },
  { mode: 'unavailable', errorCode: 'provider_unavailable' },
  { mode: 'refusing', errorCode: 'access_refused' },
  { mode: 'rate-limited', errorCode: 'rate_limited' },
])(
  'mode $mode gives a connection the errorCode $errorCode',
  async ({ mode, errorCode }, { client, server }) => {
    await server.client.put('/dev/providers/demo-scale/mode', { mode });

    await client.runSync();

    expect(await client.getConnection()).toMatchObject({ errorCode });
  },
);

it('lists the mode of each provider', async ({ server }) => {
  await server.client.put('/dev/providers/demo-bank/mode', { mode: 'slow' });

  const { body } = await server.client.get('/dev/providers');

  expect(body).toContainEqual({
    id: 'demo-bank',
    name: 'Demo Bank',
    mode: 'slow',
  });
});

it('revokes the grants', async ({ client, server }) => {
  await server.client.post('/dev/providers/demo-scale/revoke');

  await client.runSync();

  expect(await client.getConnection()).toMatchObject({ status: 'revoked' });
});

it('adds a sample to the first stream', async ({ client, server }) => {
  await client.linkMetric();
  await server.client.post('/dev/providers/demo-scale/samples', { value: 158 });

  await client.runSync();

  expect(await client.pullValues()).toEqual([158]);
});
