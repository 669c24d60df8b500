import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type Transaction,
} from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Tables } from './tables';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 30_000;

export type Database = Kysely<Tables>;
export type DatabaseTransaction = Transaction<Tables>;

/** Reads columns as the types of core's rows, so that no mapping layer is needed. */
function createTypeParsers(): pg.CustomTypesConfig {
  const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(INT8, Number);
  parsers.setTypeParser(DATE, text => text);
  parsers.setTypeParser(TIMESTAMPTZ, text =>
    parseTimestamp(text).toISOString(),
  );
  return parsers;
}

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: createTypeParsers(),
  });
  // An `error` event without a listener ends the process. The pool emits one only
  // for idle clients, so each client needs its own listener too.
  const logConnectionError = (error: Error): void =>
    logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
