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

const OWNER_ROWS = {
  dashboards: [buildDashboard()],
  metrics: [buildMetric()],
  milestones: [buildMilestone()],
  entries: [buildEntry()],
};

let owner: TestUser;
let otherUser: TestUser;
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

beforeEach(async () => {
  owner = await server.createSubscriber({ timeZone: 'Europe/Berlin' });
  otherUser = await server.createSubscriber();
  await owner.post('/sync/push', OWNER_ROWS);
});

async function getTimeZone({ accountId }: TestUser) {
  const account = await server.database
    .selectFrom('accounts')
    .select('timeZone')
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow();
  return account.timeZone;
}

it("pulls none of another account's rows", async () => {
  await otherUser.post('/sync/push', {
    entries: [1, 2, 3, 4].map(value => buildEntry({ value })),
  });

  const { body } = await otherUser.get('/sync/pull');

  expect(body).toMatchObject({
    ...createEmptyRowSet(),
    entries: [{ value: 1 }, { value: 2 }, { value: 3 }, { value: 4 }],
  });
});

describe.each(Object.keys(OWNER_ROWS))(
  "a push of another account's id to %s",
  table => {
    const pushVersion = (updatedAt: string) =>
      otherUser.post('/sync/push', {
        [table]: [{ ...OWNER_ROWS[table][0], updatedAt }],
      });

    it("does not change the owner's row", async () => {
      await pushVersion('2099-01-01T00:00:00.000Z');

      expect((await owner.get('/sync/pull')).body).toMatchObject(OWNER_ROWS);
    });

    it("does not return the owner's row as the winner", async () => {
      const { body } = await pushVersion('1999-01-01T00:00:00.000Z');

      expect(body.supersededRows).toEqual(createEmptyRowSet());
    });
  },
);

it.each([
  ['POST', '/auth/sign-out'],
  ['DELETE', '/account/data'],
  ['DELETE', '/account'],
])(
  "leaves another account's session and rows alone on %s %s",
  async (method, path) => {
    await otherUser.sendRequest(path, { method });

    expect((await owner.get('/sync/pull')).body).toMatchObject(OWNER_ROWS);
  },
);

it("sets only the caller's time zone", async () => {
  await otherUser.put('/account/time-zone', { timeZone: 'Asia/Tokyo' });

  expect([await getTimeZone(otherUser), await getTimeZone(owner)]).toEqual([
    'Asia/Tokyo',
    'Europe/Berlin',
  ]);
});

it("does not report another account's subscription", async () => {
  const freeUser = await server.createAccount();

  expect((await freeUser.get('/subscription')).body).toEqual({
    active: false,
    expiresAt: null,
    productId: null,
    willRenew: false,
  });
});
