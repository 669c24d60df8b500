import { EntryEditorScreen } from '../../screens/EntryEditor/EntryEditorScreen';
import { MetricDetailScreen } from '../../screens/MetricDetail/MetricDetailScreen';
import { MilestoneEditorScreen } from '../../screens/MilestoneEditor/MilestoneEditorScreen';
import { SHEET_OPTIONS } from '../sheetOptions';

export const metricRoutes = {
  MetricDetail: {
    screen: MetricDetailScreen,
    linking: 'metrics/:metricId',
    // From iOS 26, a swipe to the right goes back from anywhere, which competes with scrubbing.
    options: { fullScreenGestureEnabled: false },
  },
  EntryEditor: {
    screen: EntryEditorScreen,
    linking: 'metrics/:metricId/add',
    options: SHEET_OPTIONS,
  },
  MilestoneEditor: {
    screen: MilestoneEditorScreen,
    linking: 'metrics/:metricId/milestone',
  },
};
