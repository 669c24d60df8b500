import { ReminderEditorScreen } from '../../screens/ReminderEditor/ReminderEditorScreen';

export const reminderRoutes = {
  ReminderEditor: { screen: ReminderEditorScreen },
};
