import type { ReceiptRequest } from '@rangeline/core';
import type { Database } from '../database/database';
import type { Tables } from '../database/tables';
import type { ServerDependencies } from '../dependencies';
import { createHttpError } from '../http/HttpError';
import { applyPurchaseChange } from './purchaseChange';
import { getPurchaseState } from './purchaseState';
import type { StorePurchase } from './ReceiptVerifier';

/** Asks the store, because a receipt shows no later renewal or refund. */
async function fetchReceiptPurchase(
  { receiptVerifiers, logger }: ServerDependencies,
  { store, receipt }: ReceiptRequest,
): Promise<{ purchaseId: string; purchase: StorePurchase }> {
  const verifier = receiptVerifiers[store];
  if (!verifier) {
    throw createHttpError(
      'store_unavailable',
      `Store "${store}" is not configured on this server`,
    );
  }
  const purchaseId = await verifier.readPurchaseId(receipt);
  if (!purchaseId) {
    throw createHttpError(
      'invalid_receipt',
      `receipt: Not issued by store "${store}" for this app`,
    );
  }
  const purchase = await verifier.fetchPurchase(purchaseId).catch(error => {
    logger.error({ err: error, store }, 'Store request failed');
    throw createHttpError(
      'store_unavailable',
      `Store "${store}" did not answer`,
    );
  });
  if (!purchase) {
    throw createHttpError(
      'invalid_receipt',
      `receipt: Store "${store}" has no such subscription`,
    );
  }
  return { purchaseId, purchase };
}

/** Only a Restore takes the purchase from another account. */
async function upsertPurchase(
  database: Database,
  row: Tables['purchases'],
  isRestore: boolean,
): Promise<void> {
  await database
    .insertInto('purchases')
    .values(row)
    .onConflict(conflict => {
      const update = conflict.columns(['store', 'purchaseId']).doUpdateSet(row);
      return isRestore
        ? update
        : update.where('purchases.accountId', '=', row.accountId);
    })
    .returning('accountId')
    .executeTakeFirstOrThrow(() =>
      createHttpError(
        'purchase_in_use',
        'The purchase serves another account; set isRestore to move it',
      ),
    );
}

/** Assigns the receipt's purchase to the account, in the state that the store reports. */
export async function verifyReceipt(
  dependencies: ServerDependencies,
  accountId: string,
  request: ReceiptRequest,
): Promise<void> {
  const { database, clock } = dependencies;
  const { store, isRestore } = request;
  const { purchaseId, purchase } = await fetchReceiptPurchase(
    dependencies,
    request,
  );
  const state = getPurchaseState(purchase, clock.getCurrentTime());
  const row = { store, purchaseId, accountId, ...state };
  await applyPurchaseChange(dependencies, accountId, () =>
    upsertPurchase(database, row, isRestore ?? false),
  );
  if (purchase.isActive && purchase.replacedPurchaseId) {
    await database
      .deleteFrom('purchases')
      .where('store', '=', store)
      .where('purchaseId', '=', purchase.replacedPurchaseId)
      .execute();
  }
}
