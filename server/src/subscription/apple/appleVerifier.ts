import type { KeyObject } from 'node:crypto';
import type { X509Certificate } from '@peculiar/x509';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type { ReceiptVerifier, StorePurchase } from '../ReceiptVerifier';
import { fetchStoreResource } from '../storeRequest';
import { verifySignedData } from './signedData';

const STATUS_ACTIVE = 1;
const STATUS_GRACE_PERIOD = 4;
const AUTO_RENEW_ON = 1;

// App Review buys in the sandbox against the production server, so both are accepted.
const environmentSchema = z.enum(['Production', 'Sandbox']);

const transactionSchema = z.object({
  bundleId: z.string(),
  environment: environmentSchema,
  originalTransactionId: z.string(),
  productId: z.string(),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
});

const renewalSchema = z.object({
  autoRenewStatus: z.number(),
  gracePeriodExpiresDate: z.number().optional(),
});

const statusSchema = z.object({
  originalTransactionId: z.string(),
  status: z.number(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});

const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(statusSchema) })),
});

export interface AppleSettings {
  bundleId: string;
  productIds: string[];
  rootCertificate: X509Certificate;
  /** The In-App Purchase key from App Store Connect. */
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
  apiUrls: Record<z.infer<typeof environmentSchema>, string>;
}

function signApiToken(settings: AppleSettings): Promise<string> {
  return new SignJWT({ bid: settings.bundleId })
    .setProtectedHeader({ alg: 'ES256', kid: settings.keyId, typ: 'JWT' })
    .setIssuer(settings.issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(settings.privateKey);
}

/** The id names its environment, because each one has its own API and transaction ids. */
async function readPurchaseId(
  settings: AppleSettings,
  receipt: string,
): Promise<string | null> {
  const payload = await verifySignedData(
    receipt,
    settings.rootCertificate,
  ).catch(() => null);
  const { data: transaction } = transactionSchema.safeParse(payload);
  const isOurSubscription =
    transaction?.bundleId === settings.bundleId &&
    settings.productIds.includes(transaction.productId);
  return isOurSubscription
    ? `${transaction.environment}:${transaction.originalTransactionId}`
    : null;
}

async function decodeStatus(
  {
    status,
    signedTransactionInfo,
    signedRenewalInfo,
  }: z.infer<typeof statusSchema>,
  rootCertificate: X509Certificate,
): Promise<StorePurchase> {
  const { productId, expiresDate, revocationDate } = transactionSchema.parse(
    await verifySignedData(signedTransactionInfo, rootCertificate),
  );
  const renewal = renewalSchema.parse(
    await verifySignedData(signedRenewalInfo, rootCertificate),
  );
  const isInGracePeriod = status === STATUS_GRACE_PERIOD;
  const graceEndDate = isInGracePeriod ? renewal.gracePeriodExpiresDate : null;
  return {
    productId,
    isActive: status === STATUS_ACTIVE || isInGracePeriod,
    expiresAt: new Date(revocationDate ?? graceEndDate ?? expiresDate),
    willRenew: renewal.autoRenewStatus === AUTO_RENEW_ON,
  };
}

async function fetchPurchase(
  settings: AppleSettings,
  purchaseId: string,
): Promise<StorePurchase | null> {
  const [environment, originalTransactionId] = purchaseId.split(':');
  const apiUrl = settings.apiUrls[environmentSchema.parse(environment)];
  const body = await fetchStoreResource(
    `${apiUrl}/inApps/v1/subscriptions/${originalTransactionId}`,
    await signApiToken(settings),
  );
  if (body === null) {
    return null;
  }
  const status = statusResponseSchema
    .parse(body)
    .data.flatMap(group => group.lastTransactions)
    .find(item => item.originalTransactionId === originalTransactionId);
  return status ? decodeStatus(status, settings.rootCertificate) : null;
}

/** Verifies StoreKit 2 transactions, and reads their state from the App Store Server API. */
export function createAppleVerifier(settings: AppleSettings): ReceiptVerifier {
  return {
    readPurchaseId: receipt => readPurchaseId(settings, receipt),
    fetchPurchase: purchaseId => fetchPurchase(settings, purchaseId),
  };
}
