import { DAY_MS } from '@rangeline/core';
import type { Clock } from '../../server/src/clock';
import type {
  ReceiptVerifier,
  StorePurchase,
} from '../../server/src/subscription/ReceiptVerifier';

const PRODUCT_ID = 'app.rangeline.plus.monthly';
const PERIOD_MS = 30 * DAY_MS;

export interface FakeStore extends ReceiptVerifier {
  /** Replaces fields of the store's answer; `{}` makes the purchase active again. */
  setPurchase(purchaseId: string, overrides: Partial<StorePurchase>): void;
  setAvailable(isAvailable: boolean): void;
}

/** Treats a receipt that starts with `dev:` as a purchase that is active for 30 more days. */
export function createFakeStore(clock: Clock): FakeStore {
  const overridesById = new Map<string, Partial<StorePurchase>>();
  let isAvailable = true;
  return {
    readPurchaseId: async receipt =>
      receipt.startsWith('dev:') ? receipt : null,
    fetchPurchase: async purchaseId => {
      if (!isAvailable) {
        throw new Error('The fake store is switched to unavailable');
      }
      return {
        productId: PRODUCT_ID,
        isActive: true,
        expiresAt: new Date(clock.getCurrentTime().getTime() + PERIOD_MS),
        willRenew: true,
        ...overridesById.get(purchaseId),
      };
    },
    setPurchase: (purchaseId, overrides) => {
      overridesById.set(purchaseId, overrides);
    },
    setAvailable: value => {
      isAvailable = value;
    },
  };
}
