import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { readEnvironment } from '../../server/src/config';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/rangeline';
const CONNECTION_TIMEOUT_MS = 10_000;

/** PostgreSQL is not ready for this project. `message` is one line with the cause and the fix. */
class DatabaseSetupError extends Error {
  constructor(message: string) {
    super(message);
    // The fault is in the environment, so a stack trace would only hide the message.
    this.stack = message;
  }
}

interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Reads `DATABASE_URL` from the environment or `.env`. */
export function getDatabaseUrl(): string {
  return readEnvironment().DATABASE_URL || DEFAULT_DATABASE_URL;
}

function parseDatabaseUrl(databaseUrl: string): URL {
  if (!/^postgres(ql)?:\/\//.test(databaseUrl) || !URL.canParse(databaseUrl)) {
    throw new DatabaseSetupError(
      `DATABASE_URL is not a PostgreSQL URL. Use the form ${DEFAULT_DATABASE_URL}, with special characters percent-encoded.`,
    );
  }
  return new URL(databaseUrl);
}

function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  const url = parseDatabaseUrl(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function describeFailure(error: unknown, { host, username }: URL): string {
  if (!(error instanceof pg.DatabaseError)) {
    const { code, message } = error as NodeJS.ErrnoException;
    return `PostgreSQL is not reachable at ${host} (${code ?? message}). Start it, or set DATABASE_URL to a running server.`;
  }
  switch (error.code) {
    case '28P01': // invalid_password
      return `PostgreSQL at ${host} rejected the password of role "${username}". Correct DATABASE_URL, or set the password with: sudo -u postgres psql -c '\\password ${username}'`;
    case '42501': // insufficient_privilege
      return `PostgreSQL at ${host} refused CREATE DATABASE for role "${username}". Allow it with: sudo -u postgres psql -c 'ALTER ROLE "${username}" CREATEDB'`;
    default:
      return `PostgreSQL at ${host} answered: ${error.message}. Check DATABASE_URL.`;
  }
}

/** Connects to the maintenance database of the server that `databaseUrl` names. */
async function withServerClient(
  databaseUrl: string,
  operation: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await operation(client);
  } catch (error) {
    throw new DatabaseSetupError(
      describeFailure(error, parseDatabaseUrl(databaseUrl)),
    );
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  const { pathname, username } = parseDatabaseUrl(databaseUrl);
  // As in libpq, a URL without a database names the role's own.
  const databaseName = decodeURIComponent(pathname.slice(1) || username);
  await withServerClient(databaseUrl, async client => {
    const { rowCount } = await client.query(
      'select from pg_database where datname = $1',
      [databaseName],
    );
    if (rowCount === 0) {
      await client.query(
        `create database ${client.escapeIdentifier(databaseName)}`,
      );
    }
  });
}

/** Creates an empty database beside the development one, which it never touches. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `rangeline_test_${randomUUID().replaceAll('-', '')}`;
  const url = replaceDatabaseName(getDatabaseUrl(), databaseName);
  await createDatabaseIfMissing(url);
  return {
    url,
    drop: () =>
      withServerClient(url, client =>
        client.query(`drop database ${databaseName} with (force)`),
      ),
  };
}
