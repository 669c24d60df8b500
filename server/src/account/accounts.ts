import type { Database } from '../database/database';

/** Returns the account's id. Without `timeZone`, the stored one is kept. */
export async function upsertAccount(
  database: Database,
  email: string,
  timeZone?: string,
): Promise<string> {
  const { id } = await database
    .insertInto('accounts')
    .values({ email, timeZone })
    .onConflict(conflict =>
      conflict.column('email').doUpdateSet({ email, timeZone }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateTimeZone(
  database: Database,
  accountId: string,
  timeZone: string,
): Promise<void> {
  await database
    .updateTable('accounts')
    .set({ timeZone })
    .where('id', '=', accountId)
    .execute();
}
