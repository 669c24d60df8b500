import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';

export function renderRoot(element: ReactElement): void {
  AppRegistry.registerComponent(appName, () => () => element);
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
  });
}
