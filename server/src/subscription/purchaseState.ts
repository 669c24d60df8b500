import { addHours, min } from 'date-fns';
import type { Tables } from '../database/tables';
import type { StorePurchase } from './ReceiptVerifier';

/** How long a renewing subscription outlives its period while the store cannot be asked. */
const OUTAGE_GRACE_HOURS = 3 * 24;
/** Both stores stop retrying a failed payment within 60 days; a Play pause lasts 3 months. */
const RECOVERY_HOURS = 100 * 24;
const CHECK_INTERVAL_HOURS = 24;

type PurchaseState = Omit<
  Tables['purchases'],
  'store' | 'purchaseId' | 'accountId'
>;

function getActiveUntil({
  isActive,
  expiresAt,
  willRenew,
}: StorePurchase): Date | null {
  if (!isActive || !expiresAt) {
    return null;
  }
  return willRenew ? addHours(expiresAt, OUTAGE_GRACE_HOURS) : expiresAt;
}

/** Daily, to notice a refund or a late payment, and at expiry, to notice the renewal. */
function getNextCheckTime(
  { isActive, expiresAt }: StorePurchase,
  now: Date,
): Date | null {
  const dailyCheckTime = addHours(now, CHECK_INTERVAL_HOURS);
  if (!expiresAt) {
    return dailyCheckTime;
  }
  if (expiresAt > now) {
    return min([expiresAt, dailyCheckTime]);
  }
  if (isActive) {
    // The period has ended, and the store is still processing the renewal.
    return addHours(now, 1);
  }
  return addHours(expiresAt, RECOVERY_HOURS) > now ? dailyCheckTime : null;
}

/** Converts the store's answer at `now` to the columns that hold it. */
export function getPurchaseState(
  purchase: StorePurchase,
  now: Date,
): PurchaseState {
  return {
    productId: purchase.productId,
    expiresAt: purchase.expiresAt?.toISOString() ?? null,
    willRenew: purchase.willRenew,
    activeUntil: getActiveUntil(purchase)?.toISOString() ?? null,
    nextCheckAt: getNextCheckTime(purchase, now)?.toISOString() ?? null,
  };
}
