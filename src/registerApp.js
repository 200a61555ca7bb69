import { AppRegistry } from 'react-native';

import { name as appName } from '../app.json';
import { App } from './App';

/** Registers the app that the native project starts. */
export function registerApp(services) {
  function Root() {
    return <App services={services} />;
  }
  AppRegistry.registerComponent(appName, () => Root);
}
