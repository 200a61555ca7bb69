/**
 * Persistent strings. Keep each value below 1 MB.
 *
 * @typedef {object} Storage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 * @property {() => Promise<string[]>} getAllKeys
 * @property {(keys: string[]) => Promise<Record<string, string | null>>} getMany
 * @property {(keys: string[]) => Promise<void>} removeMany
 */

/**
 * The auth session, as a JSON-serializable object, in the keychain.
 *
 * @typedef {object} SecureStorage
 * @property {() => Promise<object | null>} readSession
 * @property {(session: object) => Promise<void>} writeSession
 * @property {() => Promise<void>} clearSession
 */

export {};
