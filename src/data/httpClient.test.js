import { buildErrorRecord, createMemoryApi, UNREACHABLE } from '../../dev/api/memoryApi';
import { createStandInSecureStorage } from '../../dev/standIns/storage';
import { buildTokens } from '../../test/builders/account';
import { createAuthSession } from './authSession';
import { createHttpClient } from './httpClient';

const UNAUTHORIZED = buildErrorRecord(401, 'unauthorized');
const RENEWED_TOKENS = buildTokens({ accessToken: 'renewed' });

const requireRenewedToken = request =>
  request.authorization === 'Bearer renewed' ? { id: 1 } : UNAUTHORIZED;

async function createClient(records, { hasNetwork = true } = {}) {
  const api = createMemoryApi(records, { isOnline: () => true });
  const authSession = createAuthSession(createStandInSecureStorage(), () => {});
  await authSession.save(buildTokens());
  const adapter = jest.fn(api.adapter);
  const delaysMs = [];
  const { sendRequest } = createHttpClient({
    baseUrl: 'http://127.0.0.1',
    adapter,
    authSession,
    waitForDelay: async delayMs => delaysMs.push(delayMs),
    hasNetwork: () => hasNetwork,
  });
  return { adapter, api, authSession, delaysMs, sendRequest };
}

test('a request times out after 15 s', async () => {
  const { adapter, sendRequest } = await createClient({ 'GET /me': {} });

  await sendRequest({ url: '/me' });

  expect(adapter.mock.calls[0][0].timeout).toBe(15000);
});

test('an unanswered GET is retried with growing delays', async () => {
  const { delaysMs, sendRequest } = await createClient({ 'GET /me': UNREACHABLE });

  const { error } = await sendRequest({ url: '/me' });

  expect(error.code).toBe('network_unreachable');
  expect(delaysMs).toEqual([500, 2000]);
});

test.each([
  ['a POST', 'POST', UNREACHABLE, true],
  ['a refused request', 'PUT', buildErrorRecord(400, 'validation_failed'), true],
  ['a request without a network', 'GET', UNREACHABLE, false],
])('%s is not retried', async (_, method, record, hasNetwork) => {
  const { api, sendRequest } = await createClient({ [`${method} /me`]: record }, { hasNetwork });

  await sendRequest({ url: '/me', method });

  expect(api.exchanges).toHaveLength(1);
});

test('concurrent requests with an expired token share one renewal', async () => {
  const { api, sendRequest } = await createClient({
    'GET /me': requireRenewedToken,
    'POST /auth/refresh': RENEWED_TOKENS,
  });

  const results = await Promise.all([sendRequest({ url: '/me' }), sendRequest({ url: '/me' })]);

  expect(results).toEqual([{ data: { id: 1 } }, { data: { id: 1 } }]);
  expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a refused renewal signs out', async () => {
  const { authSession, sendRequest } = await createClient({
    'GET /me': UNAUTHORIZED,
    'POST /auth/refresh': UNAUTHORIZED,
  });

  await sendRequest({ url: '/me' });

  expect(authSession.getTokens()).toBeNull();
});

test('an unanswered renewal keeps the session', async () => {
  const { authSession, sendRequest } = await createClient({
    'GET /me': UNAUTHORIZED,
    'POST /auth/refresh': UNREACHABLE,
  });

  await sendRequest({ url: '/me' });

  expect(authSession.getTokens()).toEqual(buildTokens());
});

test('a request is not repeated for a user who signed in meanwhile', async () => {
  const { api, authSession, sendRequest } = await createClient({
    'PUT /me': async () => {
      await authSession.save(buildTokens({ userId: 'another', accessToken: 'another' }));
      return UNAUTHORIZED;
    },
  });

  await sendRequest({ url: '/me', method: 'PUT' });

  expect(api.exchanges.map(({ request }) => request.authorization)).toEqual(['Bearer access']);
});
