import type { ServerDependencies } from '../../dependencies';
import { createQueue } from '../../jobs/jobQueue';
import type { ConnectionRow } from '../tables';

/**
 * A job only wakes a worker. `connections.dueAt` decides whether a run starts, so a
 * lost or repeated job does no harm.
 */
export interface ImportJob {
  connectionId: string;
}

const MAX_ENQUEUED_PER_POLL = 2000;
const USER_REQUEST_PRIORITY = 1;

/** Each provider has its own queue, so that a stalled one delays no other. */
export function getQueueName(providerId: string): string {
  return `import-${providerId}`;
}

export async function createImportQueues(
  dependencies: ServerDependencies,
): Promise<void> {
  for (const { id } of dependencies.connectionSettings.providers) {
    // The `short` policy keeps at most one waiting job for each `singletonKey`.
    await createQueue(dependencies, {
      name: getQueueName(id),
      policy: 'short',
      retryLimit: 0,
    });
  }
}

/** Enqueues ahead of the scheduled runs, because a user is waiting. */
export async function enqueueImport(
  { jobQueue }: ServerDependencies,
  { id, provider }: ConnectionRow,
): Promise<void> {
  const job: ImportJob = { connectionId: id };
  await jobQueue.send(getQueueName(provider), job, {
    singletonKey: id,
    priority: USER_REQUEST_PRIORITY,
  });
}

export async function enqueueDueImports(
  { database, clock, jobQueue }: ServerDependencies,
  providerId: string,
): Promise<void> {
  const connections = await database
    .selectFrom('connections')
    .select('id')
    .where('provider', '=', providerId)
    .where('dueAt', '<=', clock.getCurrentTime().toISOString())
    .orderBy('dueAt')
    .orderBy('id')
    .limit(MAX_ENQUEUED_PER_POLL)
    .execute();
  await jobQueue.insert(
    connections.map(({ id }) => ({
      name: getQueueName(providerId),
      data: { connectionId: id } satisfies ImportJob,
      singletonKey: id,
    })),
  );
}
