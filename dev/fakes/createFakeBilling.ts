import { DAY_MS } from '@rangeline/core';
import { v4 as uuidv4 } from 'uuid';
import type { Billing, Purchase } from '../../src/platform/billing/Billing';
import type { Clock } from '../../src/platform/clock/Clock';
import { createEmitter } from '../../src/platform/createEmitter';

export const PRODUCT_ID = 'app.rangeline.plus.monthly';
export const BILLING_PERIOD_MS = 30 * DAY_MS;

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

export function createFakeBilling(clock: Clock): FakeBilling {
  const changeEvents = createEmitter<Purchase | null>();
  let mode: StoreMode = 'healthy';
  let activePurchase: Purchase | null = null;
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
    activePurchase = {
      store: 'apple',
      receipt: `dev:${uuidv4()}`,
      productId: PRODUCT_ID,
      active: true,
      expiresAt: new Date(expiresAtMs).toISOString(),
    };
    changeEvents.emit(activePurchase);
    return activePurchase;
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
      return activePurchase;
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
      const expiresAt = clock.getCurrentTime().toISOString();
      const expiredPurchase = activePurchase && {
        ...activePurchase,
        active: false,
        expiresAt,
      };
      activePurchase = null;
      changeEvents.emit(expiredPurchase);
    },
    hasOpenedManagement: () => hasOpenedManagement,
  };
}
