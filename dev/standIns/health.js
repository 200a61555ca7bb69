import { ServiceError } from '../../src/services/ServiceError';

const PAGE_SIZE = 1000;
const SOURCE = 'Demo Watch';

function isInRange(atMs, { fromMs, toMs }) {
  return atMs >= fromMs && atMs < toMs;
}

/** Like a health store, takes the largest source's total and never adds sources together. */
function aggregateRecords(records, field) {
  const totalsBySource = new Map();
  for (const record of records.filter(candidate => candidate[field])) {
    totalsBySource.set(record.source, (totalsBySource.get(record.source) ?? 0) + record[field]);
  }
  return totalsBySource.size > 0 ? { [field]: Math.max(...totalsBySource.values()) } : {};
}

/** Starts available, empty and not yet permitted; a request is granted. */
export function createStandInHealth() {
  const state = {
    availability: 'available',
    permission: 'denied',
    answer: 'granted',
    heartRateSamples: [],
    activityRecords: [],
    runSessions: [],
  };

  function assertReadable() {
    if (state.availability !== 'available') {
      throw new ServiceError('unavailable', `Health availability is ${state.availability}`);
    }
    if (state.permission !== 'granted') {
      throw new ServiceError('permissionDenied', 'Health permission is not granted');
    }
  }

  const addSource = record => ({ source: SOURCE, ...record });

  const health = {
    provider: 'healthConnect',
    getAvailability: async () => state.availability,
    getPermission: async () => (state.availability === 'available' ? state.permission : 'denied'),
    async requestPermission() {
      if (state.permission !== 'granted') {
        state.permission = state.answer;
      }
      return health.getPermission();
    },
    async openSettings() {
      health.openSettingsCount += 1;
    },
    async readHeartRate({ pageToken = '0', ...range }) {
      assertReadable();
      const matches = state.heartRateSamples
        .filter(sample => isInRange(sample.atMs, range))
        .sort((first, second) => first.atMs - second.atMs);
      const endIndex = Number(pageToken) + PAGE_SIZE;
      return {
        samples: matches.slice(Number(pageToken), endIndex),
        nextPageToken: endIndex < matches.length ? String(endIndex) : undefined,
      };
    },
    async readTotals(range) {
      assertReadable();
      const records = state.activityRecords.filter(record => isInRange(record.atMs, range));
      return { ...aggregateRecords(records, 'steps'), ...aggregateRecords(records, 'calories') };
    },
    async readRunSessions(range) {
      assertReadable();
      return state.runSessions
        .filter(session => isInRange(session.startedAtMs, range))
        .sort((first, second) => first.startedAtMs - second.startedAtMs);
    },

    openSettingsCount: 0,
    setAvailability(availability) {
      state.availability = availability;
    },
    setPermission(permission) {
      state.permission = permission;
    },
    /** Chooses what the user answers to `requestPermission`. */
    setAnswer(permission) {
      state.answer = permission;
    },
    /** @param {{atMs: number, bpm: number, source?: string}} sample */
    addHeartRateSample(sample) {
      state.heartRateSamples.push(addSource(sample));
    },
    setHeartRateSamples(samples) {
      state.heartRateSamples = samples.map(addSource);
    },
    /** @param {{atMs: number, steps?: number, calories?: number, source?: string}[]} records */
    setActivityRecords(records) {
      state.activityRecords = records.map(addSource);
    },
    setRunSessions(sessions) {
      state.runSessions = sessions.map(addSource);
    },
  };
  return health;
}
