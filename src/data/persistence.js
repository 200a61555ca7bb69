// What the store keeps on the phone: preferences, and cached responses for offline use.
import { createTransform } from 'redux-persist';

const STORAGE_VERSION = 1;
const WRITE_INTERVAL_MS = 200;
// Android cannot read a large value back, and redux-persist's nested JSON adds about a fifth.
const MAX_CACHE_LENGTH = 600000;

const lengthsByEntry = new WeakMap();

function measureEntry(entry) {
  if (!lengthsByEntry.has(entry)) {
    lengthsByEntry.set(entry, JSON.stringify(entry).length);
  }
  return lengthsByEntry.get(entry);
}

/**
 * Returns the cached responses to store: the smallest ones that fit, which include the profile and
 * the plan. They are marked as stale, so a screen shows them at once and fetches them again,
 * which also restores their tags.
 */
export function selectStoredCache({ queries }) {
  const entries = Object.entries(queries)
    .filter(([, entry]) => entry.data !== undefined)
    .sort(([, first], [, second]) => measureEntry(first) - measureEntry(second));

  const storedQueries = {};
  let totalLength = 0;
  for (const [cacheKey, entry] of entries) {
    totalLength += measureEntry(entry) + cacheKey.length;
    if (totalLength > MAX_CACHE_LENGTH) {
      break;
    }
    storedQueries[cacheKey] = {
      ...entry,
      status: 'fulfilled',
      error: undefined,
      fulfilledTimeStamp: 1,
    };
  }
  return { queries: storedQueries, mutations: {}, provided: { tags: {}, keys: {} } };
}

/** @param {import('../services/interfaces/storage').Storage} storage */
export function createPersistConfig(storage) {
  return {
    key: 'store',
    version: STORAGE_VERSION,
    storage,
    throttle: WRITE_INTERVAL_MS,
    whitelist: ['api', 'preferences'],
    transforms: [createTransform(selectStoredCache, cache => cache, { whitelist: ['api'] })],
    // The default timeout would start with an empty state and then overwrite the stored one.
    timeout: 0,
  };
}
