import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { MetricRemovedScreen } from '../../components/metric/MetricRemoved';
import { isLinkedTo, useSource, useSources, type Source } from '../../sources';
import { useTrackedMetric, useTrackerState } from '../../store/hooks';
import { MetricEditorForm } from './MetricEditorForm';
import { NEW_DASHBOARD_ID } from './metricForm';

type MetricEditorScreenProps = StaticScreenProps<
  { metricId?: string; dashboardId?: string; sourceRef?: string } | undefined
>;

/** The dashboard of a metric with the same origin as `source`, or else the first one. */
function useSuggestedDashboardId(source: Source | undefined): string {
  const siblingSources = useSources().filter(
    ({ originName }) => originName === source?.originName,
  );
  return useTrackerState(({ dashboards, trackedMetrics }) => {
    const siblingMetric = trackedMetrics.find(({ metric }) =>
      siblingSources.some(sibling => isLinkedTo(metric, sibling)),
    );
    return siblingMetric?.dashboard.id ?? dashboards[0]?.id ?? NEW_DASHBOARD_ID;
  });
}

export function MetricEditorScreen({
  route,
}: MetricEditorScreenProps): ReactElement {
  const { metricId, dashboardId, sourceRef } = route.params ?? {};
  const trackedMetric = useTrackedMetric(metricId);
  const initialSource = useSource(sourceRef);
  const suggestedDashboardId = useSuggestedDashboardId(initialSource);

  if (metricId && !trackedMetric) {
    return <MetricRemovedScreen />;
  }
  return (
    <MetricEditorForm
      key={metricId}
      trackedMetric={trackedMetric}
      dashboardId={dashboardId ?? suggestedDashboardId}
      initialSource={initialSource}
    />
  );
}
