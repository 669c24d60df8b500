import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  writeSnapshot(snapshotJson: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('RangelineWidgets');
