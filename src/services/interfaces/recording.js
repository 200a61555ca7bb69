/**
 * @typedef {object} Fix
 * @property {number} timestampMs Epoch milliseconds of the measurement.
 * @property {number} latitude
 * @property {number} longitude
 * @property {number} accuracyM
 * @property {boolean} isMocked True when a mock provider produced the fix.
 */

/**
 * Failures are ServiceErrors with code `permissionDenied`, `unavailable` or `timeout`.
 *
 * @typedef {object} Location
 * @property {(onFix: (fix: Fix) => void, onError?: (error: Error) => void) => () => void} watch
 *   Delivers fixes at 1 Hz, also in the background while the foreground service runs. Returns
 *   the function that stops this watch.
 * @property {() => Promise<Fix>} getCurrentFix
 */

/**
 * Keeps the process alive on Android while the screen is locked; iOS needs none.
 *
 * @typedef {object} ForegroundService
 * @property {(notification: {title: string, body: string}) => Promise<void>} start Call while the
 *   app is visible and location is granted. A second call updates the notification.
 * @property {() => Promise<void>} stop
 */

/**
 * @typedef {object} Screen
 * @property {() => () => void} keepAwake Prevents the automatic screen lock until every returned
 *   function has been called.
 */

/**
 * @typedef {object} Speech
 * @property {(text: string) => Promise<void>} speak Queues `text` and lowers other audio while it
 *   is spoken. Rejects with a ServiceError with code `failed`.
 * @property {() => Promise<void>} stop Discards the queue and restores other audio.
 */

/**
 * @typedef {object} Haptics
 * @property {(kind: 'selection' | 'light' | 'heavy' | 'success' | 'warning' | 'error') => void}
 *   trigger
 */

export {};
