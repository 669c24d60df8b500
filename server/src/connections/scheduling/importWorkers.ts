import type { ServerDependencies } from '../../dependencies';
import { runImport } from '../imports/runImport';
import { enqueueDueImports, getQueueName, type ImportJob } from './importQueue';

const CONCURRENT_RUNS_PER_PROVIDER = 8;
const WORK_OPTIONS = { batchSize: 1, pollingIntervalSeconds: 0.5 };
// A pg-boss schedule fires at most once a minute, which would delay retries and crash recovery.
const DUE_POLL_INTERVAL_MS = 10_000;

async function pollDueConnections(
  dependencies: ServerDependencies,
): Promise<void> {
  try {
    for (const provider of dependencies.connectionSettings.providers) {
      await enqueueDueImports(dependencies, provider.id);
    }
  } catch (error) {
    dependencies.logger.error({ err: error }, 'Enqueueing due imports failed');
  }
}

/** Returns a function that stops each run after its current page, for another worker to resume. */
export async function startImportWorkers(
  dependencies: ServerDependencies,
): Promise<() => Promise<void>> {
  const { jobQueue, connectionSettings } = dependencies;
  const queueNames = connectionSettings.providers.map(({ id }) =>
    getQueueName(id),
  );
  const stopController = new AbortController();
  // Stopping waits for these, because the job queue and the database close next.
  const activeTasks = new Set<Promise<void>>();

  function trackTask(task: Promise<void>): Promise<void> {
    activeTasks.add(task);
    return task.finally(() => activeTasks.delete(task));
  }

  function handleJob({ connectionId }: ImportJob): Promise<void> {
    return trackTask(
      runImport(dependencies, connectionId, stopController.signal),
    );
  }

  await pollDueConnections(dependencies);
  const pollTimer = setInterval(
    () => trackTask(pollDueConnections(dependencies)),
    DUE_POLL_INTERVAL_MS,
  );
  for (const queueName of queueNames) {
    for (let index = 0; index < CONCURRENT_RUNS_PER_PROVIDER; index++) {
      await jobQueue.work<ImportJob>(queueName, WORK_OPTIONS, ([job]) =>
        handleJob(job.data),
      );
    }
  }

  return async () => {
    clearInterval(pollTimer);
    stopController.abort();
    await Promise.all(queueNames.map(name => jobQueue.offWork(name)));
    await Promise.allSettled(activeTasks);
  };
}
