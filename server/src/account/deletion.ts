import { TABLE_NAMES } from '@rangeline/core';
import type { ServerDependencies } from '../dependencies';
import { withAccountLock } from './accountLock';

const DATA_TABLES = [...TABLE_NAMES, 'sessions'] as const;

/** Keeps only the account and its purchases, and signs every device out. */
export async function deleteAccountData(
  dependencies: ServerDependencies,
  accountId: string,
): Promise<void> {
  await withAccountLock(dependencies.database, accountId, async transaction => {
    for (const table of DATA_TABLES) {
      await transaction
        .deleteFrom(table)
        .where('accountId', '=', accountId)
        .execute();
    }
  });
}

/** Foreign keys cascade the deletion to everything that the account owns. */
export async function deleteAccount(
  dependencies: ServerDependencies,
  accountId: string,
): Promise<void> {
  await dependencies.database
    .deleteFrom('accounts')
    .where('id', '=', accountId)
    .execute();
}
