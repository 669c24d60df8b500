import type { Metric } from '@rangeline/core';
import { buildSample, it, respondWithStatus } from '../support';
import type { ConnectionClient } from '../support/ConnectionClient';

const TOMBSTONE = { deletedAt: '2026-06-15T12:00:00.000Z' };

it('fault 25: reconnects the same provider account as the same connection', async ({
  client,
  provider,
}) => {
  provider.grants.revokeAllGrants();
  await client.runJob();
  const revokedConnection = await client.getConnection();

  const response = await client.connectProvider();

  expect(revokedConnection.status).toBe('revoked');
  expect(response.body).toMatchObject({
    id: revokedConnection.id,
    status: 'active',
    errorCode: null,
  });
});

it('fault 25: fills a gap of two months after a reconnect, without duplicates', async ({
  client,
  provider,
  server,
}) => {
  provider.samples.setSamples('weight', [
    buildSample({ externalId: 'june', value: 160, recordedAt: '2026-06-15' }),
    buildSample({ externalId: 'july', value: 161, recordedAt: '2026-07-15' }),
    buildSample({ externalId: 'august', value: 162, recordedAt: '2026-08-15' }),
  ]);
  await client.linkMetric();
  await client.runJob();
  provider.grants.revokeAllGrants();
  await client.runSync();
  server.clock.setTime('2026-08-15T12:00:00Z');
  await server.setSubscriptionActive(client.user, true);

  await client.connectProvider();
  await client.runJob();

  expect(await client.pullValues()).toEqual([160, 161, 162]);
});

it('fault 26: rejects another provider account and keeps the connection', async ({
  client,
}) => {
  const connection = await client.getConnection();

  const { status, body } = await client.connectProvider({
    accountId: 'sam@example.com',
  });

  expect([status, body.code]).toEqual([409, 'provider_account_mismatch']);
  expect(await client.getConnection()).toEqual(connection);
});

it('fault 26: imports the whole history of another provider account after a disconnect', async ({
  client,
  provider,
}) => {
  await client.linkMetric({ importStartDate: '2026-04-01' });
  await client.runJob();
  await client.disconnectProvider();
  provider.samples.setSamples('weight', [
    buildSample({ value: 130, recordedAt: '2026-04-01' }),
  ]);

  await client.connectProvider({ accountId: 'sam@example.com' });
  await client.runJob();

  expect(await client.pullValues()).toEqual([130]);
});

it.for<[string, (client: ConnectionClient, metric: Metric) => unknown]>([
  ['disconnects', client => client.disconnectProvider()],
  [
    'unlinks the metric',
    (client, metric) =>
      client.pushUpdate('metrics', metric, {
        source: 'manual',
        sourceRef: null,
      }),
  ],
  [
    'links another stream',
    (client, metric) =>
      client.pushUpdate('metrics', metric, {
        sourceRef: 'demo-scale:muscle-mass',
      }),
  ],
  [
    'deletes the metric',
    (client, metric) => client.pushUpdate('metrics', metric, TOMBSTONE),
  ],
  [
    'deletes the dashboard',
    client => client.pushUpdate('dashboards', client.dashboard, TOMBSTONE),
  ],
  ['deletes all data', client => client.user.delete('/account/data')],
  ['deletes the account', client => client.user.delete('/account')],
])(
  'fault 27: commits nothing after the user %s during a run',
  async ([, interruptRun], { client, provider, server }) => {
    const metric = await client.linkMetric();
    provider.injectFault('samples', async reply => {
      await interruptRun(client, metric);
      return reply.send({ samples: [buildSample()] });
    });

    await client.runJob();

    const listRows = (table: 'entries' | 'importCheckpoints') =>
      server.database
        .selectFrom(table)
        .selectAll()
        .where('metricId', '=', metric.id)
        .execute();
    expect(provider.listRequests('samples')).toHaveLength(1);
    expect(await listRows('entries')).toEqual([]);
    expect(await listRows('importCheckpoints')).toEqual([]);
    expect(
      await server.database.selectFrom('connectionRuns').selectAll().execute(),
    ).toEqual([]);
  },
);

it('fault 28: disconnects when the revocation returns 503', async ({
  client,
  provider,
}) => {
  provider.injectFault('revoke', respondWithStatus(503));

  const response = await client.disconnectProvider();

  expect(response.status).toBe(204);
  expect(provider.listRequests('revoke')).toHaveLength(1);
  expect(await client.getConnection()).toBeNull();
});
