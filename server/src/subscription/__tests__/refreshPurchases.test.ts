import {
  startTestServer,
  type TestServer,
  type TestUser,
} from '../../../../test/server/testServer';
import { refreshDuePurchases } from '../refreshPurchases';

const PURCHASED_AT = '2026-06-15T12:00:00.000Z';
const EXPIRES_AT = '2026-07-15T12:00:00.000Z';

let user: TestUser;
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

beforeEach(async () => {
  server.clock.setTime(PURCHASED_AT);
  server.fakeStore.setAvailable(true);
  await server.database.deleteFrom('purchases').execute();
  user = await server.createSubscriber();
});

afterEach(() => vi.restoreAllMocks());

function setStoreState(state: object) {
  server.fakeStore.setPurchase(`dev:${user.accountId}`, state);
}

async function refreshAt(timestamp: string) {
  server.clock.setTime(timestamp);
  await refreshDuePurchases(server.dependencies);
  return (await user.get('/subscription')).body;
}

it('notices a renewal at expiry, between two daily checks', async () => {
  setStoreState({ expiresAt: new Date(EXPIRES_AT) });
  await refreshAt('2026-07-15T11:00:00.000Z');
  setStoreState({ expiresAt: new Date('2026-08-15T12:00:00.000Z') });

  expect(await refreshAt(EXPIRES_AT)).toMatchObject({
    active: true,
    expiresAt: '2026-08-15T12:00:00.000Z',
  });
});

it('asks hourly while the store is processing a renewal', async () => {
  setStoreState({ isActive: true, expiresAt: new Date(EXPIRES_AT) });
  await refreshAt(EXPIRES_AT);
  setStoreState({ expiresAt: new Date('2026-08-15T12:00:00.000Z') });

  const { expiresAt } = await refreshAt('2026-07-15T13:00:00.000Z');

  expect(expiresAt).toBe('2026-08-15T12:00:00.000Z');
});

it('notices a refund within a day', async () => {
  setStoreState({ isActive: false });

  expect((await refreshAt('2026-06-16T12:00:00.000Z')).active).toBe(false);
});

it('notices a late payment after the subscription lapsed', async () => {
  setStoreState({ isActive: false, expiresAt: new Date(EXPIRES_AT) });
  await refreshAt(EXPIRES_AT);
  setStoreState({ isActive: true });

  expect((await refreshAt('2026-07-16T12:00:00.000Z')).active).toBe(true);
});

it('ends a cancelled subscription at expiry without asking the store', async () => {
  setStoreState({ willRenew: false, expiresAt: new Date(EXPIRES_AT) });
  await refreshAt('2026-06-20T12:00:00.000Z');

  server.clock.setTime(EXPIRES_AT);

  expect((await user.get('/subscription')).body.active).toBe(false);
});

it('ends a subscription that the store no longer knows', async () => {
  vi.spyOn(server.fakeStore, 'fetchPurchase').mockResolvedValue(null);

  expect((await refreshAt('2026-06-16T12:00:00.000Z')).active).toBe(false);
});

it.each([
  ['2026-07-18T11:59:00.000Z', true],
  ['2026-07-18T12:00:00.000Z', false],
])(
  'bridges an outage for three days after expiry: at %s active is %s',
  async (timestamp, expectedActive) => {
    server.fakeStore.setAvailable(false);

    expect((await refreshAt(timestamp)).active).toBe(expectedActive);
  },
);

it('asks again 15 minutes after an outage', async () => {
  server.fakeStore.setAvailable(false);
  await refreshAt(EXPIRES_AT);
  server.fakeStore.setAvailable(true);

  expect((await refreshAt('2026-07-15T12:15:00.000Z')).expiresAt).toBe(
    '2026-08-14T12:15:00.000Z',
  );
});

it('does not ask the store twice in a day', async () => {
  const fetchPurchase = vi.spyOn(server.fakeStore, 'fetchPurchase');

  await refreshAt('2026-06-16T11:59:00.000Z');

  expect(fetchPurchase).not.toHaveBeenCalled();
});

it('stops asking about a purchase that expired months ago', async () => {
  setStoreState({ isActive: false, expiresAt: new Date(EXPIRES_AT) });
  await refreshAt('2026-11-01T12:00:00.000Z');
  const fetchPurchase = vi.spyOn(server.fakeStore, 'fetchPurchase');

  await refreshAt('2026-11-05T12:00:00.000Z');

  expect(fetchPurchase).not.toHaveBeenCalled();
});

it('checks each of 25 purchases once with two workers', async () => {
  await Promise.all(
    Array.from({ length: 24 }, () => server.createSubscriber()),
  );
  const fetchPurchase = vi.spyOn(server.fakeStore, 'fetchPurchase');

  await Promise.all([refreshAt(EXPIRES_AT), refreshAt(EXPIRES_AT)]);

  expect(fetchPurchase).toHaveBeenCalledTimes(25);
});
