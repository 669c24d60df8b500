import type { StoreName } from '@rangeline/core';

/** A subscription as its store reports it now. */
export interface StorePurchase {
  productId: string;
  /** False when it is unpaid, paused, expired or refunded. */
  isActive: boolean;
  /** The end of the paid period or of the store's grace period; null before payment. */
  expiresAt: Date | null;
  willRenew: boolean;
  /** An earlier purchase that this one continues, and that must no longer grant access. */
  replacedPurchaseId?: string;
}

export interface ReceiptVerifier {
  /** Resolves to an id that survives renewals, or to null if `receipt` is not genuine. */
  readPurchaseId(receipt: string): Promise<string | null>;
  /** Resolves to null if the store has no such purchase, and rejects during an outage. */
  fetchPurchase(purchaseId: string): Promise<StorePurchase | null>;
}

/** A store that the operator has not configured has no verifier. */
export type ReceiptVerifiers = Partial<Record<StoreName, ReceiptVerifier>>;
