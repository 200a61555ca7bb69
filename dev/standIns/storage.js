const MAX_VALUE_LENGTH = 1_000_000;
const SESSION_KEY = 'session';

/**
 * Rejects values above 1 MB, which Android cannot read back.
 *
 * @param {Pick<Map<string, string>, 'get' | 'set' | 'delete' | 'keys'>} entries
 */
export function createStandInStorage(entries = new Map()) {
  const readEntry = key => entries.get(key) ?? null;
  return {
    getItem: async key => readEntry(key),
    async setItem(key, value) {
      if (value.length > MAX_VALUE_LENGTH) {
        throw new Error(`Value of "${key}" has length ${value.length}, above ${MAX_VALUE_LENGTH}`);
      }
      entries.set(key, value);
    },
    async removeItem(key) {
      entries.delete(key);
    },
    getAllKeys: async () => [...entries.keys()],
    getMany: async keys => Object.fromEntries(keys.map(key => [key, readEntry(key)])),
    async removeMany(keys) {
      keys.forEach(key => entries.delete(key));
    },
  };
}

/** @param {Pick<Map<string, string>, 'get' | 'set' | 'delete'>} entries */
export function createStandInSecureStorage(entries = new Map()) {
  return {
    readSession: async () => JSON.parse(entries.get(SESSION_KEY) ?? 'null'),
    async writeSession(session) {
      entries.set(SESSION_KEY, JSON.stringify(session));
    },
    async clearSession() {
      entries.delete(SESSION_KEY);
    },
  };
}
