/**
 * Every failed request has this shape. Without `status`, no response arrived.
 * @typedef {object} ApiError
 * @property {string} code
 * @property {number} [status]
 * @property {string} [message] Technical; never shown to the runner.
 * @property {Record<string, string>} [fields]
 */

/**
 * @param {import('axios').AxiosError} error
 * @returns {ApiError}
 */
export function toApiError(error) {
  if (error.response) {
    const { status, data } = error.response;
    return data?.code ? { ...data, status } : { code: 'unknown', status };
  }
  const isTimeout = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
  return { code: isTimeout ? 'timeout' : 'network_unreachable' };
}

/** @param {ApiError | undefined} error */
export function isConnectionError(error) {
  return error?.code === 'network_unreachable' || error?.code === 'timeout';
}
