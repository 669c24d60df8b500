import './src/platform/setUpRuntime';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativePlatform } from './src/platform/createNativePlatform';

// Babel inlines the variable, and metro.config.cjs requires it to be an HTTPS URL.
const platform = createNativePlatform(process.env.API_BASE_URL);

function Root() {
  return <App platform={platform} />;
}

AppRegistry.registerComponent(appName, () => Root);
