import {
  createEmptyRowSet,
  TABLE_NAMES,
  winsConflict,
  type RowSet,
  type TableName,
  type TableRow,
} from '@rangeline/core';
import { lockAccount } from '../account/accountLock';
import type { DatabaseTransaction } from '../database/database';
import { findRowsByIds, upsertRows } from './rowQueries';

/** `RowSet` as a mapped type, which TypeScript can index by a type parameter. */
type RowsByTable = { [Table in TableName]: TableRow<Table>[] };

interface WriteResult {
  writtenRows: RowsByTable;
  /** The stored versions of the rows that lost or tied their conflict. */
  supersededRows: RowsByTable;
}

/** Adds each of `rows` to `result`, as written or as superseded by its stored version. */
async function resolveConflicts<Table extends TableName>(
  transaction: DatabaseTransaction,
  table: Table,
  accountId: string,
  rows: TableRow<Table>[],
  result: WriteResult,
): Promise<void> {
  const ids = rows.map(row => row.id);
  const storedRows = await findRowsByIds(transaction, table, accountId, ids);
  const storedRowsById = new Map(storedRows.map(row => [row.id, row]));
  for (const row of rows) {
    const storedRow = storedRowsById.get(row.id);
    if (!storedRow || winsConflict(row, storedRow)) {
      result.writtenRows[table].push(row);
    } else {
      result.supersededRows[table].push(storedRow);
    }
  }
}

/**
 * The only writer of synced rows, whose ids must be unique within a call. Versions
 * are assigned under the account lock, so they commit in order and a pull's cursor
 * never passes a row that is still uncommitted, as a sequence or a time would.
 */
export async function writeRows(
  transaction: DatabaseTransaction,
  accountId: string,
  rows: Partial<RowSet>,
): Promise<WriteResult> {
  const result = {
    writtenRows: createEmptyRowSet(),
    supersededRows: createEmptyRowSet(),
  };
  let { syncVersion } = await lockAccount(transaction, accountId);
  for (const table of TABLE_NAMES) {
    const tableRows = rows[table] ?? [];
    if (tableRows.length === 0) {
      continue;
    }
    await resolveConflicts(transaction, table, accountId, tableRows, result);
    const winningRows = result.writtenRows[table];
    await upsertRows(transaction, table, accountId, winningRows, syncVersion);
    syncVersion += winningRows.length;
  }
  await transaction
    .updateTable('accounts')
    .set({ syncVersion })
    .where('id', '=', accountId)
    .execute();
  return result;
}
