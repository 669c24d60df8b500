import {
  PULL_PAGE_SIZE,
  TABLE_NAMES,
  type PullResponse,
} from '@rangeline/core';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import { createHttpError } from '../http/HttpError';
import { findRowsByVersion } from './rowQueries';

async function getLatestVersion(
  database: Database,
  accountId: string,
): Promise<number> {
  const { syncVersion } = await database
    .selectFrom('accounts')
    .select('syncVersion')
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow(() =>
      createHttpError('unauthorized', 'The account was deleted'),
    );
  return syncVersion;
}

/** An empty cursor is version 0, which precedes every row. */
function parseCursor(cursor: string, latestVersion: number): number {
  const version = Number(cursor);
  if (!/^\d*$/.test(cursor) || version > latestVersion) {
    throw createHttpError(
      'invalid_cursor',
      'since: Not a cursor of this account; pull again without it',
    );
  }
  return version;
}

/** Returns the version of the first row after a full page, if there is one. */
async function findNextPageVersion(
  database: Database,
  accountId: string,
  sinceVersion: number,
): Promise<number | undefined> {
  const tableQueries = TABLE_NAMES.map(
    table => sql`(
      select sync_version from ${sql.table(table)}
      where account_id = ${accountId} and sync_version > ${sinceVersion}
      order by sync_version limit ${PULL_PAGE_SIZE + 1}
    )`,
  );
  const { rows } = await sql<{ syncVersion: number }>`
    ${sql.join(tableQueries, sql` union all `)}
    order by sync_version offset ${PULL_PAGE_SIZE} limit 1
  `.execute(database);
  return rows.at(0)?.syncVersion;
}

/**
 * Needs no transaction: every version up to the latest one is committed, and a row
 * that is rewritten meanwhile moves to a later page.
 */
export async function pullRows(
  database: Database,
  accountId: string,
  cursor = '',
): Promise<PullResponse> {
  const latestVersion = await getLatestVersion(database, accountId);
  const sinceVersion = parseCursor(cursor, latestVersion);
  const nextPageVersion = await findNextPageVersion(
    database,
    accountId,
    sinceVersion,
  );
  const endVersion = nextPageVersion
    ? Math.min(nextPageVersion - 1, latestVersion)
    : latestVersion;
  const range = { sinceVersion, endVersion };
  return {
    dashboards: await findRowsByVersion(
      database,
      'dashboards',
      accountId,
      range,
    ),
    metrics: await findRowsByVersion(database, 'metrics', accountId, range),
    milestones: await findRowsByVersion(
      database,
      'milestones',
      accountId,
      range,
    ),
    entries: await findRowsByVersion(database, 'entries', accountId, range),
    cursor: String(endVersion),
    hasMore: endVersion < latestVersion,
    remainingCount: latestVersion - endVersion,
  };
}
