import { generateKeyPairSync } from 'node:crypto';
import Fastify from 'fastify';
import { jwtVerify } from 'jose';
import { createTestClock } from '../../../../test/server/testClock';
import { createGoogleVerifier } from '../google/googleVerifier';

const serviceAccountKey = generateKeyPairSync('rsa', { modulusLength: 2048 });
const clock = createTestClock();

let storeResponse: { statusCode: number; body?: object };
let assertions: string[];
let verifier;

const store = Fastify()
  .addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (_request, text) => new URLSearchParams(text),
  )
  .post('/token', async ({ body }) => {
    assertions.push(body.get('assertion'));
    return { access_token: 'access-1', expires_in: 3600 };
  })
  .get(
    '/androidpublisher/v3/applications/app.rangeline/purchases/subscriptionsv2/tokens/abc.AO-J1_x',
    ({ headers }, reply) =>
      headers.authorization === 'Bearer access-1'
        ? reply.code(storeResponse.statusCode).send(storeResponse.body)
        : reply.code(401).send(),
  );
const storeUrl = await store.listen({ host: '127.0.0.1', port: 0 });

function setSubscription(fields = {}, lineItemFields = {}) {
  const lineItem = {
    productId: 'monthly',
    expiryTime: '2026-07-15T00:00:00.123456789Z',
    autoRenewingPlan: { autoRenewEnabled: true },
    ...lineItemFields,
  };
  storeResponse = {
    statusCode: 200,
    body: {
      subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
      lineItems: [lineItem],
      ...fields,
    },
  };
}

const fetchPurchase = () => verifier.fetchPurchase('abc.AO-J1_x');

beforeEach(() => {
  assertions = [];
  setSubscription();
  const serviceAccount = {
    email: 'verifier@example.com',
    privateKey: serviceAccountKey.privateKey,
    tokenUrl: `${storeUrl}/token`,
  };
  verifier = createGoogleVerifier(
    {
      packageName: 'app.rangeline',
      productIds: ['monthly'],
      serviceAccount,
      apiUrl: storeUrl,
    },
    clock,
  );
});

afterAll(() => store.close());

it.each([
  ['abc.AO-J1_x', 'abc.AO-J1_x'],
  ['dev:1', null],
  ['..', null],
  ['a/b?c', null],
])(
  'reads the receipt %s as the purchase id %s',
  async (receipt, expectedId) => {
    expect(await verifier.readPurchaseId(receipt)).toBe(expectedId);
  },
);

it('reads an active subscription', async () => {
  expect(await fetchPurchase()).toEqual({
    productId: 'monthly',
    isActive: true,
    expiresAt: new Date('2026-07-15T00:00:00.123Z'),
    willRenew: true,
  });
});

it.each([
  ['SUBSCRIPTION_STATE_IN_GRACE_PERIOD', true],
  ['SUBSCRIPTION_STATE_CANCELED', true],
  ['SUBSCRIPTION_STATE_ON_HOLD', false],
  ['SUBSCRIPTION_STATE_PAUSED', false],
  ['SUBSCRIPTION_STATE_EXPIRED', false],
])('reads %s as active: %s', async (subscriptionState, expectedActive) => {
  setSubscription({ subscriptionState });

  expect((await fetchPurchase()).isActive).toBe(expectedActive);
});

it('grants nothing to a pending purchase', async () => {
  setSubscription(
    { subscriptionState: 'SUBSCRIPTION_STATE_PENDING' },
    { expiryTime: undefined },
  );

  expect(await fetchPurchase()).toMatchObject({
    isActive: false,
    expiresAt: null,
  });
});

it('reads an omitted autoRenewEnabled as no renewal', async () => {
  setSubscription({}, { autoRenewingPlan: {} });

  expect((await fetchPurchase()).willRenew).toBe(false);
});

it('names the purchase that a new sign-up replaces', async () => {
  setSubscription({ linkedPurchaseToken: 'old-token' });

  expect((await fetchPurchase()).replacedPurchaseId).toBe('old-token');
});

it('ignores a subscription to another product', async () => {
  setSubscription({}, { productId: 'other' });

  expect(await fetchPurchase()).toBeNull();
});

it.each([400, 404, 410])(
  'reads status %i as an unknown purchase',
  async statusCode => {
    storeResponse = { statusCode };

    expect(await fetchPurchase()).toBeNull();
  },
);

it.each([401, 403, 503])('treats status %i as an outage', async statusCode => {
  storeResponse = { statusCode };

  await expect(fetchPurchase()).rejects.toThrow(
    `returned status ${statusCode}`,
  );
});

it('authenticates with an assertion signed by the service account', async () => {
  await fetchPurchase();

  const { payload } = await jwtVerify(
    assertions[0],
    serviceAccountKey.publicKey,
  );
  expect(payload).toMatchObject({
    iss: 'verifier@example.com',
    aud: `${storeUrl}/token`,
    scope: 'https://www.googleapis.com/auth/androidpublisher',
  });
});

it.each([
  [30, 1],
  [60, 2],
])(
  'has requested, after a second lookup %i minutes later, %i access tokens',
  async (minutes, expectedCount) => {
    await fetchPurchase();
    clock.advanceBy(minutes * 60_000);

    await fetchPurchase();

    expect(assertions).toHaveLength(expectedCount);
  },
);
