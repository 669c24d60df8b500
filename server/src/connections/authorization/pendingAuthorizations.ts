import { addMinutes } from 'date-fns';
import { randomPKCECodeVerifier, randomState } from 'openid-client';
import { hashToken } from '../../auth/bearerTokens';
import type { ServerDependencies } from '../../dependencies';
import { createHttpError } from '../../http/HttpError';

const AUTHORIZATION_LIFETIME_MINUTES = 10;

export interface PendingAuthorization {
  state: string;
  codeVerifier: string;
}

interface AuthorizationOwner {
  accountId: string;
  provider: string;
}

export async function createPendingAuthorization(
  { database, clock }: ServerDependencies,
  owner: AuthorizationOwner,
): Promise<PendingAuthorization> {
  const now = clock.getCurrentTime();
  const state = randomState();
  const codeVerifier = randomPKCECodeVerifier();
  await database
    .deleteFrom('pendingAuthorizations')
    .where('expiresAt', '<=', now.toISOString())
    .execute();
  await database
    .insertInto('pendingAuthorizations')
    .values({
      ...owner,
      stateHash: hashToken(state),
      codeVerifier,
      expiresAt: addMinutes(now, AUTHORIZATION_LIFETIME_MINUTES).toISOString(),
    })
    .execute();
  return { state, codeVerifier };
}

/**
 * Requires the account that started the flow. Otherwise, someone could send their
 * authorization URL to another person and receive that person's data.
 */
export async function consumePendingAuthorization(
  { database, clock }: ServerDependencies,
  { accountId, provider }: AuthorizationOwner,
  state: string,
): Promise<PendingAuthorization> {
  const row = await database
    .deleteFrom('pendingAuthorizations')
    .where('stateHash', '=', hashToken(state))
    .where('expiresAt', '>', clock.getCurrentTime().toISOString())
    .returningAll()
    .executeTakeFirst();
  if (row?.accountId !== accountId || row.provider !== provider) {
    throw createHttpError(
      'authorization_expired',
      'state is unknown, expired, used, or belongs to another account or provider',
    );
  }
  return { state, codeVerifier: row.codeVerifier };
}
