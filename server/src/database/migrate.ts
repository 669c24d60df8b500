import { Migrator } from 'kysely';
import type { Database } from './database';
import * as accountsAndSync from './migrations/001-accounts-and-sync';
import * as connections from './migrations/002-connections';
import * as assistant from './migrations/003-assistant';

// Imported rather than read from a directory, so that the bundle contains them.
const MIGRATIONS = {
  '001-accounts-and-sync': accountsAndSync,
  '002-connections': connections,
  '003-assistant': assistant,
};

/** Kysely holds an advisory lock, so processes that start together take turns. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw error;
  }
}
