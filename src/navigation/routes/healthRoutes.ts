import { HealthImportScreen } from '../../screens/HealthImport/HealthImportScreen';

export const healthRoutes = {
  HealthImport: { screen: HealthImportScreen, linking: 'health' },
};
