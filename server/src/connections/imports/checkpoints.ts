import type { Database } from '../../database/database';
import type { ImportCheckpoint } from '../tables';

export function listCheckpoints(
  database: Database,
  connectionId: string,
): Promise<ImportCheckpoint[]> {
  return database
    .selectFrom('importCheckpoints')
    .selectAll()
    .where('connectionId', '=', connectionId)
    .execute();
}

export async function saveCheckpoint(
  database: Database,
  checkpoint: ImportCheckpoint,
): Promise<void> {
  await database
    .insertInto('importCheckpoints')
    .values(checkpoint)
    .onConflict(conflict =>
      conflict.columns(['connectionId', 'metricId']).doUpdateSet(checkpoint),
    )
    .execute();
}

/** A metric that is linked again then starts with a first import. */
export async function deleteUnlinkedCheckpoints(
  database: Database,
  connectionId: string,
  linkedMetricIds: string[],
): Promise<void> {
  await database
    .deleteFrom('importCheckpoints')
    .where('connectionId', '=', connectionId)
    .where(({ eb, fn, not, val }) =>
      not(eb('metricId', '=', fn.any(val(linkedMetricIds)))),
    )
    .execute();
}

export async function updateCheckpoints(
  database: Database,
  connectionId: string,
  update: Partial<ImportCheckpoint>,
): Promise<void> {
  await database
    .updateTable('importCheckpoints')
    .set(update)
    .where('connectionId', '=', connectionId)
    .execute();
}
