import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { X509Certificate } from '@peculiar/x509';
import { z } from 'zod';
import type { Clock } from '../clock';
import { commaListSchema, parseEnvironment, type Environment } from '../config';
import { createAppleVerifier } from './apple/appleVerifier';
import type { ServiceAccount } from './google/accessToken';
import { createGoogleVerifier } from './google/googleVerifier';
import type { ReceiptVerifier, ReceiptVerifiers } from './ReceiptVerifier';

/** A variable that holds a path, and yields the file's parsed content. */
function createFileSchema<Content>(
  expectedContent: string,
  parseFile: (bytes: Buffer) => Content,
): z.ZodType<Content> {
  return z.string().transform((path, context) => {
    try {
      return parseFile(readFileSync(path));
    } catch {
      // A parser's own message can quote the secret in the file.
      context.addIssue(`${path} is not a readable ${expectedContent}`);
      return z.NEVER;
    }
  });
}

const serviceAccountFileSchema = z.object({
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});

function parseServiceAccount(bytes: Buffer): ServiceAccount {
  const file = serviceAccountFileSchema.parse(
    JSON.parse(bytes.toString().trim()),
  );
  return {
    email: file.client_email,
    privateKey: createPrivateKey(file.private_key),
    tokenUrl: file.token_uri,
  };
}

const commonSchema = z.object({
  APP_ID: z.string().default('app.rangeline'),
  PRODUCT_IDS: commaListSchema.default(['app.rangeline.plus.monthly']),
});

const appleShape = {
  APPLE_ISSUER_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY_PATH: createFileSchema('private key', createPrivateKey),
  APPLE_ROOT_CERTIFICATE_PATH: createFileSchema(
    'certificate',
    bytes => new X509Certificate(new Uint8Array(bytes)),
  ),
};

const googleShape = {
  GOOGLE_SERVICE_ACCOUNT_PATH: createFileSchema(
    'service account key',
    parseServiceAccount,
  ),
};

function loadAppleVerifier(env: Environment): ReceiptVerifier {
  const variables = parseEnvironment(commonSchema.extend(appleShape), env);
  return createAppleVerifier({
    bundleId: variables.APP_ID,
    productIds: variables.PRODUCT_IDS,
    issuerId: variables.APPLE_ISSUER_ID,
    keyId: variables.APPLE_KEY_ID,
    privateKey: variables.APPLE_PRIVATE_KEY_PATH,
    rootCertificate: variables.APPLE_ROOT_CERTIFICATE_PATH,
    apiUrls: {
      Production: 'https://api.storekit.apple.com',
      Sandbox: 'https://api.storekit-sandbox.apple.com',
    },
  });
}

function loadGoogleVerifier(env: Environment, clock: Clock): ReceiptVerifier {
  const variables = parseEnvironment(commonSchema.extend(googleShape), env);
  return createGoogleVerifier(
    {
      packageName: variables.APP_ID,
      productIds: variables.PRODUCT_IDS,
      serviceAccount: variables.GOOGLE_SERVICE_ACCOUNT_PATH,
      apiUrl: 'https://androidpublisher.googleapis.com',
    },
    clock,
  );
}

/** A store is enabled by any of its variables, and then requires all of them. */
export function loadReceiptVerifiers(
  env: Environment,
  clock: Clock,
): ReceiptVerifiers {
  const isEnabled = (shape: object): boolean =>
    Object.keys(shape).some(name => env[name]);
  return {
    ...(isEnabled(appleShape) && { apple: loadAppleVerifier(env) }),
    ...(isEnabled(googleShape) && { google: loadGoogleVerifier(env, clock) }),
  };
}
