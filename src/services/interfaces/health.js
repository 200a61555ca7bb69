/** @typedef {{fromMs: number, toMs: number}} TimeRange Epoch milliseconds; `toMs` is exclusive. */

/** @typedef {{atMs: number, bpm: number, source: string}} HeartRateSample */

/**
 * @typedef {object} RunSession A run that a watch or another app recorded.
 * @property {string} id The health store's stable identifier.
 * @property {number} startedAtMs
 * @property {number} endedAtMs
 * @property {number} [distanceM]
 * @property {string} source
 */

/**
 * Health Connect on Android, HealthKit on iOS. Reads reject with a ServiceError with code
 * `permissionDenied`, `unavailable` or `failed`. HealthKit hides a refusal: once asked, the
 * permission is `granted` and reads are empty.
 *
 * @typedef {object} Health
 * @property {'healthConnect' | 'healthKit'} provider
 * @property {() => Promise<'available' | 'needsUpdate' | 'unavailable'>} getAvailability
 * @property {() => Promise<'granted' | 'denied'>} getPermission
 * @property {() => Promise<'granted' | 'denied'>} requestPermission
 * @property {() => Promise<void>} openSettings Opens the health store, or its store listing when
 *   it needs an update.
 * @property {(query: TimeRange & {pageToken?: string}) =>
 *   Promise<{samples: HeartRateSample[], nextPageToken?: string}>} readHeartRate One page, oldest
 *   first.
 * @property {(range: TimeRange) => Promise<{steps?: number, calories?: number}>} readTotals The
 *   store's own aggregate of steps and active kilocalories; a value without data is absent.
 * @property {(range: TimeRange) => Promise<RunSession[]>} readRunSessions Oldest first.
 */

export {};
