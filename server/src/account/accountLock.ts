import type { Database, DatabaseTransaction } from '../database/database';
import { createHttpError } from '../http/HttpError';

interface LockedAccount {
  id: string;
  timeZone: string;
  syncVersion: number;
}

/** Serializes the account's writers until `transaction` ends. It may be taken again. */
export function lockAccount(
  transaction: DatabaseTransaction,
  accountId: string,
): Promise<LockedAccount> {
  return (
    transaction
      .selectFrom('accounts')
      .select(['id', 'timeZone', 'syncVersion'])
      .where('id', '=', accountId)
      // Unlike FOR UPDATE, this lets other transactions check their foreign keys.
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() =>
        createHttpError('unauthorized', 'The account was deleted'),
      )
  );
}

/** Runs `operation` in a transaction under the account lock. It must make no HTTP call. */
export function withAccountLock<Result>(
  database: Database,
  accountId: string,
  operation: (
    transaction: DatabaseTransaction,
    account: LockedAccount,
  ) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async transaction => {
    const account = await lockAccount(transaction, accountId);
    return operation(transaction, account);
  });
}
