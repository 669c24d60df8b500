import { NO_SUBSCRIPTION, type Subscription } from '@rangeline/core';
import type { Database } from '../database/database';

/** Describes the purchase that gives the account the longest access. */
export async function getSubscription(
  database: Database,
  accountId: string,
  now: Date,
): Promise<Subscription> {
  const purchase = await database
    .selectFrom('purchases')
    .select(['activeUntil', 'expiresAt', 'productId', 'willRenew'])
    .where('accountId', '=', accountId)
    .orderBy('activeUntil', order => order.desc().nullsLast())
    .orderBy('expiresAt', order => order.desc().nullsLast())
    .limit(1)
    .executeTakeFirst();
  if (!purchase) {
    return NO_SUBSCRIPTION;
  }
  const { activeUntil, expiresAt, productId, willRenew } = purchase;
  const active = activeUntil !== null && activeUntil > now.toISOString();
  return { active, expiresAt, productId, willRenew: active && willRenew };
}

export async function hasActiveSubscription(
  database: Database,
  accountId: string,
  now: Date,
): Promise<boolean> {
  const { active } = await getSubscription(database, accountId, now);
  return active;
}
