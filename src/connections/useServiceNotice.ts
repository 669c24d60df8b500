import { parseSourceRef, type Metric } from '@rangeline/core';
import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccessLevel } from '../account/hooks';
import { useServices } from '../services/ServicesContext';
import type { SourceNotice } from '../sources/Source';
import { useFormatter } from '../store/hooks';
import {
  describeMetricNotice,
  type MetricRepair,
} from './describeMetricNotice';

function useRepairNavigation(metric: Metric): (repair: MetricRepair) => void {
  const navigation = useNavigation();
  return repair => {
    const metricId = metric.id;
    const sourceRef = metric.sourceRef ?? undefined;
    const providerId = parseSourceRef(metric.sourceRef)?.providerId ?? '';
    switch (repair) {
      case 'connect':
      case 'reconnect':
        return navigation.navigate('Authorization', { providerId });
      case 'showConnection':
        return navigation.navigate('Connection', { providerId });
      case 'renew':
        return navigation.navigate('Paywall');
      case 'signIn':
        return navigation.navigate('SignIn');
      case 'editMetric':
        return navigation.navigate('MetricEditor', { metricId });
      case 'chooseUnit':
        return navigation.navigate('MetricEditor', { metricId, sourceRef });
    }
  };
}

export function useServiceNotice(metric: Metric): SourceNotice | null {
  const { connections, session } = useServices();
  const formatter = useFormatter();
  const openRepair = useRepairNavigation(metric);
  const access = {
    isSignedIn: useStore(session.store, state => state.account !== null),
    hasSubscription: useAccessLevel() === 'active',
  };
  const notice = useStore(
    connections.store,
    useShallow(state =>
      describeMetricNotice(metric, { ...state, ...access }, formatter),
    ),
  );
  if (!notice?.repair) {
    return notice;
  }

  const { repair } = notice;
  const label = formatter.t(`connections.actions.${repair}`);
  return { ...notice, action: { label, onPress: () => openRepair(repair) } };
}
