import { DeleteAllScreen } from '../../screens/DeleteAll/DeleteAllScreen';
import { ExportScreen } from '../../screens/Export/ExportScreen';
import { RestoreScreen } from '../../screens/Restore/RestoreScreen';

export const backupRoutes = {
  Export: { screen: ExportScreen, linking: 'export' },
  Restore: { screen: RestoreScreen, linking: 'restore' },
  DeleteAll: { screen: DeleteAllScreen, linking: 'delete-all' },
};
