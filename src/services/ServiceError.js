/** An expected failure of a service. Callers branch on `code`, which each interface documents. */
export class ServiceError extends Error {
  /**
   * @param {'permissionDenied' | 'unavailable' | 'timeout' | 'failed'} code
   * @param {string} message
   * @param {{cause?: unknown}} [options]
   */
  constructor(code, message, options) {
    super(message, options);
    this.name = 'ServiceError';
    this.code = code;
  }
}
