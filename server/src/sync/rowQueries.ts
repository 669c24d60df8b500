import type { TableName, TableRow } from '@rangeline/core';
import { sql, type RawBuilder } from 'kysely';
import type { Database, DatabaseTransaction } from '../database/database';
import { COLUMN_TYPES, getRowFields } from './rowColumns';

/** The versions after `sinceVersion`, up to and including `endVersion`. */
export interface VersionRange {
  sinceVersion: number;
  endVersion: number;
}

// Raw SQL, because Kysely's builder cannot type a query whose table is a type parameter.

/** PostgreSQL formats the timestamps, because parsing them here is the slowest part of a pull. */
function buildSelectList(table: TableName): RawBuilder<unknown> {
  const columns = Object.entries(COLUMN_TYPES[table]).map(([field, type]) => {
    const column = sql.ref(field);
    return type === 'timestamptz'
      ? sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as ${column}`
      : column;
  });
  return sql.join(columns);
}

/**
 * Includes tombstones. The lateral join makes one key lookup per id; with
 * `id = any(ids)`, the planner scans the whole of an account that it underestimates.
 */
export async function findRowsByIds<Table extends TableName>(
  database: Database,
  table: Table,
  accountId: string,
  ids: string[],
): Promise<TableRow<Table>[]> {
  const { rows } = await sql<TableRow<Table>>`
    select stored.* from unnest(${ids}::uuid[]) as requested_id
    cross join lateral (
      select ${buildSelectList(table)} from ${sql.table(table)}
      where account_id = ${accountId} and id = requested_id limit 1
    ) as stored
  `.execute(database);
  return rows;
}

export async function findRowsByVersion<Table extends TableName>(
  database: Database,
  table: Table,
  accountId: string,
  { sinceVersion, endVersion }: VersionRange,
): Promise<TableRow<Table>[]> {
  const { rows } = await sql<TableRow<Table>>`
    select ${buildSelectList(table)} from ${sql.table(table)}
    where account_id = ${accountId}
      and sync_version > ${sinceVersion} and sync_version <= ${endVersion}
    order by sync_version
  `.execute(database);
  return rows;
}

/**
 * Stores `rows` with the sync versions that follow `previousVersion`. Each column
 * is one array parameter, so the statement's size does not depend on the row count.
 */
export async function upsertRows<Table extends TableName>(
  transaction: DatabaseTransaction,
  table: Table,
  accountId: string,
  rows: TableRow<Table>[],
  previousVersion: number,
): Promise<void> {
  const fields = getRowFields(table);
  const columns = sql.join(fields.map(field => sql.ref(field)));
  const columnArrays = fields.map(field => {
    const values = rows.map(row => row[field]);
    return sql`${values}::${sql.raw(COLUMN_TYPES[table][field])}[]`;
  });
  const assignments = ['syncVersion', ...fields].map(
    field => sql`${sql.ref(field)} = excluded.${sql.ref(field)}`,
  );
  await sql`
    insert into ${sql.table(table)} (account_id, sync_version, ${columns})
    select ${accountId}::uuid, ${previousVersion}::bigint + row_number, ${columns}
    from unnest(${sql.join(columnArrays)}) with ordinality as batch (${columns}, row_number)
    on conflict (account_id, id) do update set ${sql.join(assignments)}
  `.execute(transaction);
}
