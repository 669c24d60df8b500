import PgBoss from 'pg-boss';
import type { Logger } from 'pino';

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
