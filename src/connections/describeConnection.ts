import type { ImportProgress, Provider } from '@rangeline/core';
import type { IconName, Tone } from '../components/ui';
import type { Formatter } from '../format/createFormatter';
import {
  getConnectionState,
  type ConnectionContext,
  type ConnectionState,
} from './connectionState';
import {
  describeProblem,
  STATE_STYLES,
  type ConnectionProblem,
} from './describeProblem';

export interface ConnectionDescription {
  state: ConnectionState;
  tone: Tone;
  icon: IconName;
  badgeLabel: string;
  headline: string;
  /** `Synced 4 min ago · 2 metrics`, the import's progress, or what the service provides. */
  summary: string;
  /** Null also while paused or disconnected, which the screens show in their own way. */
  problem: ConnectionProblem | null;
}

interface DescriptionContext extends ConnectionContext {
  linkedMetricCount: number;
  currentTime: Date;
}

function describeProgress(
  { oldestDate, entryCount }: ImportProgress,
  { t, formatDate, formatNumber }: Formatter,
): string {
  if (oldestDate === null) {
    return t('connections.progress.starting');
  }
  return t('connections.progress.reached', {
    month: formatDate(oldestDate, 'longMonthAndYear'),
    count: entryCount,
    countText: formatNumber(entryCount),
  });
}

function summarizeConnection(
  { connection, streams }: Provider,
  state: ConnectionState,
  { linkedMetricCount, currentTime }: DescriptionContext,
  formatter: Formatter,
): string {
  const { t } = formatter;
  if (!connection) {
    return streams.map(stream => stream.name).join(', ');
  }
  if (state === 'importing' && connection.importProgress) {
    return describeProgress(connection.importProgress, formatter);
  }
  const syncText = connection.lastSyncAt
    ? t('connections.synced', {
        time: formatter.formatTimeAgo(connection.lastSyncAt, currentTime),
      })
    : t('connections.neverSynced');
  const countText = t('connections.metricCount', { count: linkedMetricCount });
  return state === 'active' ? `${syncText} · ${countText}` : syncText;
}

export function describeConnection(
  provider: Provider,
  context: DescriptionContext,
  formatter: Formatter,
): ConnectionDescription {
  const { t } = formatter;
  const state = getConnectionState(provider.connection, context);
  const isAwaitingLink =
    context.linkedMetricCount === 0 &&
    (state === 'active' || state === 'syncing');
  const isInUse = state !== 'paused' && state !== 'disconnected';
  return {
    state,
    ...STATE_STYLES[state],
    badgeLabel: t(`connections.states.${state}.badge`),
    headline: isAwaitingLink
      ? t('connections.nothingTracked.headline')
      : t(`connections.states.${state}.headline`),
    summary: isAwaitingLink
      ? t('connections.nothingTracked.hint')
      : summarizeConnection(provider, state, context, formatter),
    problem: isInUse ? describeProblem(provider, context, formatter) : null,
  };
}
