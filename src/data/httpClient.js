import axios from 'axios';
import { toApiError } from './apiError';

const TIMEOUT_MS = 15000;
const RETRY_DELAYS_MS = [500, 2000];
const IDEMPOTENT_METHODS = ['GET', 'PUT', 'DELETE'];
const TRANSIENT_STATUSES = [502, 503, 504];

/**
 * @typedef {object} ApiRequest
 * @property {string} url
 * @property {string} [method]
 * @property {object} [params]
 * @property {unknown} [body]
 * @typedef {{data: unknown} | {error: import('./apiError').ApiError}} ApiResult
 */

function isRetryable(request, error) {
  const isTransient = error.status === undefined || TRANSIENT_STATUSES.includes(error.status);
  return isTransient && IDEMPOTENT_METHODS.includes(request.method ?? 'GET');
}

/**
 * Creates the client that sends every API request. It repeats idempotent requests after transient
 * failures, renews an expired access token, and signs out when the server refuses the renewal.
 * @param {object} options
 * @param {string} options.baseUrl
 * @param {import('./authSession').AuthSession} options.authSession
 * @param {(delayMs: number) => Promise<void>} options.waitForDelay
 * @param {() => boolean} options.hasNetwork Without a network, failures are not retried.
 * @param {import('axios').AxiosAdapter} [options.adapter] Replaces axios's own transport.
 * @returns {{sendRequest: (request: ApiRequest) => Promise<ApiResult>}}
 */
export function createHttpClient({ baseUrl, authSession, waitForDelay, hasNetwork, adapter }) {
  const client = axios.create({ baseURL: baseUrl, timeout: TIMEOUT_MS, adapter });
  let pendingRenewal = null;

  async function sendOnce({ url, method, params, body }, tokens) {
    const headers = tokens ? { Authorization: `Bearer ${tokens.accessToken}` } : {};
    try {
      const response = await client.request({ url, method, params, data: body, headers });
      return { data: response.status === 204 ? null : response.data };
    } catch (error) {
      return { error: toApiError(error) };
    }
  }

  async function sendWithRetries(request, tokens) {
    let result = await sendOnce(request, tokens);
    for (const delayMs of RETRY_DELAYS_MS) {
      if (!result.error || !isRetryable(request, result.error) || !hasNetwork()) {
        break;
      }
      await waitForDelay(delayMs);
      result = await sendOnce(request, tokens);
    }
    return result;
  }

  async function renewTokens(expiredTokens) {
    const body = { refreshToken: expiredTokens.refreshToken };
    const result = await sendOnce({ url: '/auth/refresh', method: 'POST', body });
    if (authSession.getTokens() !== expiredTokens) {
      return result;
    }
    if (result.data) {
      await authSession.save(result.data);
    } else if (result.error.status === 401) {
      await authSession.clear();
    }
    return result;
  }

  async function sendRequest(request) {
    const tokens = authSession.getTokens();
    const result = await sendWithRetries(request, tokens);
    if (result.error?.status !== 401 || !tokens) {
      return result;
    }

    if (authSession.getTokens() === tokens) {
      pendingRenewal ??= renewTokens(tokens).finally(() => {
        pendingRenewal = null;
      });
      const renewal = await pendingRenewal;
      if (renewal.error) {
        return renewal;
      }
    }
    // A request is never repeated on behalf of another user.
    const renewedTokens = authSession.getTokens();
    if (renewedTokens?.userId !== tokens.userId) {
      return result;
    }
    const repeatedResult = await sendWithRetries(request, renewedTokens);
    if (repeatedResult.error?.status === 401 && authSession.getTokens() === renewedTokens) {
      await authSession.clear();
    }
    return repeatedResult;
  }

  return { sendRequest };
}
