import { Appearance } from 'react-native';
import type { SystemAppearance } from './SystemAppearance';

export function createNativeAppearance(): SystemAppearance {
  return {
    setScheme: scheme =>
      Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
  };
}
