import {
  accountSchema,
  NO_SUBSCRIPTION,
  storeNameSchema,
  subscriptionSchema,
} from '@rangeline/core';
import { z } from 'zod';

const storedPurchaseSchema = z.object({
  store: storeNameSchema,
  receipt: z.string(),
  /** The server's answer to the receipt, for the signed-in account. */
  status: z.enum(['unverified', 'verified', 'inUse', 'invalid']),
});

export const accountStateSchema = z.object({
  account: accountSchema.nullable().default(null),
  /** The account whose session ended without the user signing out. */
  expiredAccount: accountSchema.nullable().default(null),
  /** The server's last answer, which also covers purchases on other devices. */
  subscription: subscriptionSchema.default(NO_SUBSCRIPTION),
  /** The active purchase of this device's store account. */
  purchase: storedPurchaseSchema.nullable().default(null),
  /** The time zone that this device last sent to the server. */
  reportedTimeZone: z.string().nullable().default(null),
});

export type StoredPurchase = z.infer<typeof storedPurchaseSchema>;
export type AccountState = z.infer<typeof accountStateSchema>;

/** `signedOut` is a subscriber without a session; `expired` is a signed-in former subscriber. */
export type AccessLevel = 'free' | 'signedOut' | 'active' | 'expired';

export function getAccessLevel({
  account,
  subscription,
  purchase,
}: AccountState): AccessLevel {
  if (!account) {
    return subscription.active || purchase ? 'signedOut' : 'free';
  }
  // Someone who has just paid must not see the paywall while the server is unreachable.
  if (subscription.active || purchase?.status === 'unverified') {
    return 'active';
  }
  return subscription.productId === null ? 'free' : 'expired';
}

export function isSyncAllowed({
  account,
  subscription,
}: AccountState): boolean {
  return account !== null && subscription.active;
}
