import { UnsecuredJWT } from 'jose';
import { createAppleVerifier } from '../apple/appleVerifier';
import { createAppleSigner } from './appleSigner';

const TRANSACTION = {
  bundleId: 'app.rangeline',
  environment: 'Production',
  originalTransactionId: '1000',
  productId: 'monthly',
  expiresDate: Date.parse('2026-07-15'),
};

const signer = await createAppleSigner();
const foreignSigner = await createAppleSigner();

function readPurchaseId(receipt: string, { rootCertificate } = signer) {
  const verifier = createAppleVerifier({
    bundleId: 'app.rangeline',
    productIds: ['monthly'],
    rootCertificate,
  });
  return verifier.readPurchaseId(receipt);
}

it.each([
  ['Production', 'Production:1000'],
  ['Sandbox', 'Sandbox:1000'],
])('reads a signed %s transaction', async (environment, expectedId) => {
  const receipt = await signer.signPayload({ ...TRANSACTION, environment });

  expect(await readPurchaseId(receipt)).toBe(expectedId);
});

it.each([
  ['another app', { bundleId: 'com.example.other' }],
  ['another product', { productId: 'coins' }],
  ['local testing', { environment: 'Xcode' }],
  [
    'a time when the certificates had expired',
    { signedDate: Date.parse('2027-01-02') },
  ],
])('rejects a transaction from %s', async (_source, fields) => {
  const receipt = await signer.signPayload({ ...TRANSACTION, ...fields });

  expect(await readPurchaseId(receipt)).toBeNull();
});

it.each([
  ['a leaf without the receipt signing extension', { leaf: { oid: null } }],
  [
    "an intermediate without Apple's extension",
    { intermediate: { oid: null } },
  ],
  ['an intermediate that is no CA', { intermediate: { isCa: false } }],
])('rejects %s under the configured root', async (_defect, overrides) => {
  const defectiveSigner = await createAppleSigner(overrides);
  const receipt = await defectiveSigner.signPayload(TRANSACTION);

  expect(await readPurchaseId(receipt, defectiveSigner)).toBeNull();
});

it.each([
  ['its own chain', 3],
  ['its own leaf and intermediate', 2],
  ['its own leaf', 1],
  ['the trusted chain', 0],
])('rejects a foreign key that presents %s', async (_chain, foreignCount) => {
  const chain = [
    ...foreignSigner.chain.slice(0, foreignCount),
    ...signer.chain.slice(foreignCount),
  ];
  const receipt = await foreignSigner.signPayload(TRANSACTION, chain);

  expect(await readPurchaseId(receipt)).toBeNull();
});

it('rejects a chain of two certificates', async () => {
  const receipt = await signer.signPayload(
    TRANSACTION,
    signer.chain.slice(0, 2),
  );

  expect(await readPurchaseId(receipt)).toBeNull();
});

it.each([
  ['an unsigned transaction', new UnsecuredJWT(TRANSACTION).encode()],
  ['a dev receipt', 'dev:1'],
  ['malformed text', 'a.b.c'],
])('rejects %s', async (_kind, receipt) => {
  expect(await readPurchaseId(receipt)).toBeNull();
});
