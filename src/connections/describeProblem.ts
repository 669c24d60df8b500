import type { Connection, Provider } from '@rangeline/core';
import type { IconName, Tone } from '../components/ui';
import type { Formatter } from '../format/createFormatter';
import {
  getConnectionState,
  type ConnectionContext,
  type ConnectionState,
} from './connectionState';

export const STATE_STYLES: Record<
  ConnectionState,
  { tone: Tone; icon: IconName }
> = {
  active: { tone: 'success', icon: 'check' },
  syncing: { tone: 'success', icon: 'arrows-rotate' },
  importing: { tone: 'textMuted', icon: 'cloud-arrow-down' },
  slow: { tone: 'warning', icon: 'hourglass-half' },
  overdue: { tone: 'warning', icon: 'clock' },
  error: { tone: 'warning', icon: 'triangle-exclamation' },
  revoked: { tone: 'danger', icon: 'link-slash' },
  paused: { tone: 'warning', icon: 'circle-pause' },
  disconnected: { tone: 'warning', icon: 'link-slash' },
};

export interface ConnectionProblem {
  /** What happened and what comes next. */
  message: string;
  /** Null when the server retries by itself. */
  repair: 'connect' | 'reconnect' | 'renew' | null;
}

function describeRetry(
  cause: string,
  { currentRun, nextSyncAt }: Connection,
  { checkedAt }: ConnectionContext,
  formatter: Formatter,
): string {
  const { t } = formatter;
  if (currentRun || !nextSyncAt || !checkedAt || nextSyncAt < checkedAt) {
    return t('connections.problems.retrying', { cause });
  }
  const { date, time } = formatter.convertToLocal(nextSyncAt);
  const key = date === formatter.currentDate ? 'retryAt' : 'retryOn';
  return t(`connections.problems.${key}`, {
    cause,
    date: formatter.formatDate(date, 'long'),
    time: formatter.formatTime(time),
  });
}

function describeError(
  name: string,
  connection: Connection,
  context: ConnectionContext,
  formatter: Formatter,
): ConnectionProblem {
  const errorCode = connection.errorCode ?? 'internal_error';
  const cause = formatter.t(`connections.errors.${errorCode}.cause`, { name });
  switch (errorCode) {
    case 'access_refused':
    case 'access_revoked':
      return { message: cause, repair: 'reconnect' };
    case 'incompatible_unit':
      return { message: cause, repair: null };
    default:
      return {
        message: describeRetry(cause, connection, context, formatter),
        repair: null,
      };
  }
}

/** Returns null while the provider's values arrive as they should. */
export function describeProblem(
  { name, connection }: Provider,
  context: ConnectionContext,
  formatter: Formatter,
): ConnectionProblem | null {
  const { t } = formatter;
  if (!connection) {
    const message = t('connections.problems.disconnected', { name });
    return { message, repair: 'connect' };
  }
  const state = getConnectionState(connection, context);
  switch (state) {
    case 'paused':
      return { message: t('connections.problems.paused'), repair: 'renew' };
    case 'slow':
    case 'overdue':
      return {
        message: t(`connections.problems.${state}`, { name }),
        repair: null,
      };
    case 'error':
    case 'revoked':
      return describeError(name, connection, context, formatter);
    default:
      return null;
  }
}
