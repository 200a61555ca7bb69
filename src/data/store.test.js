import { waitFor } from '@testing-library/react-native';
import { PENDING, UNREACHABLE } from '../../dev/api/memoryApi';
import { buildUser, USER_ID } from '../../test/builders/account';
import { createTestServices } from '../../test/createTestServices';
import './api/account';
import { signOut } from './authActions';
import { selectUserId } from './authSlice';
import { baseApi } from './baseApi';
import { selectIsOffline } from './connectivitySlice';
import { generatedApi } from './generated/endpoints';
import { selectStoredCache } from './persistence';
import { selectPreferences } from './preferencesSlice';

const { getMe, logIn } = generatedApi.endpoints;
const selectProfile = store => getMe.select()(store.getState()).data;

async function storeProfile() {
  const storageEntries = new Map();
  const { store } = await createTestServices({
    storageEntries,
    records: { 'POST /auth/logout': null },
  });
  await store.dispatch(getMe.initiate());
  await waitFor(() => expect(storageEntries.get('persist:store')).toContain('Marta'));
  return { store, storageEntries };
}

test('a cached response is there after a restart, before any request', async () => {
  const { storageEntries } = await storeProfile();

  const { api, store } = await createTestServices({ storageEntries: new Map(storageEntries) });

  expect(selectProfile(store)).toEqual(buildUser());
  expect(api.exchanges).toEqual([]);
});

test('signing out removes cached responses from the phone', async () => {
  const { store, storageEntries } = await storeProfile();

  await store.dispatch(signOut());

  await waitFor(() => expect(storageEntries.get('persist:store')).not.toContain('Marta'));
});

test('a start without a session discards the stored cache', async () => {
  const { storageEntries } = await storeProfile();

  const { store } = await createTestServices({
    storageEntries: new Map(storageEntries),
    isSignedOut: true,
  });

  expect(selectProfile(store)).toBeUndefined();
});

test('an oversized response is left out of the stored cache', () => {
  const queries = { large: { data: 'x'.repeat(700000) }, small: { data: 'x' } };

  expect(Object.keys(selectStoredCache({ queries }).queries)).toEqual(['small']);
});

test('responses with arguments never displace one without', () => {
  const queries = {
    workout: { originalArgs: { workoutId: 'a' }, data: 'x'.repeat(300000) },
    lessons: { data: 'x'.repeat(400000) },
  };

  expect(Object.keys(selectStoredCache({ queries }).queries)).toEqual(['lessons']);
});

test('the latest responses with arguments are stored when not all fit', () => {
  const queries = {
    earlier: { originalArgs: { workoutId: 'a' }, startedTimeStamp: 1, data: 'x'.repeat(300000) },
    later: { originalArgs: { workoutId: 'b' }, startedTimeStamp: 2, data: 'x'.repeat(400000) },
  };

  expect(Object.keys(selectStoredCache({ queries }).queries)).toEqual(['later']);
});

describe.each([
  ['returning to the app', baseApi.internalActions.onFocus],
  ['reconnecting', baseApi.internalActions.onOnline],
])('%s', (_, createEvent) => {
  test('keeps a response that no screen is using', async () => {
    const { store } = await createTestServices();
    const request = store.dispatch(getMe.initiate());
    await request;
    request.unsubscribe();

    store.dispatch(createEvent());

    expect(selectProfile(store)).toEqual(buildUser());
  });

  test('refetches a response that a screen is using', async () => {
    const { api, store } = await createTestServices();
    await store.dispatch(getMe.initiate());

    store.dispatch(createEvent());

    await waitFor(() => expect(api.getRequests('GET /me')).toHaveLength(2));
  });
});

test('an invalidated response is refetched while another request is running', async () => {
  const { api, store } = await createTestServices({ records: { 'GET /home': PENDING } });
  await store.dispatch(getMe.initiate());
  store.dispatch(generatedApi.endpoints.getHome.initiate());
  await waitFor(() => expect(api.getRequests('GET /home')).toHaveLength(1));

  store.dispatch(baseApi.util.invalidateTags(['Me']));

  await waitFor(() => expect(api.getRequests('GET /me')).toHaveLength(2));
});

test('signing out after the session has ended sends nothing', async () => {
  const { api, store } = await createTestServices({ isSignedOut: true });

  await store.dispatch(signOut());

  expect(api.exchanges).toEqual([]);
});

test('an unreachable server counts as offline', async () => {
  const { store } = await createTestServices({ records: { 'POST /auth/login': UNREACHABLE } });

  await store.dispatch(logIn.initiate({ credentials: { email: 'a@example.com', password: 'x' } }));

  expect(selectIsOffline(store.getState())).toBe(true);
});

// Later releases must keep opening this value unchanged.
test('opens the session and preferences stored by format version 1', async () => {
  const storedState = {
    preferences: `{"${USER_ID}":{"isAutoPauseEnabled":true,"trainingReminderHour":17}}`,
    _persist: '{"version":1,"rehydrated":true}',
  };
  const storedSession = `{"userId":"${USER_ID}","accessToken":"a","refreshToken":"r"}`;

  const { store } = await createTestServices({
    isSignedOut: true,
    storageEntries: new Map([['persist:store', JSON.stringify(storedState)]]),
    secureStorageEntries: new Map([['session', storedSession]]),
  });

  expect(selectUserId(store.getState())).toBe(USER_ID);
  expect(selectPreferences(store.getState())).toMatchObject({
    isAutoPauseEnabled: true,
    trainingReminderHour: 17,
  });
});
