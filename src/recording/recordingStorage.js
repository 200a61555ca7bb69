// The stored format of recordings; docs/recording.md describes it. One record holds a recording
// from its start to its upload, so finishing is a single write.
const FORMAT_VERSION = 1;
const FIX_FIELDS = ['offsetMs', 'latitude', 'longitude', 'accuracyM'];

/**
 * @typedef {{offsetMs: number, savedAtMs: number}} Checkpoint An offset and its wall-clock time.
 *
 * @typedef {object} ActiveRecord
 * @property {string} id
 * @property {'active'} status
 * @property {import('./recorder').RecordingState} state
 * @property {Checkpoint} checkpoint
 *
 * @typedef {ActiveRecord | import('./upload').Upload} StoredRecord
 */

/** @returns {import('../data/generated/schema').Fixes} */
export function toParallelArrays(fixes) {
  return Object.fromEntries(FIX_FIELDS.map(field => [field, fixes.map(fix => fix[field])]));
}

function fromParallelArrays({ offsetMs, latitude, longitude, accuracyM }) {
  return offsetMs.map((_, index) => ({
    offsetMs: offsetMs[index],
    latitude: latitude[index],
    longitude: longitude[index],
    accuracyM: accuracyM[index],
  }));
}

/**
 * One user's recordings.
 * @param {import('../services/ServicesContext').Services} services
 * @param {string} userId
 */
export function createRecordingStorage({ storage, crashReports }, userId) {
  const userPrefix = `recordings/${userId}/`;
  const getRecordKey = id => `${userPrefix}${id}/record`;
  const getChunkPrefix = id => `${userPrefix}${id}/chunk/`;
  let lastOperation = Promise.resolve();

  /** Runs operations in order, so that an old value never overwrites a newer one. */
  function enqueueOperation(operation) {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  }

  function writeValue(key, value) {
    const text = JSON.stringify({ ...value, version: FORMAT_VERSION });
    return enqueueOperation(() => storage.setItem(key, text));
  }

  /** A value that is damaged or comes from a later release is skipped and stays stored. */
  function parseValue(text) {
    try {
      const { version, ...value } = JSON.parse(text);
      return version === FORMAT_VERSION ? [value] : [];
    } catch {
      // The parser's own message can quote positions.
      crashReports.recordError(new Error('A stored recording value is not a JSON object'));
      return [];
    }
  }

  async function findKeys(prefix) {
    return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
  }

  async function readValues(keys) {
    return Object.values(await storage.getMany(keys)).flatMap(parseValue);
  }

  const removeByPrefix = prefix =>
    enqueueOperation(async () => storage.removeMany(await findKeys(prefix)));

  return {
    /** @param {StoredRecord} record */
    writeRecord: record => writeValue(getRecordKey(record.id), record),

    /** @returns {Promise<StoredRecord[]>} */
    readRecords: () =>
      enqueueOperation(async () =>
        readValues((await findKeys(userPrefix)).filter(key => key.endsWith('/record'))),
      ),

    /** Writes the fixes from `firstIndex` on, and the checkpoint up to which they are complete. */
    writeChunk: (id, firstIndex, fixes, checkpoint) =>
      writeValue(getChunkPrefix(id) + firstIndex, {
        firstIndex,
        checkpoint,
        fixes: toParallelArrays(fixes),
      }),

    /** @returns {Promise<{fixes: import('./track/liveTrack').RecordedFix[], checkpoint?: Checkpoint}>} */
    readChunks: id =>
      enqueueOperation(async () => {
        const chunks = await readValues(await findKeys(getChunkPrefix(id)));
        // Chunks overlap after a failed write, which the journal repeats from the same index.
        const fixesByIndex = [];
        chunks.sort((first, second) => first.checkpoint.offsetMs - second.checkpoint.offsetMs);
        for (const { firstIndex, fixes } of chunks) {
          fromParallelArrays(fixes).forEach((fix, index) => {
            fixesByIndex[firstIndex + index] = fix;
          });
        }
        return { fixes: fixesByIndex.filter(Boolean), checkpoint: chunks.at(-1)?.checkpoint };
      }),

    removeRecording: id => removeByPrefix(`${userPrefix}${id}/`),
    removeAllRecordings: () => removeByPrefix(userPrefix),
  };
}

/** @typedef {ReturnType<typeof createRecordingStorage>} RecordingStorage */
