import type { ReactElement } from 'react';
import { buildDataSet, type DataSetName } from '../../sampleData';
import { PanelButton, PanelSection } from '../controls';
import type { SectionProps } from '../DevDevice';

export function DataSection({ device }: SectionProps): ReactElement {
  const { tracker, platform } = device.services;

  function loadDataSet(name: DataSetName): void {
    tracker.saveRows(buildDataSet(name, platform));
  }

  return (
    <PanelSection title="Data">
      <PanelButton
        label="Load sample data"
        onPress={() => loadDataSet('sample')}
      />
      <PanelButton
        label="Load ten years"
        onPress={() => loadDataSet('tenYears')}
      />
      <PanelButton label="Restart app" onPress={device.restartApp} />
      <PanelButton
        isDestructive
        label="Reset device"
        onPress={device.resetDevice}
      />
    </PanelSection>
  );
}
