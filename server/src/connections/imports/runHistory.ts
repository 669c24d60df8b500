import { connectionRunSchema, type ConnectionRun } from '@rangeline/core';
import type { Database } from '../../database/database';
import { ZERO_COUNTS } from './ImportRun';

const MAX_STORED_RUNS = 20;

export function listRuns(
  database: Database,
  connectionId: string,
): Promise<ConnectionRun[]> {
  return database
    .selectFrom('connectionRuns')
    .select(connectionRunSchema.keyof().options)
    .where('connectionId', '=', connectionId)
    .orderBy('sequenceNumber', 'desc')
    .execute();
}

/** Replaces a previous run that found nothing, so that hourly polls do not displace the others. */
export async function recordRun(
  database: Database,
  connectionId: string,
  run: ConnectionRun,
): Promise<void> {
  await database
    .deleteFrom('connectionRuns')
    .where(({ and }) =>
      and({ connectionId, outcome: 'succeeded', ...ZERO_COUNTS }),
    )
    .execute();
  await database
    .insertInto('connectionRuns')
    .values({ ...run, connectionId })
    .execute();
  const excessRunIds = database
    .selectFrom('connectionRuns')
    .select('id')
    .where('connectionId', '=', connectionId)
    .orderBy('sequenceNumber', 'desc')
    .offset(MAX_STORED_RUNS);
  await database
    .deleteFrom('connectionRuns')
    .where('id', 'in', excessRunIds)
    .execute();
}
