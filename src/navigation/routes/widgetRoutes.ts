import { WidgetGuideSheet } from '../../screens/Widgets/WidgetGuideSheet';
import { WidgetsScreen } from '../../screens/Widgets/WidgetsScreen';
import { SHEET_OPTIONS } from '../sheetOptions';

export const widgetRoutes = {
  Widgets: { screen: WidgetsScreen, linking: 'widgets' },
  WidgetGuide: { screen: WidgetGuideSheet, options: SHEET_OPTIONS },
};
