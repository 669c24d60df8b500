import { resumeImports } from '../connections';
import type { ServerDependencies } from '../dependencies';
import { hasActiveSubscription } from './subscriptions';

/** Runs `writePurchase`, and resumes the account's imports if that ends a lapse. */
export async function applyPurchaseChange(
  dependencies: ServerDependencies,
  accountId: string,
  writePurchase: () => Promise<unknown>,
): Promise<void> {
  const { database, clock } = dependencies;
  const now = clock.getCurrentTime();
  const wasActive = await hasActiveSubscription(database, accountId, now);
  await writePurchase();
  if (!wasActive && (await hasActiveSubscription(database, accountId, now))) {
    await resumeImports(dependencies, accountId);
  }
}
