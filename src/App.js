import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';

/**
 * @param {object} props
 * @param {import('./services/ServicesContext').Services} props.services
 * @param {{name: string, params?: object}} [props.initialScreen] Opens on top of the first screen.
 */
export function App({ services, initialScreen }) {
  return (
    <AppProviders services={services}>
      <RootNavigator initialScreen={initialScreen} />
    </AppProviders>
  );
}
