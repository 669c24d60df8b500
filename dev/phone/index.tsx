import '../../src/platform/setUpRuntime';
import { useState, type ReactElement } from 'react';
import { AppRegistry, DevSettings } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../../src/App';
import { systemClock } from '../../src/platform/clock/systemClock';
import { createNativePlatform } from '../../src/platform/createNativePlatform';
import type { Services } from '../../src/services/createServices';
import { createFakeBilling } from '../fakes/createFakeBilling';
import { createFakeHealthStore } from '../fakes/createFakeHealthStore';
import { DevPanelModal } from './DevPanelModal';

const backendUrl = process.env.API_BASE_URL || 'http://localhost:4000';
const fakes = {
  billing: createFakeBilling(systemClock),
  health: createFakeHealthStore(systemClock),
};
const platform = { ...createNativePlatform(backendUrl), ...fakes };

async function restartApp(): Promise<void> {
  DevSettings.reload();
}

async function resetDevice(): Promise<void> {
  await platform.keystore.removeToken();
  platform.storage.records.clearAll();
  platform.storage.entries.clearAll();
  await restartApp();
}

function Root(): ReactElement {
  const [services, setServices] = useState<Services>();
  return (
    <>
      <App platform={platform} onStart={setServices} />
      {services && (
        <DevPanelModal
          device={{ services, fakes, backendUrl, restartApp, resetDevice }}
        />
      )}
    </>
  );
}

AppRegistry.registerComponent(appName, () => Root);
