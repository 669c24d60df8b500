import { DAY_MS } from '@rangeline/core';
import {
  startTestServer,
  type TestServer,
} from '../../../../test/server/testServer';
import { deleteExpiredSessions } from '../sessions';
import { deleteExpiredSignInCodes } from '../signInCodes';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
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
