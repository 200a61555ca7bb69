// An in-memory stand-in for the HTTP API. It stores and returns records and holds no product rule.
import { AxiosError } from 'axios';
import { findRoute } from './findRoute.mjs';

/**
 * Records by route, such as `GET /sessions/{sessionId}`. A record is a response body, `null` for
 * 204, a `buildErrorRecord(…)`, `PENDING`, `UNREACHABLE`, or a function from the request
 * (`{path, params, body}`) to one of these.
 * @typedef {Record<string, unknown>} ApiRecords
 */

/** The request never completes. */
export const PENDING = Symbol('pending');

/** The request gets no response. */
export const UNREACHABLE = Symbol('unreachable');

class ErrorRecord {
  constructor(status, body) {
    this.status = status;
    this.body = body;
  }
}

/** A failure in the API's error shape; the default is a server error. */
export function buildErrorRecord(status = 500, code = 'internal_error', details = {}) {
  return new ErrorRecord(status, { code, message: code, ...details });
}

/** Returns the HTTP status and body of a record that is not a function. */
function toResponse(record) {
  if (record instanceof ErrorRecord) {
    return { status: record.status, data: record.body };
  }
  return { status: record === null ? 204 : 200, data: record };
}

/**
 * A PUT without a record of its own merges its body into the GET record of the same path.
 * @param {ApiRecords} initialRecords
 * @param {{isOnline: () => boolean}} network
 */
export function createMemoryApi(initialRecords, network) {
  const records = { ...initialRecords };
  const exchanges = [];

  function readRecord(request) {
    const route = findRoute(Object.keys(records), request.method, request.path);
    if (route) {
      return typeof records[route] === 'function' ? records[route](request) : records[route];
    }
    const readRoute = findRoute(Object.keys(records), 'GET', request.path);
    if (request.method === 'PUT' && readRoute) {
      records[readRoute] = { ...records[readRoute], ...request.body };
      return records[readRoute];
    }
    return buildErrorRecord(404, 'not_found');
  }

  async function sendRequest(config) {
    const request = {
      method: config.method.toUpperCase(),
      path: config.url,
      params: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      authorization: config.headers.Authorization,
    };
    const exchange = { request };
    exchanges.push(exchange);

    const record = network.isOnline() ? await readRecord(request) : UNREACHABLE;
    if (record === UNREACHABLE) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    if (record === PENDING) {
      return new Promise(() => {});
    }
    exchange.response = toResponse(record);
    const response = { ...exchange.response, headers: {}, config };
    if (response.status >= 400) {
      throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  }

  return {
    adapter: sendRequest,
    exchanges,
    setRecord(route, record) {
      records[route] = record;
    },
    /** Returns the requests made so far to a route. */
    getRequests: route =>
      exchanges
        .map(exchange => exchange.request)
        .filter(request => findRoute([route], request.method, request.path)),
  };
}
