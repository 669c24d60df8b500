import { createHash } from 'node:crypto';
import type { Entry } from '@rangeline/core';
import type { EntryRequest } from '@rangeline/core/assistant';
import type { DatabaseTransaction } from '../../database/database';
import { createHttpError } from '../../http/HttpError';

function hashRequest({ value, unit, recordedAt, note }: EntryRequest): string {
  return createHash('sha256')
    .update(JSON.stringify([value, unit, recordedAt, note]))
    .digest('hex');
}

/**
 * Reserves the request's key for `entry` and returns null or, for a retry, returns the entry as
 * it was first added. The stored entry is not read, since it would reveal the user's later
 * edits to a token without the read scope. Call under the account lock.
 */
export async function claimIdempotencyKey(
  transaction: DatabaseTransaction,
  tokenId: string,
  request: EntryRequest,
  entry: Entry,
): Promise<Entry | null> {
  const key = request.idempotencyKey;
  if (!key) {
    return null;
  }
  const { id: entryId, metricId, recordedAt, utcOffsetMinutes } = entry;
  const requestHash = hashRequest(request);
  const claim = await transaction
    .selectFrom('idempotencyKeys')
    .selectAll()
    .where('tokenId', '=', tokenId)
    .where('metricId', '=', metricId)
    .where('key', '=', key)
    .executeTakeFirst();
  if (!claim) {
    await transaction
      .insertInto('idempotencyKeys')
      .values({
        tokenId,
        metricId,
        key,
        requestHash,
        entryId,
        recordedAt,
        utcOffsetMinutes,
      })
      .execute();
    return null;
  }
  if (claim.requestHash !== requestHash) {
    throw createHttpError(
      'idempotency_key_reused',
      `idempotencyKey: "${key}" was used for a different entry, so nothing was added. Use a new key for each entry.`,
    );
  }
  return {
    ...entry,
    id: claim.entryId,
    recordedAt: claim.recordedAt,
    utcOffsetMinutes: claim.utcOffsetMinutes,
  };
}
