import { generateKeyPairSync } from 'node:crypto';
import Fastify from 'fastify';
import { jwtVerify } from 'jose';
import { createAppleVerifier } from '../apple/appleVerifier';
import { createAppleSigner } from './appleSigner';

const signer = await createAppleSigner();
const apiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });

let storeResponse: { statusCode: number; body?: object };
let lastRequest;

const store = Fastify().get('/*', (request, reply) => {
  lastRequest = request;
  return reply.code(storeResponse.statusCode).send(storeResponse.body);
});
const storeUrl = await store.listen({ host: '127.0.0.1', port: 0 });

const verifier = createAppleVerifier({
  bundleId: 'app.rangeline',
  productIds: ['monthly'],
  rootCertificate: signer.rootCertificate,
  issuerId: 'issuer-1',
  keyId: 'key-1',
  privateKey: apiKey.privateKey,
  apiUrls: {
    Production: `${storeUrl}/production`,
    Sandbox: `${storeUrl}/sandbox`,
  },
});

async function setStatus(
  { status = 1, transaction = {}, renewal = {} },
  { signPayload } = signer,
) {
  const lastTransaction = {
    originalTransactionId: '1000',
    status,
    signedTransactionInfo: await signPayload({
      bundleId: 'app.rangeline',
      environment: 'Production',
      originalTransactionId: '1000',
      productId: 'monthly',
      expiresDate: Date.parse('2026-07-15'),
      ...transaction,
    }),
    signedRenewalInfo: await signPayload({ autoRenewStatus: 1, ...renewal }),
  };
  storeResponse = {
    statusCode: 200,
    body: { data: [{ lastTransactions: [lastTransaction] }] },
  };
}

const fetchPurchase = () => verifier.fetchPurchase('Production:1000');

beforeEach(() => setStatus({ status: 1 }));
afterAll(() => store.close());

it('reads an active subscription', async () => {
  expect(await fetchPurchase()).toEqual({
    productId: 'monthly',
    isActive: true,
    expiresAt: new Date('2026-07-15'),
    willRenew: true,
  });
});

it.each([
  ['Production:1000', '/production/inApps/v1/subscriptions/1000'],
  ['Sandbox:1000', '/sandbox/inApps/v1/subscriptions/1000'],
])('looks %s up at %s', async (purchaseId, expectedPath) => {
  await verifier.fetchPurchase(purchaseId);

  expect(lastRequest.url).toBe(expectedPath);
});

it('authenticates with a token signed by the API key', async () => {
  await fetchPurchase();

  const token = lastRequest.headers.authorization.replace('Bearer ', '');
  expect(await jwtVerify(token, apiKey.publicKey)).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'key-1', typ: 'JWT' },
    payload: {
      iss: 'issuer-1',
      aud: 'appstoreconnect-v1',
      bid: 'app.rangeline',
    },
  });
});

it.each([
  ['expired', 2],
  ['in billing retry', 3],
])('grants nothing to a subscription that is %s', async (_state, status) => {
  await setStatus({ status });

  expect((await fetchPurchase()).isActive).toBe(false);
});

it('extends access to the end of a grace period', async () => {
  await setStatus({
    status: 4,
    renewal: { gracePeriodExpiresDate: Date.parse('2026-07-31') },
  });

  expect(await fetchPurchase()).toMatchObject({
    isActive: true,
    expiresAt: new Date('2026-07-31'),
  });
});

it('ends a refunded subscription at its revocation', async () => {
  await setStatus({
    status: 5,
    transaction: { revocationDate: Date.parse('2026-06-20') },
  });

  expect(await fetchPurchase()).toMatchObject({
    isActive: false,
    expiresAt: new Date('2026-06-20'),
  });
});

it('keeps a cancelled subscription active without renewal', async () => {
  await setStatus({ renewal: { autoRenewStatus: 0 } });

  expect(await fetchPurchase()).toMatchObject({
    isActive: true,
    willRenew: false,
  });
});

it('fails on a status that another key signed', async () => {
  await setStatus({ status: 1 }, await createAppleSigner());

  await expect(fetchPurchase()).rejects.toThrow('not an App Store chain');
});

it('reads 404 as an unknown purchase', async () => {
  storeResponse = { statusCode: 404, body: { errorCode: 4040010 } };

  expect(await fetchPurchase()).toBeNull();
});

it.each([401, 429, 500])('treats status %i as an outage', async statusCode => {
  storeResponse = { statusCode };

  await expect(fetchPurchase()).rejects.toThrow(
    `returned status ${statusCode}`,
  );
});
