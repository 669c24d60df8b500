import { sql } from 'kysely';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { ServerDependencies } from '../dependencies';

const POOL_SIZE = 4;
// Maintenance is what releases the jobs of a crashed worker.
const MAINTENANCE_INTERVAL_SECONDS = 15;

export async function startJobQueue(
  databaseUrl: string,
  logger: Logger,
): Promise<PgBoss> {
  const jobQueue = new PgBoss({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS,
  });
  jobQueue.on('error', error =>
    logger.error({ err: error }, 'Job queue failed'),
  );
  return jobQueue.start();
}

/** Takes a lock, because pg-boss deadlocks when two processes create queues at once. */
export function createQueue(
  { database, jobQueue }: ServerDependencies,
  queue: PgBoss.Queue,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    await sql`select pg_advisory_xact_lock(hashtext('create-queue'))`.execute(
      transaction,
    );
    await jobQueue.createQueue(queue.name, queue);
  });
}
