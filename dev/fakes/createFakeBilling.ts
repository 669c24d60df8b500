import { DAY_MS } from '@rangeline/core';
import { v4 as uuidv4 } from 'uuid';
import type { Billing, Purchase } from '../../src/platform/billing/Billing';
import type { Clock } from '../../src/platform/clock/Clock';
import { createEmitter } from '../../src/platform/createEmitter';
import type { KeyValueStorage } from '../../src/platform/storage/KeyValueStorage';
import { createFakeKeyValueStorage } from './createFakeStorage';

export const PRODUCT_ID = 'app.rangeline.plus.monthly';
export const BILLING_PERIOD_MS = 30 * DAY_MS;
const PURCHASE_KEY = 'storePurchase';

/** `stalled` and `unavailable` affect every call; the other faults only a purchase. */
export const STORE_MODES = [
  'healthy',
  'cancelled',
  'pending',
  'declined',
  'stalled',
  'unavailable',
] as const;

export type StoreMode = (typeof STORE_MODES)[number];

export interface FakeBilling extends Billing {
  getMode(): StoreMode;
  setMode(mode: StoreMode): void;
  /** Starts a subscription outside the app, as when a pending purchase is approved. */
  grantPurchase(): Purchase;
  expirePurchase(): void;
  hasOpenedManagement(): boolean;
}

export function createFakeBilling(
  clock: Clock,
  storage: KeyValueStorage = createFakeKeyValueStorage(),
): FakeBilling {
  const changeEvents = createEmitter<Purchase | null>();
  let mode: StoreMode = 'healthy';
  let hasOpenedManagement = false;

  async function contactStore(): Promise<void> {
    if (mode === 'unavailable') {
      throw new Error('The fake store is switched to unavailable');
    }
    if (mode === 'stalled') {
      await new Promise(() => {});
    }
  }

  function grantPurchase(): Purchase {
    const expiresAtMs = clock.getCurrentTime().getTime() + BILLING_PERIOD_MS;
    const purchase: Purchase = {
      store: 'apple',
      receipt: `dev:${uuidv4()}`,
      productId: PRODUCT_ID,
      active: true,
      expiresAt: new Date(expiresAtMs).toISOString(),
    };
    storage.setString(PURCHASE_KEY, JSON.stringify(purchase));
    changeEvents.emit(purchase);
    return purchase;
  }

  return {
    async getProduct() {
      await contactStore();
      return { productId: PRODUCT_ID, displayPrice: '$2.99' };
    },
    async purchase() {
      await contactStore();
      if (mode === 'declined') {
        throw new Error('The fake store is switched to decline payments');
      }
      return mode === 'cancelled' || mode === 'pending'
        ? { status: mode }
        : { status: 'purchased', purchase: grantPurchase() };
    },
    async restore() {
      await contactStore();
      return JSON.parse(storage.getString(PURCHASE_KEY) ?? 'null');
    },
    async openSubscriptionManagement() {
      await contactStore();
      hasOpenedManagement = true;
    },
    onChange: changeEvents.subscribe,
    getMode: () => mode,
    setMode(newMode) {
      mode = newMode;
    },
    grantPurchase,
    expirePurchase() {
      storage.removeKey(PURCHASE_KEY);
      changeEvents.emit(null);
    },
    hasOpenedManagement: () => hasOpenedManagement,
  };
}
