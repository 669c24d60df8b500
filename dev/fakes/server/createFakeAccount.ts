import {
  createEmptyRowSet,
  NO_SUBSCRIPTION,
  PULL_PAGE_SIZE,
  TABLE_NAMES,
  winsConflict,
  type Account,
  type PullResponse,
  type RowSet,
  type Subscription,
  type SyncedRow,
  type TableName,
} from '@rangeline/core';
import { v4 as uuidv4 } from 'uuid';
import type { Clock } from '../../../src/platform/clock/Clock';
import { BILLING_PERIOD_MS, PRODUCT_ID } from '../createFakeBilling';
import { FakeHttpError } from './FakeHttpError';

interface RowVersion {
  table: TableName;
  row: SyncedRow;
}

/** One account on the in-memory server. */
export interface FakeAccount extends Account {
  tokens: Set<string>;
  subscription: Subscription;
  createToken(): string;
  endSessions(): void;
  setSubscriptionActive(isActive: boolean): void;
  /** Applies last write wins, and returns the stored versions of the rows that lost or tied. */
  writeRows(rows: Partial<RowSet>): RowSet;
  listRows(): RowSet;
  readPage(cursor?: string): PullResponse;
  deleteRows(): void;
}

function collectRows(versions: Iterable<RowVersion>): RowSet {
  const rows = createEmptyRowSet();
  for (const { table, row } of versions) {
    const tableRows: SyncedRow[] = rows[table];
    tableRows.push(row);
  }
  return rows;
}

export function createFakeAccount(email: string, clock: Clock): FakeAccount {
  /** Every accepted write, in order. A cursor is an index into it. */
  const writeLog: RowVersion[] = [];
  const latestVersionsById = new Map<string, RowVersion>();

  const account: FakeAccount = {
    userId: uuidv4(),
    email,
    tokens: new Set(),
    subscription: NO_SUBSCRIPTION,
    createToken() {
      const token = uuidv4();
      account.tokens.add(token);
      return token;
    },
    endSessions: () => account.tokens.clear(),
    setSubscriptionActive(isActive) {
      const remainingMs = isActive ? BILLING_PERIOD_MS : 0;
      account.subscription = {
        active: isActive,
        willRenew: isActive,
        productId: PRODUCT_ID,
        expiresAt: new Date(
          clock.getCurrentTime().getTime() + remainingMs,
        ).toISOString(),
      };
    },
    writeRows(rows) {
      const versions = TABLE_NAMES.flatMap(table =>
        (rows[table] ?? []).map(row => ({ table, row })),
      );
      const winningVersions: RowVersion[] = [];
      for (const version of versions) {
        const storedVersion = latestVersionsById.get(version.row.id);
        if (storedVersion && !winsConflict(version.row, storedVersion.row)) {
          winningVersions.push(storedVersion);
        } else {
          latestVersionsById.set(version.row.id, version);
          writeLog.push(version);
        }
      }
      return collectRows(winningVersions);
    },
    listRows: () => collectRows(latestVersionsById.values()),
    readPage(cursor = '') {
      const startIndex = Number(cursor);
      if (!/^\d*$/.test(cursor) || startIndex > writeLog.length) {
        throw new FakeHttpError(400, 'invalid_cursor');
      }
      const endIndex = Math.min(startIndex + PULL_PAGE_SIZE, writeLog.length);
      const versions = writeLog
        .slice(startIndex, endIndex)
        .filter(version => latestVersionsById.get(version.row.id) === version);
      return {
        ...collectRows(versions),
        cursor: String(endIndex),
        hasMore: endIndex < writeLog.length,
        remainingCount: writeLog.length - endIndex,
      };
    },
    deleteRows: () => latestVersionsById.clear(),
  };
  return account;
}
