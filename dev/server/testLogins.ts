import { randomUUID } from 'node:crypto';
import { upsertAccount } from '../../server/src/account/accounts';
import { createSession } from '../../server/src/auth/sessions';
import { refreshPurchase } from '../../server/src/subscription/refreshPurchases';
import { verifyReceipt } from '../../server/src/subscription/verifyReceipt';
import type { DevServices } from './DevServices';

export interface TestLoginOptions {
  /** Defaults to a new address. A known one gives its account another session. */
  email?: string;
  timeZone?: string;
}

export interface TestLogin {
  accountId: string;
  email: string;
  token: string;
}

/** Signs in without a code. */
export async function createTestLogin(
  { dependencies: { database, clock } }: DevServices,
  { email = `${randomUUID()}@example.com`, timeZone }: TestLoginOptions = {},
): Promise<TestLogin> {
  const accountId = await upsertAccount(database, email, timeZone);
  const token = await createSession(
    database,
    accountId,
    clock.getCurrentTime(),
  );
  return { accountId, email, token };
}

export async function createSubscriberLogin(
  services: DevServices,
  options?: TestLoginOptions,
): Promise<TestLogin> {
  const login = await createTestLogin(services, options);
  await verifyReceipt(services.dependencies, login.accountId, {
    store: 'apple',
    receipt: `dev:${login.accountId}`,
  });
  return login;
}

/** Expires or renews the purchases of `email` in the fake store, and has the server notice. */
export async function setSubscriptionActive(
  { dependencies, fakeStore }: DevServices,
  email: string,
  isActive: boolean,
): Promise<void> {
  const expiredState = {
    isActive: false,
    willRenew: false,
    expiresAt: dependencies.clock.getCurrentTime(),
  };
  const purchases = await dependencies.database
    .selectFrom('purchases')
    .innerJoin('accounts', 'accounts.id', 'purchases.accountId')
    .select(['store', 'purchaseId', 'accountId'])
    .where('email', '=', email)
    .execute();
  for (const purchase of purchases) {
    fakeStore.setPurchase(purchase.purchaseId, isActive ? {} : expiredState);
    await refreshPurchase(dependencies, purchase);
  }
}
