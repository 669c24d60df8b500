import { createEmptyRowSet } from '@rangeline/core';
import {
  buildDashboard,
  buildEntry,
  buildMetric,
  buildMilestone,
} from '../../../../test/builders';
import {
  startTestServer,
  type TestServer,
  type TestUser,
} from '../../../../test/server/testServer';
import { resumeSession } from '../../auth/sessions';
import { pushRows } from '../../sync/pushRows';

let user: TestUser;
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

beforeEach(async () => {
  user = await server.createSubscriber();
});

describe.each(['/account/data', '/account'])('DELETE %s', path => {
  it.each([
    ['dashboards', buildDashboard()],
    ['metrics', buildMetric()],
    ['milestones', buildMilestone()],
    ['entries', buildEntry()],
  ])('removes the %s', async (table, row) => {
    await user.post('/sync/push', { [table]: [row] });

    await user.delete(path);

    const rows = await server.database
      .selectFrom(table)
      .selectAll()
      .where('accountId', '=', user.accountId)
      .execute();
    expect(rows).toEqual([]);
  });

  it("signs the account's other devices out", async () => {
    const tablet = await server.createAccount({ email: user.email });

    await user.delete(path);

    expect((await tablet.get('/sync/pull')).status).toBe(401);
  });

  it('needs no active subscription', async () => {
    await server.setSubscriptionActive(user, false);

    expect((await user.delete(path)).status).toBe(204);
  });

  it('refuses a push that was authenticated before the deletion', async () => {
    const session = await resumeSession(
      server.database,
      user.token,
      server.clock.getCurrentTime(),
    );
    await user.delete(path);

    const push = pushRows(server.dependencies, session, {
      ...createEmptyRowSet(),
      entries: [buildEntry()],
    });

    await expect(push).rejects.toMatchObject({ statusCode: 401 });
  });
});

it('keeps the subscription when only the data is deleted', async () => {
  await user.delete('/account/data');

  const newSession = await server.createAccount({ email: user.email });

  expect((await newSession.get('/subscription')).body.active).toBe(true);
});

it('keeps an earlier cursor valid when only the data is deleted', async () => {
  await user.post('/sync/push', { entries: [buildEntry(), buildEntry()] });
  const { cursor } = (await user.get('/sync/pull')).body;
  await user.delete('/account/data');
  const newSession = await server.createAccount({ email: user.email });

  await newSession.post('/sync/push', { entries: [buildEntry({ value: 7 })] });

  expect(
    (await newSession.get(`/sync/pull?since=${cursor}`)).body.entries,
  ).toMatchObject([{ value: 7 }]);
});

it.each(['accounts', 'signInCodes'])(
  'removes the email address of a deleted account from %s',
  async table => {
    await server.client.post('/auth/request', { email: user.email });

    await user.delete('/account');

    const rows = await server.database
      .selectFrom(table)
      .selectAll()
      .where('email', '=', user.email)
      .execute();
    expect(rows).toEqual([]);
  },
);

it("frees a deleted account's purchase for another account", async () => {
  const receipt = { store: 'apple', receipt: 'dev:freed' };
  await user.post('/subscription/verify', receipt);
  await user.delete('/account');
  const newUser = await server.createAccount();

  const { body } = await newUser.post('/subscription/verify', receipt);

  expect(body.active).toBe(true);
});
