import type { Unsubscribe } from '../Unsubscribe';

export interface Product {
  productId: string;
  /** The monthly price as the store formats it, such as `$2.99`. */
  displayPrice: string;
}

export interface Purchase {
  store: 'apple' | 'google';
  /** The signed transaction (Apple) or the purchase token (Google). */
  receipt: string;
  productId: string;
  active: boolean;
  /** Null when the store does not tell the device, as with Google Play. */
  expiresAt: string | null;
}

export type PurchaseResult =
  | { status: 'purchased'; purchase: Purchase }
  | { status: 'pending' }
  | { status: 'cancelled' };

/** The app store's billing. Calls reject when the store is unreachable or refuses. */
export interface Billing {
  getProduct(): Promise<Product>;
  purchase(): Promise<PurchaseResult>;
  /** Resolves to null when the store account has no active subscription. */
  restore(): Promise<Purchase | null>;
  /** Reports renewals, refunds and approved pending purchases; null means no entitlement. */
  onChange(listener: (purchase: Purchase | null) => void): Unsubscribe;
  openSubscriptionManagement(): Promise<void>;
}
