import { deleteExpiredSessions } from '../auth/sessions';
import { deleteExpiredSignInCodes } from '../auth/signInCodes';
import { startImportWorkers } from '../connections';
import type { ServerDependencies } from '../dependencies';
import { refreshDuePurchases } from '../subscription/refreshPurchases';
import { createQueue } from './jobQueue';

async function deleteExpiredCredentials({
  database,
  clock,
}: ServerDependencies): Promise<void> {
  await deleteExpiredSessions(database, clock.getCurrentTime());
  await deleteExpiredSignInCodes(database, clock.getCurrentTime());
}

const SCHEDULED_JOBS = [
  { name: 'refresh-purchases', cron: '* * * * *', run: refreshDuePurchases },
  {
    name: 'delete-expired-credentials',
    cron: '0 * * * *',
    run: deleteExpiredCredentials,
  },
];

/** Makes this process take jobs. Call the result before closing the dependencies. */
export async function startWorkers(
  dependencies: ServerDependencies,
): Promise<() => Promise<void>> {
  const { jobQueue, logger } = dependencies;
  for (const { name, cron, run } of SCHEDULED_JOBS) {
    // `short` keeps one waiting job, so that runs do not pile up while no worker is running.
    await createQueue(dependencies, { name, policy: 'short' });
    await jobQueue.schedule(name, cron);
    await jobQueue.work(name, () =>
      run(dependencies).catch(error =>
        logger.error({ err: error, job: name }, 'Scheduled job failed'),
      ),
    );
  }
  return startImportWorkers(dependencies);
}
