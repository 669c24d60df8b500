import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { systemClock } from '../../clock';
import { loadReceiptVerifiers } from '../loadReceiptVerifiers';
import { createAppleSigner } from './appleSigner';

const directory = mkdtempSync(join(tmpdir(), 'rangeline-stores-'));
const signer = await createAppleSigner();
const privateKey = generateKeyPairSync('ec', {
  namedCurve: 'P-256',
}).privateKey.export({ type: 'pkcs8', format: 'pem' });

afterAll(() => rmSync(directory, { recursive: true }));

function createFile(name: string, content: string | Buffer) {
  const path = join(directory, name);
  writeFileSync(path, content);
  return path;
}

it.each([
  ['DER', Buffer.from(signer.rootCertificate.rawData)],
  ['PEM', signer.rootCertificate.toString('pem')],
])(
  "trusts Apple's root certificate from a %s file",
  async (_format, certificate) => {
    const env = {
      APPLE_ISSUER_ID: 'issuer-1',
      APPLE_KEY_ID: 'key-1',
      APPLE_PRIVATE_KEY_PATH: createFile('key.p8', privateKey),
      APPLE_ROOT_CERTIFICATE_PATH: createFile('root.cer', certificate),
    };
    const receipt = await signer.signPayload({
      bundleId: 'app.rangeline',
      environment: 'Production',
      originalTransactionId: '1000',
      productId: 'app.rangeline.plus.monthly',
      expiresDate: Date.parse('2026-07-15'),
    });

    const { apple } = loadReceiptVerifiers(env, systemClock);

    expect(await apple.readPurchaseId(receipt)).toBe('Production:1000');
  },
);

it('enables only the store that has variables', () => {
  const serviceAccount = {
    client_email: 'verifier@example.com',
    private_key: privateKey,
    token_uri: 'https://example.com/token',
  };
  const env = {
    GOOGLE_SERVICE_ACCOUNT_PATH: createFile(
      'account.json',
      JSON.stringify(serviceAccount),
    ),
  };

  expect(Object.keys(loadReceiptVerifiers(env, systemClock))).toEqual([
    'google',
  ]);
});

it('names what a partly configured store lacks', () => {
  expect(() =>
    loadReceiptVerifiers({ APPLE_KEY_ID: 'key-1' }, systemClock),
  ).toThrow('APPLE_ISSUER_ID is not set');
});

it('names the variable of an unreadable file', () => {
  expect(() =>
    loadReceiptVerifiers(
      { GOOGLE_SERVICE_ACCOUNT_PATH: 'missing.json' },
      systemClock,
    ),
  ).toThrow(
    'GOOGLE_SERVICE_ACCOUNT_PATH: missing.json is not a readable service account key',
  );
});
