import { createHmac, randomInt } from 'node:crypto';
import {
  MAX_SIGN_IN_ATTEMPTS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@rangeline/core';
import { addHours, addMinutes, differenceInSeconds } from 'date-fns';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import type { ServerDependencies } from '../dependencies';
import { createHttpError } from '../http/HttpError';

const MAX_CODES_PER_HOUR = 5;

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
}

/** Keyed, because a plain hash of six digits can be reversed by trying them all. */
function hashCode(secret: string, email: string, code: string): string {
  return createHmac('sha256', secret).update(`${email}:${code}`).digest('hex');
}

/** Replaces the code of `email` and returns it, or throws 429 and keeps the old one. */
export async function issueSignInCode(
  { database, clock, config }: ServerDependencies,
  email: string,
): Promise<string> {
  const now = clock.getCurrentTime();
  const code = generateCode();
  const codeColumns = {
    codeHash: hashCode(config.SIGN_IN_CODE_SECRET, email, code),
    expiresAt: addMinutes(now, SIGN_IN_CODE_LIFETIME_MINUTES).toISOString(),
    attemptCount: 0,
  };
  await database.transaction().execute(async transaction => {
    await transaction
      .deleteFrom('signInCodes')
      .where('email', '=', email)
      .where('windowEndsAt', '<=', now.toISOString())
      .execute();
    const { requestCount, windowEndsAt } = await transaction
      .insertInto('signInCodes')
      .values({
        email,
        ...codeColumns,
        requestCount: 1,
        windowEndsAt: addHours(now, 1).toISOString(),
      })
      .onConflict(conflict =>
        conflict.column('email').doUpdateSet({
          ...codeColumns,
          requestCount: sql`sign_in_codes.request_count + 1`,
        }),
      )
      .returning(['requestCount', 'windowEndsAt'])
      .executeTakeFirstOrThrow();
    if (requestCount > MAX_CODES_PER_HOUR) {
      throw createHttpError(
        'rate_limited',
        `An address gets at most ${MAX_CODES_PER_HOUR} codes an hour`,
        { 'retry-after': String(differenceInSeconds(windowEndsAt, now)) },
      );
    }
  });
  return code;
}

/**
 * Withdraws an undelivered code, so that it does not count against the hourly limit.
 * One that may have been guessed at still counts, or a mail outage would lift the limit.
 */
export async function withdrawSignInCode(
  { database, config }: ServerDependencies,
  email: string,
  code: string,
): Promise<void> {
  await database
    .updateTable('signInCodes')
    .set({ codeHash: null, requestCount: sql`request_count - 1` })
    .where('email', '=', email)
    .where('codeHash', '=', hashCode(config.SIGN_IN_CODE_SECRET, email, code))
    .where('attemptCount', '=', 0)
    .execute();
}

/**
 * Returns whether `code` is the valid code of `email`. One statement counts the
 * attempt and clears a matching hash, so concurrent calls cannot exceed either limit.
 */
export async function consumeSignInCode(
  { database, clock, config }: ServerDependencies,
  email: string,
  code: string,
): Promise<boolean> {
  const codeHash = hashCode(config.SIGN_IN_CODE_SECRET, email, code);
  const updatedRow = await database
    .updateTable('signInCodes')
    .set({
      attemptCount: sql`attempt_count + 1`,
      codeHash: sql`nullif(code_hash, ${codeHash})`,
    })
    .where('email', '=', email)
    .where('codeHash', 'is not', null)
    .where('expiresAt', '>', clock.getCurrentTime().toISOString())
    .where('attemptCount', '<', MAX_SIGN_IN_ATTEMPTS)
    .returning('codeHash')
    .executeTakeFirst();
  return updatedRow?.codeHash === null;
}

export async function deleteExpiredSignInCodes(
  database: Database,
  now: Date,
): Promise<void> {
  await database
    .deleteFrom('signInCodes')
    .where('expiresAt', '<=', now.toISOString())
    .where('windowEndsAt', '<=', now.toISOString())
    .execute();
}
