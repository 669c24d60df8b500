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

function describeProviderNotice(
  provider: Provider,
  context: ConnectionContext,
  formatter: Formatter,
): MetricNotice | null {
  const { t } = formatter;
  const { name, connection } = provider;
  const state = getConnectionState(connection, context);
  const badge = {
    ...STATE_STYLES[state],
    label: t(`connections.states.${state}.badge`),
  };
  if (state === 'importing') {
    return {
      ...badge,
      message: t('connections.metricNotices.importing', { name }),
      progressFraction: connection?.importProgress?.fraction,
      repair: null,
    };
  }

  const problem = describeProblem(provider, context, formatter);
  const concernsAnotherMetric =
    state === 'error' && connection?.errorCode === 'incompatible_unit';
  if (!problem || concernsAnotherMetric) {
    return null;
  }
  return { ...badge, ...problem, repair: problem.repair ?? 'showConnection' };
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
  return describeProviderNotice(provider, context, formatter);
}
