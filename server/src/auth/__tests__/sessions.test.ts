import { DAY_MS } from '@rangeline/core';
import {
  startTestServer,
  type TestServer,
} from '../../../../test/server/testServer';
import { deleteExpiredSessions } from '../sessions';
import { deleteExpiredSignInCodes } from '../signInCodes';

const SUBSCRIBER_ENDPOINTS = [
  ['POST', '/sync/push'],
  ['GET', '/sync/pull'],
];
const SESSION_ENDPOINTS = [
  ...SUBSCRIBER_ENDPOINTS,
  ['POST', '/auth/sign-out'],
  ['PUT', '/account/time-zone'],
  ['DELETE', '/account/data'],
  ['DELETE', '/account'],
  ['GET', '/subscription'],
  ['POST', '/subscription/verify'],
];

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

describe.each(SESSION_ENDPOINTS)('%s %s', (method, path) => {
  it.each([undefined, 'rls_unknown'])(
    'answers 401 to the token %s',
    async token => {
      const response = await server
        .createClient(token)
        .sendRequest(path, { method });

      expect(response).toMatchObject({
        status: 401,
        body: { code: 'unauthorized' },
      });
    },
  );
});

describe.each(SUBSCRIBER_ENDPOINTS)('%s %s', (method, path) => {
  it('answers 402 without a subscription', async () => {
    const user = await server.createAccount();

    expect(await user.sendRequest(path, { method })).toMatchObject({
      status: 402,
      body: { code: 'subscription_required' },
    });
  });

  it('answers 402 once the subscription has expired', async () => {
    const user = await server.createSubscriber();

    await server.setSubscriptionActive(user, false);

    expect((await user.sendRequest(path, { method })).status).toBe(402);
  });
});

it('stores no session token', async () => {
  const user = await server.createAccount();

  const sessions = await server.database
    .selectFrom('sessions')
    .selectAll()
    .execute();

  expect(JSON.stringify(sessions)).not.toContain(user.token);
});

it('ends a session on sign-out', async () => {
  const user = await server.createAccount();

  await user.post('/auth/sign-out');

  expect((await user.get('/subscription')).status).toBe(401);
});

it("keeps the account's other sessions on sign-out", async () => {
  const phone = await server.createAccount();
  const tablet = await server.createAccount({ email: phone.email });

  await phone.post('/auth/sign-out');

  expect((await tablet.get('/subscription')).status).toBe(200);
});

it('ends a session that is unused for 180 days', async () => {
  const user = await server.createAccount();

  server.clock.advanceBy(180 * DAY_MS);

  expect((await user.get('/subscription')).status).toBe(401);
});

it('keeps a session that is used every 179 days', async () => {
  const user = await server.createAccount();

  server.clock.advanceBy(179 * DAY_MS);
  await user.get('/subscription');
  server.clock.advanceBy(179 * DAY_MS);

  expect((await user.get('/subscription')).status).toBe(200);
});

it('deletes only the expired sessions', async () => {
  await server.createAccount();
  server.clock.advanceBy(180 * DAY_MS);
  const { accountId } = await server.createAccount();

  await deleteExpiredSessions(server.database, server.clock.getCurrentTime());

  const sessions = await server.database
    .selectFrom('sessions')
    .select('accountId')
    .execute();
  expect(sessions).toEqual([{ accountId }]);
});

it('deletes only the expired sign-in codes', async () => {
  await server.client.post('/auth/request', { email: 'old@example.com' });
  server.clock.advanceBy(DAY_MS);
  await server.client.post('/auth/request', { email: 'new@example.com' });

  await deleteExpiredSignInCodes(
    server.database,
    server.clock.getCurrentTime(),
  );

  const codes = await server.database
    .selectFrom('signInCodes')
    .select('email')
    .execute();
  expect(codes).toEqual([{ email: 'new@example.com' }]);
});
