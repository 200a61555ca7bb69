import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { persistReducer, persistStore } from 'redux-persist';
import { createAuthSession } from './authSession';
import { authSlice, selectIsAuthRestored, setUserId } from './authSlice';
import { baseApi } from './baseApi';
import { connectivitySlice, setHasNetwork } from './connectivitySlice';
import { createHttpClient } from './httpClient';
import { createPersistConfig } from './persistence';
import { preferencesSlice } from './preferencesSlice';
import { retainUnusedResponses } from './retainUnusedResponses';

const rootReducer = combineSlices(baseApi, authSlice, connectivitySlice, preferencesSlice);
const storesByServices = new WeakMap();

function subscribeToDevice(store, network) {
  const { onFocus, onOffline, onOnline } = baseApi.internalActions;
  network.subscribe(hasNetwork => {
    if (hasNetwork !== store.getState().connectivity.hasNetwork) {
      store.dispatch(setHasNetwork(hasNetwork));
      store.dispatch(hasNetwork ? onOnline() : onOffline());
    }
  });
  AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      store.dispatch(onFocus());
    }
  });
}

function createAppStore(services) {
  const authSession = createAuthSession(services.secureStorage, handleUserChange);
  const httpClient = createHttpClient({
    baseUrl: services.config.apiUrl,
    adapter: services.httpAdapter,
    authSession,
    waitForDelay: delayMs => new Promise(resolve => services.clock.startTimeout(resolve, delayMs)),
    hasNetwork: () => store.getState().connectivity.hasNetwork,
  });
  const store = configureStore({
    reducer: persistReducer(createPersistConfig(services.storage), rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { services, authSession, httpClient } },
        // Both development checks walk the whole cache, tracks included, on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(retainUnusedResponses, baseApi.middleware),
    // The default waits for an animation frame, and there is none while the screen is locked.
    enhancers: getDefaultEnhancers => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });

  function handleUserChange(userId) {
    const isSameUser = userId !== null && !selectIsAuthRestored(store.getState());
    store.dispatch(setUserId(userId));
    if (!isSameUser) {
      store.dispatch(baseApi.util.resetApiState());
    }
  }

  async function restoreState() {
    await new Promise(resolve => persistStore(store, null, resolve));
    try {
      await authSession.restore();
    } catch (error) {
      // An unreadable keychain leads to sign-in instead of an app that never starts.
      services.crashReports.recordError(error);
      handleUserChange(null);
    }
  }

  subscribeToDevice(store, services.network);
  return { store, authSession, httpClient, restoration: restoreState() };
}

/**
 * Returns the one store of these services, which the screens and background tasks share.
 * Thunks receive `{services, authSession, httpClient}` as their extra argument.
 * @param {import('../services/ServicesContext').Services} services
 * @returns {{
 *   store: import('@reduxjs/toolkit').EnhancedStore,
 *   authSession: import('./authSession').AuthSession,
 *   httpClient: ReturnType<typeof createHttpClient>,
 *   restoration: Promise<void>,
 * }} `restoration` resolves once the stored state and the session are loaded.
 */
export function getAppStore(services) {
  if (!storesByServices.has(services)) {
    storesByServices.set(services, createAppStore(services));
  }
  return storesByServices.get(services);
}
