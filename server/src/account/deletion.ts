import { TABLE_NAMES } from '@rangeline/core';
import { deleteConnections, revokeTokens } from '../connections';
import type { DatabaseTransaction } from '../database/database';
import type { ServerDependencies } from '../dependencies';
import { withAccountLock } from './accountLock';

const DATA_TABLES = [...TABLE_NAMES, 'sessions', 'assistantTokens'] as const;

/** Revokes at the providers after the commit, so that the lock spans no HTTP call. */
async function deleteWithConnections(
  dependencies: ServerDependencies,
  accountId: string,
  deleteRows: (transaction: DatabaseTransaction) => Promise<unknown>,
): Promise<void> {
  const connections = await withAccountLock(
    dependencies.database,
    accountId,
    async transaction => {
      const deletedConnections = await deleteConnections(
        transaction,
        accountId,
      );
      await deleteRows(transaction);
      return deletedConnections;
    },
  );
  await Promise.all(
    connections.map(connection => revokeTokens(dependencies, connection)),
  );
}

/** Keeps only the account and its purchases, and signs every device out. */
export function deleteAccountData(
  dependencies: ServerDependencies,
  accountId: string,
): Promise<void> {
  return deleteWithConnections(dependencies, accountId, async transaction => {
    for (const table of DATA_TABLES) {
      await transaction
        .deleteFrom(table)
        .where('accountId', '=', accountId)
        .execute();
    }
  });
}

/** Foreign keys cascade the deletion to everything but the last sign-in code, which holds the email. */
export function deleteAccount(
  dependencies: ServerDependencies,
  accountId: string,
): Promise<void> {
  return deleteWithConnections(dependencies, accountId, async transaction => {
    const { email } = await transaction
      .deleteFrom('accounts')
      .where('id', '=', accountId)
      .returning('email')
      .executeTakeFirstOrThrow();
    await transaction
      .deleteFrom('signInCodes')
      .where('email', '=', email)
      .execute();
  });
}
