import {
  isTokenExpired,
  MAX_TOKEN_COUNT,
  type AssistantToken,
  type TokenRequest,
} from '@rangeline/core';
import { withAccountLock } from '../../account/accountLock';
import { generateToken, hashToken } from '../../auth/bearerTokens';
import { assertSessionExists, type Session } from '../../auth/sessions';
import type { Database } from '../../database/database';
import { createHttpError } from '../../http/HttpError';

const ASSISTANT_TOKEN_PREFIX = 'rla_';

const TOKEN_FIELDS = [
  'id',
  'name',
  'scopes',
  'createdAt',
  'expiresAt',
  'lastUsedAt',
] as const;

/** Includes expired tokens, which explain to the user why an assistant has stopped. */
export function listTokens(
  database: Database,
  accountId: string,
): Promise<AssistantToken[]> {
  return database
    .selectFrom('assistantTokens')
    .select(TOKEN_FIELDS)
    .where('accountId', '=', accountId)
    .where('revokedAt', 'is', null)
    .orderBy('createdAt', 'desc')
    .execute();
}

/** Returns the plain `token`, of which only the hash is stored. */
export async function createToken(
  database: Database,
  session: Session,
  request: TokenRequest,
  now: Date,
): Promise<AssistantToken & { token: string }> {
  if (isTokenExpired(request, now)) {
    throw createHttpError(
      'invalid_request',
      `expiresAt: ${request.expiresAt} is not in the future`,
    );
  }
  const { accountId } = session;
  const token = generateToken(ASSISTANT_TOKEN_PREFIX);
  return withAccountLock(database, accountId, async transaction => {
    await assertSessionExists(transaction, session);
    const existingTokens = await listTokens(transaction, accountId);
    if (existingTokens.length >= MAX_TOKEN_COUNT) {
      throw createHttpError(
        'token_limit_reached',
        `An account must not have more than ${MAX_TOKEN_COUNT} tokens`,
      );
    }
    const storedToken = await transaction
      .insertInto('assistantTokens')
      .values({
        ...request,
        accountId,
        tokenHash: hashToken(token),
        createdAt: now.toISOString(),
      })
      .returning(TOKEN_FIELDS)
      .executeTakeFirstOrThrow();
    return { ...storedToken, token };
  });
}

/** Takes the account lock, so that it waits for an entry that the token is writing. */
export async function revokeToken(
  database: Database,
  accountId: string,
  tokenId: string,
  now: Date,
): Promise<void> {
  await withAccountLock(database, accountId, transaction =>
    transaction
      .updateTable('assistantTokens')
      .set({ revokedAt: now.toISOString() })
      .where('accountId', '=', accountId)
      .where('id', '=', tokenId)
      .returning('id')
      .executeTakeFirstOrThrow(() =>
        createHttpError(
          'token_not_found',
          `The account has no token with id ${tokenId}`,
        ),
      ),
  );
}
