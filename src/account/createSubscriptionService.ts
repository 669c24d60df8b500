import { subscriptionSchema, type Subscription } from '@rangeline/core';
import type { ApiClient } from '../api/ApiClient';
import { getErrorCode } from '../api/ApiError';
import type { Purchase, PurchaseResult } from '../platform/billing/Billing';
import type { Platform } from '../platform/Platform';
import type { Unsubscribe } from '../platform/Unsubscribe';
import type { StoredPurchase } from './accountState';
import type { Session } from './createSession';

const RETRY_INTERVAL_MS = 30_000;

const PURCHASE_STATUS_BY_ERROR_CODE: Partial<
  Record<string, StoredPurchase['status']>
> = {
  purchase_in_use: 'inUse',
  invalid_receipt: 'invalid',
};

/** Keeps the session's `purchase` in step with the store, and its `subscription` with the server. */
export interface SubscriptionService {
  /** Rejects when the store fails. */
  purchaseSubscription(): Promise<PurchaseResult['status']>;
  /** Moves the store account's purchase to this account. Resolves to whether there is one. */
  restorePurchase(): Promise<boolean>;
  /** Never rejects: after a failure the cached state stays, and the request is retried. */
  refreshSubscription(): Promise<void>;
  start(): Unsubscribe;
}

export function createSubscriptionService(
  { billing, lifecycle, network }: Platform,
  session: Session,
  api: ApiClient,
): SubscriptionService {
  let lastRefresh = Promise.resolve();
  /** Differs from the session's subscription after a failed request or a 402. */
  let confirmedSubscription: Subscription | null = null;

  function storeSubscription(subscription: Subscription): void {
    session.updateState({ subscription });
    confirmedSubscription = subscription;
  }

  function storePurchase({ store, receipt }: Purchase): void {
    session.updateState({ purchase: { store, receipt, status: 'unverified' } });
  }

  function setPurchaseStatus(
    receipt: string,
    status: StoredPurchase['status'],
  ): void {
    const { purchase } = session.store.getState();
    if (purchase?.receipt === receipt) {
      session.updateState({ purchase: { ...purchase, status } });
    }
  }

  async function verifyPurchase(
    { store, receipt }: Pick<Purchase, 'store' | 'receipt'>,
    isRestore: boolean,
  ): Promise<void> {
    try {
      const data = { store, receipt, isRestore };
      storeSubscription(
        await api.requestJson(
          { method: 'POST', url: '/subscription/verify', data },
          subscriptionSchema,
        ),
      );
      setPurchaseStatus(receipt, 'verified');
    } catch (error) {
      const status = PURCHASE_STATUS_BY_ERROR_CODE[getErrorCode(error)];
      if (status) {
        setPurchaseStatus(receipt, status);
      }
      throw error;
    }
  }

  async function fetchSubscription(): Promise<void> {
    storeSubscription(
      await api.requestJson(
        { method: 'GET', url: '/subscription' },
        subscriptionSchema,
      ),
    );
    const { purchase, subscription } = session.store.getState();
    // The server has missed a renewal, or the purchase has moved to another account.
    const isOutdated = purchase?.status === 'verified' && !subscription.active;
    if (purchase?.status === 'unverified' || isOutdated) {
      await verifyPurchase(purchase, false);
    }
  }

  /** Runs requests in sequence, so that an older answer cannot replace a newer one. */
  function enqueueRefresh(refresh: () => Promise<void>): Promise<void> {
    const result = lastRefresh.then(refresh);
    lastRefresh = result.catch(() => {
      confirmedSubscription = null;
    });
    return result;
  }

  function refreshSubscription(): Promise<void> {
    enqueueRefresh(fetchSubscription);
    return lastRefresh;
  }

  function refreshIfUnconfirmed(): void {
    if (session.store.getState().subscription !== confirmedSubscription) {
      refreshSubscription();
    }
  }

  function handleStoreChange(purchase: Purchase | null): void {
    const storedReceipt = session.store.getState().purchase?.receipt;
    if (purchase?.active && purchase.receipt !== storedReceipt) {
      storePurchase(purchase);
      refreshSubscription();
    } else if (!purchase?.active && storedReceipt) {
      session.updateState({ purchase: null });
      refreshSubscription();
    }
  }

  return {
    refreshSubscription,
    async purchaseSubscription() {
      const result = await billing.purchase();
      if (result.status === 'purchased') {
        storePurchase(result.purchase);
        await refreshSubscription();
      }
      return result.status;
    },
    async restorePurchase() {
      const restoredPurchase = await billing.restore();
      if (!restoredPurchase?.active) {
        return false;
      }
      const { account, purchase } = session.store.getState();
      // A known receipt keeps its status, so that a failed request does not read as a success.
      if (restoredPurchase.receipt !== purchase?.receipt) {
        storePurchase(restoredPurchase);
      }
      if (account) {
        await enqueueRefresh(() => verifyPurchase(restoredPurchase, true));
      }
      return true;
    },
    start() {
      refreshSubscription();
      const retryTimer = setInterval(refreshIfUnconfirmed, RETRY_INTERVAL_MS);
      const unsubscribeFunctions = [
        billing.onChange(handleStoreChange),
        lifecycle.onForeground(refreshSubscription),
        network.onChange(refreshIfUnconfirmed),
      ];
      return () => {
        clearInterval(retryTimer);
        unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      };
    },
  };
}
