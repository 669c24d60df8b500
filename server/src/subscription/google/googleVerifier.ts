import { z } from 'zod';
import type { Clock } from '../../clock';
import type { ReceiptVerifier, StorePurchase } from '../ReceiptVerifier';
import { fetchStoreResource } from '../storeRequest';
import { createAccessTokenSource, type ServiceAccount } from './accessToken';

// A token becomes a path segment, so it must not be able to name another resource.
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.=-]*$/;

// A canceled subscription keeps its access until `expiryTime`.
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const playSubscriptionSchema = z.object({
  subscriptionState: z.string(),
  linkedPurchaseToken: z.string().optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.iso.datetime({ offset: true }).optional(),
      autoRenewingPlan: z
        .object({ autoRenewEnabled: z.boolean().optional() })
        .optional(),
    }),
  ),
});

export interface GoogleSettings {
  packageName: string;
  productIds: string[];
  serviceAccount: ServiceAccount;
  apiUrl: string;
}

function parsePurchase(
  body: unknown,
  productIds: string[],
): StorePurchase | null {
  const { subscriptionState, linkedPurchaseToken, lineItems } =
    playSubscriptionSchema.parse(body);
  const lineItem = lineItems.find(item => productIds.includes(item.productId));
  if (!lineItem) {
    return null;
  }
  return {
    productId: lineItem.productId,
    isActive: ENTITLED_STATES.includes(subscriptionState),
    expiresAt: lineItem.expiryTime ? new Date(lineItem.expiryTime) : null,
    willRenew: lineItem.autoRenewingPlan?.autoRenewEnabled ?? false,
    replacedPurchaseId: linkedPurchaseToken,
  };
}

/** Looks purchase tokens up in the Google Play Developer API. */
export function createGoogleVerifier(
  { apiUrl, packageName, productIds, serviceAccount }: GoogleSettings,
  clock: Clock,
): ReceiptVerifier {
  const getAccessToken = createAccessTokenSource(serviceAccount, clock);
  return {
    readPurchaseId: async receipt =>
      PURCHASE_TOKEN_PATTERN.test(receipt) ? receipt : null,
    fetchPurchase: async purchaseToken => {
      const body = await fetchStoreResource(
        `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases/subscriptionsv2/tokens/${purchaseToken}`,
        await getAccessToken(),
      );
      return body === null ? null : parsePurchase(body, productIds);
    },
  };
}
