import {
  startTestServer,
  type TestServer,
  type TestUser,
} from '../../../../test/server/testServer';

let user: TestUser;
let receipt: string;
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

beforeEach(async () => {
  user = await server.createAccount();
  receipt = `dev:${user.accountId}`;
  server.fakeStore.setAvailable(true);
});

function sendReceipt(sender: TestUser, fields = {}) {
  return sender.post('/subscription/verify', {
    store: 'google',
    receipt,
    ...fields,
  });
}

async function isSubscriber(account: TestUser) {
  return (await account.get('/subscription')).body.active;
}

it("answers with the store's state", async () => {
  const { body } = await sendReceipt(user);

  expect(body).toEqual({
    active: true,
    expiresAt: '2026-07-15T12:00:00.000Z',
    productId: 'app.rangeline.plus.monthly',
    willRenew: true,
  });
});

it('shows the subscription to a device without the receipt', async () => {
  await sendReceipt(user);

  const tablet = await server.createAccount({ email: user.email });

  expect(await isSubscriber(tablet)).toBe(true);
});

it('updates the state when the same account sends the receipt again', async () => {
  await sendReceipt(user);
  server.fakeStore.setPurchase(receipt, { isActive: false });

  expect((await sendReceipt(user)).body.active).toBe(false);
});

it('keeps an active subscription when another device sends an expired receipt', async () => {
  await sendReceipt(user);
  server.fakeStore.setPurchase('dev:expired', { isActive: false });

  const { body } = await sendReceipt(user, { receipt: 'dev:expired' });

  expect(body.active).toBe(true);
});

it('rejects a receipt that the store did not issue', async () => {
  expect(await sendReceipt(user, { receipt: 'forged' })).toMatchObject({
    status: 400,
    body: { code: 'invalid_receipt' },
  });
});

it('answers 503 during a store outage', async () => {
  server.fakeStore.setAvailable(false);

  expect(await sendReceipt(user)).toMatchObject({
    status: 503,
    body: { code: 'store_unavailable' },
  });
});

it('keeps the subscription during a store outage', async () => {
  await sendReceipt(user);
  server.fakeStore.setAvailable(false);

  await sendReceipt(user);

  expect(await isSubscriber(user)).toBe(true);
});

it('limits an account to 30 receipts a minute', async () => {
  await Promise.all(Array.from({ length: 30 }, () => sendReceipt(user)));

  expect((await sendReceipt(user)).status).toBe(429);
});

describe('a second account', () => {
  let secondUser: TestUser;

  beforeEach(async () => {
    secondUser = await server.createAccount();
  });

  it('is refused the purchase without Restore', async () => {
    await sendReceipt(user);

    expect(await sendReceipt(secondUser)).toMatchObject({
      status: 409,
      body: { code: 'purchase_in_use' },
    });
  });

  it('takes the purchase from the first with Restore', async () => {
    await sendReceipt(user);

    await sendReceipt(secondUser, { isRestore: true });

    expect([await isSubscriber(user), await isSubscriber(secondUser)]).toEqual([
      false,
      true,
    ]);
  });

  it('does not share a purchase that both send at once', async () => {
    const responses = await Promise.all([
      sendReceipt(user),
      sendReceipt(secondUser),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('ends the access of a purchase that its own replaces', async () => {
    await sendReceipt(user);
    server.fakeStore.setPurchase('dev:successor', {
      replacedPurchaseId: receipt,
    });

    await sendReceipt(secondUser, { receipt: 'dev:successor' });

    expect(await isSubscriber(user)).toBe(false);
  });
});
