import type PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Config } from './config';
import type { ConnectionSettings } from './connections';
import type { Database } from './database/database';
import type { Mailer } from './mail/mailer';
import type { ReceiptVerifiers } from './subscription/ReceiptVerifier';

/** What the routes and the workers take from their entry point. */
export interface ServerDependencies {
  config: Config;
  clock: Clock;
  logger: Logger;
  database: Database;
  jobQueue: PgBoss;
  mailer: Mailer;
  receiptVerifiers: ReceiptVerifiers;
  connectionSettings: ConnectionSettings;
}
