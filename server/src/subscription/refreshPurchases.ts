import type { StoreName } from '@rangeline/core';
import { addMinutes } from 'date-fns';
import type { ServerDependencies } from '../dependencies';
import { getPurchaseState } from './purchaseState';

const BATCH_SIZE = 10;
const RETRY_DELAY_MINUTES = 15;

interface PurchaseKey {
  store: StoreName;
  purchaseId: string;
}

/** Postpones each claimed purchase, which makes a failed or interrupted check a retry. */
function claimDuePurchases({
  database,
  clock,
}: ServerDependencies): Promise<PurchaseKey[]> {
  const now = clock.getCurrentTime();
  return database
    .with('due', query =>
      query
        .selectFrom('purchases')
        .select(['store', 'purchaseId'])
        .where('nextCheckAt', '<=', now.toISOString())
        .orderBy('nextCheckAt')
        .limit(BATCH_SIZE)
        .forUpdate()
        .skipLocked(),
    )
    .updateTable('purchases')
    .from('due')
    .set({ nextCheckAt: addMinutes(now, RETRY_DELAY_MINUTES).toISOString() })
    .whereRef('purchases.store', '=', 'due.store')
    .whereRef('purchases.purchaseId', '=', 'due.purchaseId')
    .returning(['purchases.store', 'purchases.purchaseId'])
    .execute();
}

export async function refreshPurchase(
  { database, clock, receiptVerifiers }: ServerDependencies,
  { store, purchaseId }: PurchaseKey,
): Promise<void> {
  const verifier = receiptVerifiers[store];
  if (!verifier) {
    throw new Error(`Store "${store}" is not configured`);
  }
  const purchase = await verifier.fetchPurchase(purchaseId);
  await database
    .updateTable('purchases')
    .set(
      purchase
        ? getPurchaseState(purchase, clock.getCurrentTime())
        : { activeUntil: null, nextCheckAt: null },
    )
    .where('store', '=', store)
    .where('purchaseId', '=', purchaseId)
    .execute();
}

/** Notices renewals and refunds while the app is closed. An outage changes no state. */
export async function refreshDuePurchases(
  dependencies: ServerDependencies,
): Promise<void> {
  let dueKeys: PurchaseKey[];
  do {
    dueKeys = await claimDuePurchases(dependencies);
    await Promise.all(
      dueKeys.map(key =>
        refreshPurchase(dependencies, key).catch(error =>
          dependencies.logger.warn(
            { err: error, store: key.store },
            'Purchase check failed',
          ),
        ),
      ),
    );
  } while (dueKeys.length === BATCH_SIZE);
}
