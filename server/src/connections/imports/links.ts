import {
  FIRST_IMPORT_DAYS,
  formatSourceRef,
  formatUtcDate,
  shiftDate,
  type LocalDate,
  type Metric,
} from '@rangeline/core';
import type { Database } from '../../database/database';
import type { ServerDependencies } from '../../dependencies';
import type { StreamDefinition } from '../providers/ProviderAdapter';
import { RunCancelledError } from '../scheduling/lease';
import type { ImportCheckpoint } from '../tables';
import { listCheckpoints } from './checkpoints';
import type { ImportRun } from './ImportRun';
import { getFetchEndDate } from './windows';

/** A metric that imports a granted stream. */
export interface MetricLink {
  readonly stream: StreamDefinition;
  /** True if no page has been committed for this link. */
  readonly isNew: boolean;
  /** Replaced with each committed page. */
  checkpoint: ImportCheckpoint;
}

type LinkedMetric = Pick<
  Metric,
  'id' | 'sourceRef' | 'unit' | 'importStartDate'
>;

function listLinkedMetrics(
  database: Database,
  accountId: string,
): Promise<LinkedMetric[]> {
  return database
    .selectFrom('metrics')
    .innerJoin('dashboards', join =>
      join
        .onRef('dashboards.accountId', '=', 'metrics.accountId')
        .onRef('dashboards.id', '=', 'metrics.dashboardId'),
    )
    .select(['metrics.id', 'sourceRef', 'unit', 'importStartDate'])
    .where('metrics.accountId', '=', accountId)
    .where('source', '=', 'external')
    .where('metrics.deletedAt', 'is', null)
    .where('dashboards.deletedAt', 'is', null)
    .execute();
}

function matchesCheckpoint(
  metric: LinkedMetric,
  checkpoint: ImportCheckpoint,
): boolean {
  return (
    metric.id === checkpoint.metricId &&
    metric.sourceRef === checkpoint.sourceRef &&
    metric.unit === checkpoint.unit &&
    (metric.importStartDate === null ||
      metric.importStartDate === checkpoint.importStartDate)
  );
}

function createCheckpoint(
  connectionId: string,
  sourceRef: string,
  { id, unit, importStartDate }: LinkedMetric,
  currentUtcDate: LocalDate,
): ImportCheckpoint {
  return {
    connectionId,
    metricId: id,
    sourceRef,
    unit,
    importStartDate:
      importStartDate ?? shiftDate(currentUtcDate, -FIRST_IMPORT_DAYS),
    oldestDate: getFetchEndDate(currentUtcDate),
    syncedDate: currentUtcDate,
    historyPageToken: null,
    recentPageToken: null,
    isRecentComplete: false,
    entryCount: 0,
  };
}

export async function assertLinkIsCurrent(
  database: Database,
  accountId: string,
  { checkpoint }: MetricLink,
): Promise<void> {
  const metrics = await listLinkedMetrics(database, accountId);
  if (!metrics.some(metric => matchesCheckpoint(metric, checkpoint))) {
    throw new RunCancelledError(
      `The link of metric ${checkpoint.metricId} has changed`,
    );
  }
}

export async function listLinks(
  { database, clock }: ServerDependencies,
  { connection, provider }: Pick<ImportRun, 'connection' | 'provider'>,
): Promise<MetricLink[]> {
  const currentUtcDate = formatUtcDate(clock.getCurrentTime().getTime());
  const metrics = await listLinkedMetrics(database, connection.accountId);
  const checkpoints = await listCheckpoints(database, connection.id);

  function listStreamLinks(stream: StreamDefinition): MetricLink[] {
    const sourceRef = formatSourceRef({
      providerId: provider.id,
      streamKey: stream.key,
    });
    return metrics
      .filter(metric => metric.sourceRef === sourceRef)
      .map(metric => {
        const storedCheckpoint = checkpoints.find(checkpoint =>
          matchesCheckpoint(metric, checkpoint),
        );
        return {
          stream,
          isNew: !storedCheckpoint,
          checkpoint:
            storedCheckpoint ??
            createCheckpoint(connection.id, sourceRef, metric, currentUtcDate),
        };
      });
  }

  return provider.streams
    .filter(({ scope }) => connection.grantedScopes.includes(scope))
    .flatMap(listStreamLinks);
}
