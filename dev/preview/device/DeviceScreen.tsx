import { useCallback, useState, type ReactElement } from 'react';
import { App } from '../../../src/App';
import type { Platform } from '../../../src/platform/Platform';
import type { Services } from '../../../src/services/createServices';
import { SystemBars } from './SystemBars';

interface DeviceScreenProps {
  platform: Platform;
  hasSystemBars: boolean;
  onStart: (services: Services) => void;
}

export function DeviceScreen({
  platform,
  hasSystemBars,
  onStart,
}: DeviceScreenProps): ReactElement {
  const [services, setServices] = useState<Services>();
  const handleStart = useCallback(
    (startedServices: Services) => {
      setServices(startedServices);
      onStart(startedServices);
    },
    [onStart],
  );
  return (
    <>
      <App platform={platform} onStart={handleStart} />
      {hasSystemBars && services && (
        <SystemBars preferences={services.preferences} />
      )}
    </>
  );
}
