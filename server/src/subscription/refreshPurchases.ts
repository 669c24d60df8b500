import type { StoreName } from '@rangeline/core';
import { addMinutes } from 'date-fns';
import type { ServerDependencies } from '../dependencies';
import { applyPurchaseChange } from './purchaseChange';
import { getPurchaseState } from './purchaseState';

const BATCH_SIZE = 10;
const RETRY_DELAY_MINUTES = 15;

interface PurchaseRef {
  store: StoreName;
  purchaseId: string;
  accountId: string;
}

/** Postpones each claimed purchase, which makes a failed or interrupted check a retry. */
function claimDuePurchases({
  database,
  clock,
}: ServerDependencies): Promise<PurchaseRef[]> {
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
    .returning(['purchases.store', 'purchases.purchaseId', 'accountId'])
    .execute();
}

export async function refreshPurchase(
  dependencies: ServerDependencies,
  { store, purchaseId, accountId }: PurchaseRef,
): Promise<void> {
  const { database, clock, receiptVerifiers } = dependencies;
  const verifier = receiptVerifiers[store];
  if (!verifier) {
    throw new Error(`Store "${store}" is not configured`);
  }
  const purchase = await verifier.fetchPurchase(purchaseId);
  const state = purchase
    ? getPurchaseState(purchase, clock.getCurrentTime())
    : { activeUntil: null, nextCheckAt: null };
  await applyPurchaseChange(dependencies, accountId, () =>
    database
      .updateTable('purchases')
      .set(state)
      .where('store', '=', store)
      .where('purchaseId', '=', purchaseId)
      .execute(),
  );
}

/** Notices renewals and refunds while the app is closed. An outage changes no state. */
export async function refreshDuePurchases(
  dependencies: ServerDependencies,
): Promise<void> {
  let duePurchases: PurchaseRef[];
  do {
    duePurchases = await claimDuePurchases(dependencies);
    await Promise.all(
      duePurchases.map(purchase =>
        refreshPurchase(dependencies, purchase).catch(error =>
          dependencies.logger.warn(
            { err: error, store: purchase.store },
            'Purchase check failed',
          ),
        ),
      ),
    );
  } while (duePurchases.length === BATCH_SIZE);
}
