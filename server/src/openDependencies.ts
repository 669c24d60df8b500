import { createImportQueues } from './connections';
import { createDatabase } from './database/database';
import { migrateDatabase } from './database/migrate';
import type { ServerDependencies } from './dependencies';
import { startJobQueue } from './jobs/jobQueue';
import { createSmtpMailer } from './mail/mailer';

/** Adds the dependencies that every entry point creates in the same way, and migrates. */
export async function openDependencies(
  provided: Omit<ServerDependencies, 'database' | 'jobQueue' | 'mailer'>,
): Promise<ServerDependencies> {
  const { config, logger } = provided;
  const database = createDatabase(config.DATABASE_URL, logger);
  await migrateDatabase(database);
  const dependencies = {
    ...provided,
    database,
    jobQueue: await startJobQueue(config.DATABASE_URL, logger),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
  };
  await createImportQueues(dependencies);
  return dependencies;
}

/** Waits for running jobs, which still need the database. */
export async function closeDependencies({
  database,
  jobQueue,
}: ServerDependencies): Promise<void> {
  await jobQueue.stop();
  await database.destroy();
}
