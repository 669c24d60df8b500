import { useNavigation } from '@react-navigation/native';
import { useServices } from '../services/ServicesContext';
import type { Source } from './Source';

/** Returns the function that starts linking a source to a new or an existing metric. */
export function useTrackSource(): (source: Source) => void {
  const navigation = useNavigation();
  const { tracker } = useServices();
  return ({ sourceRef }) => {
    if (tracker.store.getState().trackedMetrics.length === 0) {
      navigation.navigate('MetricEditor', { sourceRef });
    } else {
      navigation.navigate('TrackSource', { sourceRef });
    }
  };
}
