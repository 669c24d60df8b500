import type { Timestamp } from '@rangeline/core';
import { differenceInHours, subHours } from 'date-fns';
import type { Database, DatabaseTransaction } from '../database/database';
import { createHttpError } from '../http/HttpError';
import { generateToken, hashToken } from './bearerTokens';

const SESSION_TOKEN_PREFIX = 'rls_';
const MAX_IDLE_HOURS = 180 * 24;

export interface Session {
  accountId: string;
  tokenHash: string;
}

function getIdleCutoff(now: Date): Timestamp {
  return subHours(now, MAX_IDLE_HOURS).toISOString();
}

/** Returns the token, of which only the hash is stored. */
export async function createSession(
  database: Database,
  accountId: string,
  now: Date,
): Promise<string> {
  const token = generateToken(SESSION_TOKEN_PREFIX);
  await database
    .insertInto('sessions')
    .values({
      tokenHash: hashToken(token),
      accountId,
      lastUsedAt: now.toISOString(),
    })
    .execute();
  return token;
}

/** Records the use of `token`, or returns null if it is unknown or has expired. */
export async function resumeSession(
  database: Database,
  token: string,
  now: Date,
): Promise<Session | null> {
  const tokenHash = hashToken(token);
  const session = await database
    .selectFrom('sessions')
    .select(['accountId', 'lastUsedAt'])
    .where('tokenHash', '=', tokenHash)
    .where('lastUsedAt', '>', getIdleCutoff(now))
    .executeTakeFirst();
  if (!session) {
    return null;
  }
  // At most hourly, so that polling causes no writes.
  if (differenceInHours(now, session.lastUsedAt) >= 1) {
    await database
      .updateTable('sessions')
      .set({ lastUsedAt: now.toISOString() })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return { accountId: session.accountId, tokenHash };
}

/** Call under the account lock, so that no write lands after the data was deleted. */
export async function assertSessionExists(
  transaction: DatabaseTransaction,
  { tokenHash }: Session,
): Promise<void> {
  await transaction
    .selectFrom('sessions')
    .select('accountId')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirstOrThrow(() =>
      createHttpError('unauthorized', 'The session has ended'),
    );
}

export async function deleteSession(
  database: Database,
  { tokenHash }: Session,
): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('tokenHash', '=', tokenHash)
    .execute();
}

export async function deleteExpiredSessions(
  database: Database,
  now: Date,
): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('lastUsedAt', '<=', getIdleCutoff(now))
    .execute();
}
