/**
 * @typedef {object} Config
 * @property {string} apiUrl The server's address, without a trailing slash.
 * @property {string} googleMapsApiKey Empty when the build has no key.
 * @property {string} [linkScheme] The URL scheme of deep links, where the platform delivers them.
 */

/**
 * Timers can stop while the app is in the background, so derive deadlines from timestamps.
 *
 * @typedef {object} Clock
 * @property {() => number} now Wall-clock time in epoch milliseconds; it can jump.
 * @property {() => number} getMonotonicMs Never decreases; comparable within one process only.
 * @property {(callback: () => void, intervalMs: number) => () => void} startInterval Returns the
 *   function that stops the timer.
 * @property {(callback: () => void, delayMs: number) => () => void} startTimeout Returns the
 *   function that cancels the timer.
 */

/**
 * @typedef {object} Network
 * @property {(listener: (isOnline: boolean) => void) => () => void} subscribe Calls `listener`
 *   with the current state and on every change. Returns the function that unsubscribes.
 */

/**
 * `denied`: a request can still show the system prompt. `blocked`: only Settings can grant it.
 * `approximate`: location is granted without precise accuracy, which is too coarse to record.
 *
 * @typedef {'granted' | 'approximate' | 'denied' | 'blocked'} PermissionStatus
 */

/**
 * @typedef {object} Permissions
 * @property {(name: 'location' | 'notifications') => Promise<PermissionStatus>} getStatus Android
 *   reports `blocked` only from `request`.
 * @property {(name: 'location' | 'notifications') => Promise<PermissionStatus>} request
 * @property {() => Promise<void>} openSettings Opens the app's page in the system settings.
 */

/**
 * @typedef {object} CrashReports
 * @property {(error: Error) => void} recordError Sends in the background and never throws.
 */

export {};
