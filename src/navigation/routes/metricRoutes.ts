import { EntryEditorScreen } from '../../screens/EntryEditor/EntryEditorScreen';
import { MetricDetailScreen } from '../../screens/MetricDetail/MetricDetailScreen';
import { MilestoneEditorScreen } from '../../screens/MilestoneEditor/MilestoneEditorScreen';
import { SHEET_OPTIONS } from '../sheetOptions';

export const metricRoutes = {
  MetricDetail: { screen: MetricDetailScreen, linking: 'metrics/:metricId' },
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
