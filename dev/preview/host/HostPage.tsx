import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../../src/theme';
import { PanelButton, PanelChoice, PanelSection } from '../../panel/controls';
import type { DevDevice } from '../../panel/DevDevice';
import { DevPanel } from '../../panel/DevPanel';
import { getDeviceNumber, openNextDevice } from '../deviceNumber';
import { DeviceFrame, type FormFactor } from './DeviceFrame';

export function HostPage(): ReactElement {
  const styles = useStyles();
  const [formFactor, setFormFactor] = useState<FormFactor>('phone');
  const [device, setDevice] = useState<DevDevice>();
  // Remounts the panel, whose state mirrors the stand-ins of one app start.
  const [startCount, setStartCount] = useState(0);
  const handleStart = useCallback((startedDevice?: DevDevice) => {
    setDevice(startedDevice);
    setStartCount(count => count + 1);
  }, []);

  return (
    <View style={styles.page}>
      <DeviceFrame formFactor={formFactor} onStart={handleStart} />
      <View style={styles.panel}>
        {device && (
          <DevPanel key={startCount} device={device}>
            <PanelSection title={`Device ${getDeviceNumber()}`}>
              <PanelChoice
                label="Size"
                options={['phone', 'tablet']}
                value={formFactor}
                onChange={setFormFactor}
              />
              <PanelButton
                label="Open another device"
                onPress={openNextDevice}
              />
            </PanelSection>
          </DevPanel>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  page: { flex: 1, flexDirection: 'row', backgroundColor: colors.border },
  panel: { width: 360, backgroundColor: colors.background },
}));
