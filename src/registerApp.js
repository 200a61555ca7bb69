import { AppRegistry } from 'react-native';

import { name as appName } from '../app.json';
import { App } from './App';
import { refreshInBackground } from './data/alerts/alertDelivery';
import { registerHeadlessTask } from './services/native/backgroundFetch';

/**
 * Registers the components and tasks that the native project starts.
 * @param {import('./services/ServicesContext').Services} services
 */
export function registerApp(services) {
  AppRegistry.registerComponent(appName, () => () => <App services={services} />);
  registerHeadlessTask(() => refreshInBackground(services));
}
