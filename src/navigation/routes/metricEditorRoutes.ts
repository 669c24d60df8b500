import { MetricEditorScreen } from '../../screens/MetricEditor/MetricEditorScreen';
import { TrackSourceSheet } from '../../screens/TrackSource/TrackSourceSheet';
import { SHEET_OPTIONS } from '../sheetOptions';

export const metricEditorRoutes = {
  MetricEditor: { screen: MetricEditorScreen, linking: 'metric-editor' },
  TrackSource: { screen: TrackSourceSheet, options: SHEET_OPTIONS },
};
