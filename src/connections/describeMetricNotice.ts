import {
  getCompatibleUnits,
  parseSourceRef,
  type Metric,
  type Provider,
} from '@rangeline/core';
import type { Formatter } from '../format/createFormatter';
import type { SourceNotice } from '../sources/Source';
import {
  getConnectionState,
  type ConnectionContext,
  type ProviderListState,
} from './connectionState';
import { describeProblem, STATE_STYLES } from './describeProblem';

export type MetricRepair =
  | 'connect'
  | 'reconnect'
  | 'renew'
  | 'signIn'
  | 'showConnection'
  | 'editMetric'
  | 'chooseUnit';

/** Holds only primitives, so that a shallow comparison detects every change. */
export interface MetricNotice extends Omit<SourceNotice, 'action'> {
  repair: MetricRepair | null;
}

interface NoticeContext extends ProviderListState, ConnectionContext {
  isSignedIn: boolean;
}

const LINK_PROBLEMS = {
  signedOut: { icon: 'user-slash', repair: 'signIn' },
  unchecked: { icon: 'clock', repair: 'showConnection' },
  unavailable: { icon: 'link-slash', repair: 'editMetric' },
  denied: { icon: 'lock', repair: 'reconnect' },
  incompatibleUnit: { icon: 'triangle-exclamation', repair: 'chooseUnit' },
} as const;

function describeLinkProblem(
  problem: keyof typeof LINK_PROBLEMS,
  { t }: Formatter,
  name: string = '',
): MetricNotice {
  return {
    ...LINK_PROBLEMS[problem],
    tone: 'warning',
    label: t(`connections.metricNotices.${problem}.label`),
    message: t(`connections.metricNotices.${problem}.message`, { name }),
  };
}

function describeProblemNotice(
  provider: Provider,
  context: ConnectionContext,
  formatter: Formatter,
): MetricNotice | null {
  const { connection } = provider;
  const state = getConnectionState(connection, context);
  const problem = describeProblem(provider, context, formatter);
  const concernsAnotherMetric =
    state === 'error' && connection?.errorCode === 'incompatible_unit';
  if (!problem || concernsAnotherMetric) {
    return null;
  }
  return {
    ...STATE_STYLES[state],
    label: formatter.t(`connections.states.${state}.badge`),
    message: problem.message,
    repair: problem.repair ?? 'showConnection',
  };
}

function describeProviderNotice(
  metricId: string,
  provider: Provider,
  context: ConnectionContext,
  formatter: Formatter,
): MetricNotice | null {
  const { t } = formatter;
  const { name, connection } = provider;
  if (!connection || getConnectionState(connection, context) !== 'importing') {
    return describeProblemNotice(provider, context, formatter);
  }

  const progressFraction =
    connection.importProgress?.fractionsByMetricId[metricId];
  if (progressFraction === undefined) {
    // Another metric's import must not hide that this one's last sync failed or is old.
    const idleConnection = { ...connection, currentRun: null };
    const idleProvider = { ...provider, connection: idleConnection };
    return describeProblemNotice(idleProvider, context, formatter);
  }
  return {
    ...STATE_STYLES.importing,
    label: t('connections.states.importing.badge'),
    message: t('connections.metricNotices.importing', { name }),
    progressFraction,
    repair: null,
  };
}

/** Returns null for a metric that is not linked to a service, or whose values are current. */
export function describeMetricNotice(
  metric: Metric,
  context: NoticeContext,
  formatter: Formatter,
): MetricNotice | null {
  if (metric.source !== 'external') {
    return null;
  }
  if (!context.isSignedIn) {
    return describeLinkProblem('signedOut', formatter);
  }
  if (!context.providers) {
    return context.loadError
      ? describeLinkProblem('unchecked', formatter)
      : null;
  }

  const reference = parseSourceRef(metric.sourceRef);
  const provider = context.providers.find(
    ({ id }) => id === reference?.providerId,
  );
  const stream = provider?.streams.find(
    ({ key }) => key === reference?.streamKey,
  );
  if (!provider || !stream) {
    return describeLinkProblem('unavailable', formatter);
  }
  if (!getCompatibleUnits(stream.unit).includes(metric.unit)) {
    return describeLinkProblem('incompatibleUnit', formatter, provider.name);
  }
  if (provider.connection?.deniedStreamKeys.includes(stream.key)) {
    return describeLinkProblem('denied', formatter, provider.name);
  }
  return describeProviderNotice(metric.id, provider, context, formatter);
}
