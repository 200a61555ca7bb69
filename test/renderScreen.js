import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { AppProviders } from '../src/AppProviders';
import { useGetMeQuery } from '../src/data/api/account';
import { generatedApi } from '../src/data/generated/endpoints';
import { CurrentUserContext } from '../src/data/useCurrentUser';
import { createTestServices } from './createTestServices';

const Stack = createNativeStackNavigator();

function CurrentUserProvider({ isSignedOut, children }) {
  const { data: user } = useGetMeQuery(undefined, { skip: isSignedOut });
  return user || isSignedOut ? (
    <CurrentUserContext value={user}>{children}</CurrentUserContext>
  ) : null;
}

function toDestination({ type, payload }) {
  if (!payload?.name) {
    return { name: type };
  }
  const { name, params } = payload;
  return params?.screen
    ? toDestination({ payload: { name: params.screen, params: params.params } })
    : { name, params };
}

/**
 * Renders one screen or component with the app's providers, stand-ins and the in-memory API.
 * @param {import('react').ComponentType} Component
 * @param {object} [options] Other options go to createTestServices.
 * @param {string} [options.name] The route's name.
 * @param {object} [options.params] The route's parameters.
 * @returns {Promise<{api: object, services: object, store: object, destinations: object[]}>}
 *   `destinations` lists where the screen navigated, as `{name, params}`; Back is `GO_BACK`.
 */
export async function renderScreen(Component, { name = 'Screen', params, ...options } = {}) {
  const environment = await createTestServices(options);
  const destinations = [];
  if (!options.isSignedOut) {
    await environment.store.dispatch(generatedApi.endpoints.getMe.initiate());
  }

  render(
    <AppProviders services={environment.services}>
      <CurrentUserProvider isSignedOut={options.isSignedOut}>
        <NavigationContainer onUnhandledAction={action => destinations.push(toDestination(action))}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name={name} component={Component} initialParams={params} />
          </Stack.Navigator>
        </NavigationContainer>
      </CurrentUserProvider>
    </AppProviders>,
  );
  await act(async () => {});
  return { ...environment, destinations };
}
