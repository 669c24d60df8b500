import type { AssistantToken } from '@rangeline/core';
import { differenceInMinutes } from 'date-fns';
import { hashToken } from '../../auth/bearerTokens';
import type { Database, DatabaseTransaction } from '../../database/database';
import { createHttpError } from '../../http/HttpError';

interface AccountToken extends Pick<
  AssistantToken,
  'id' | 'scopes' | 'expiresAt' | 'lastUsedAt'
> {
  accountId: string;
  timeZone: string;
}

/** Returns undefined if `plainToken` is unknown or revoked. */
export function findToken(
  database: Database,
  plainToken: string,
): Promise<AccountToken | undefined> {
  return database
    .selectFrom('assistantTokens')
    .innerJoin('accounts', 'accounts.id', 'assistantTokens.accountId')
    .select([
      'assistantTokens.id',
      'scopes',
      'expiresAt',
      'lastUsedAt',
      'accountId',
      'timeZone',
    ])
    .where('tokenHash', '=', hashToken(plainToken))
    .where('revokedAt', 'is', null)
    .executeTakeFirst();
}

/** Writes at most once a minute, which is the precision that the app shows. */
export async function recordTokenUse(
  database: Database,
  { id, lastUsedAt }: AccountToken,
  now: Date,
): Promise<void> {
  if (lastUsedAt === null || differenceInMinutes(now, lastUsedAt) >= 1) {
    await database
      .updateTable('assistantTokens')
      .set({ lastUsedAt: now.toISOString() })
      .where('id', '=', id)
      .execute();
  }
}

/** Call under the account lock, so that no write lands after the token was revoked or deleted. */
export async function assertTokenNotRevoked(
  transaction: DatabaseTransaction,
  tokenId: string,
): Promise<void> {
  await transaction
    .selectFrom('assistantTokens')
    .select('id')
    .where('id', '=', tokenId)
    .where('revokedAt', 'is', null)
    .executeTakeFirstOrThrow(() =>
      createHttpError('unauthorized', 'The token was revoked.'),
    );
}
