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
 * Orders responses by priority. Those without arguments (the profile, the plan, the lessons) are
 * few and come first, smallest first. The others accumulate, so the latest come first.
 */
function compareEntries(first, second) {
  const hasArguments = entry => Object.values(entry.originalArgs ?? {}).some(Boolean);
  if (hasArguments(first) !== hasArguments(second)) {
    return hasArguments(first) ? 1 : -1;
  }
  return hasArguments(first)
    ? second.startedTimeStamp - first.startedTimeStamp
    : measureEntry(first) - measureEntry(second);
}

/**
 * Returns the cached responses that fit MAX_CACHE_LENGTH. They are marked as stale, so a screen
 * shows them at once and fetches them again, which also restores their tags.
 */
export function selectStoredCache({ queries }) {
  const entries = Object.entries(queries)
    .filter(([, entry]) => entry.data !== undefined)
    .sort(([, first], [, second]) => compareEntries(first, second));

  const storedQueries = {};
  let totalLength = 0;
  for (const [cacheKey, entry] of entries) {
    const length = measureEntry(entry) + cacheKey.length;
    if (totalLength + length > MAX_CACHE_LENGTH) {
      continue;
    }
    totalLength += length;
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
