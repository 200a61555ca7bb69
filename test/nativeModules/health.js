import { device } from './device';

const SOURCE = 'com.example.watch';
const RECORD_TYPES = ['HeartRate', 'Steps', 'ActiveCaloriesBurned', 'ExerciseSession', 'Distance'];

const toIsoTime = epochMs => new Date(epochMs).toISOString();
const isBetween = (atMs, start, end) => atMs >= new Date(start) && atMs < new Date(end);

function findSamples(start, end) {
  return device.health.heartRateSamples.filter(sample => isBetween(sample.atMs, start, end));
}

function findSessions(start, end) {
  return device.health.runSessions.filter(session => isBetween(session.startedAtMs, start, end));
}

async function authorize() {
  device.health.isAuthorized = true;
}

function listRecords(recordType, { startTime, endTime }) {
  if (recordType === 'HeartRate') {
    return findSamples(startTime, endTime).map(({ atMs, bpm }) => ({
      samples: [{ time: toIsoTime(atMs), beatsPerMinute: bpm }],
      metadata: { dataOrigin: SOURCE },
    }));
  }
  return findSessions(startTime, endTime).map(session => ({
    startTime: toIsoTime(session.startedAtMs),
    endTime: toIsoTime(session.endedAtMs),
    exerciseType: session.exerciseType ?? 56,
    metadata: { id: session.id, dataOrigin: SOURCE },
  }));
}

export const healthConnect = {
  ExerciseType: { RUNNING: 56, RUNNING_TREADMILL: 57 },
  SdkAvailabilityStatus: { SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED: 2, SDK_AVAILABLE: 3 },
  getSdkStatus: jest.fn(async () => (device.health.isAvailable ? 3 : 1)),
  initialize: async () => true,
  requestPermission: jest.fn(authorize),
  getGrantedPermissions: jest.fn(async () =>
    device.health.isAuthorized ? RECORD_TYPES.map(recordType => ({ recordType })) : [],
  ),
  openHealthConnectSettings: jest.fn(),
  readRecords: jest.fn(async (recordType, { timeRangeFilter, pageSize = 1000, pageToken = 0 }) => {
    const records = listRecords(recordType, timeRangeFilter);
    const endIndex = Number(pageToken) + pageSize;
    return {
      records: records.slice(Number(pageToken), endIndex),
      pageToken: endIndex < records.length ? String(endIndex) : null,
    };
  }),
  aggregateRecord: jest.fn(async ({ timeRangeFilter: { startTime, endTime } }) => ({
    COUNT_TOTAL: device.health.totals.steps ?? 0,
    ACTIVE_CALORIES_TOTAL: { inKilocalories: device.health.totals.calories ?? 0 },
    DISTANCE: { inMeters: findSessions(startTime, endTime)[0]?.distanceM ?? 0 },
  })),
};

const sourceRevision = { source: { bundleIdentifier: SOURCE } };

export const healthKit = {
  AuthorizationRequestStatus: { shouldRequest: 1, unnecessary: 2 },
  WorkoutActivityType: { running: 37 },
  isHealthDataAvailable: () => device.health.isAvailable,
  getRequestStatusForAuthorization: async () => (device.health.isAuthorized ? 2 : 1),
  requestAuthorization: jest.fn(authorize),
  queryQuantitySamples: jest.fn(async (identifier, { filter: { date }, limit }) =>
    findSamples(date.startDate, date.endDate)
      .slice(0, limit)
      .map(({ atMs, bpm }) => ({ startDate: new Date(atMs), quantity: bpm, sourceRevision })),
  ),
  queryStatisticsForQuantity: jest.fn(async identifier => {
    const quantity = device.health.totals[identifier.endsWith('StepCount') ? 'steps' : 'calories'];
    return { sumQuantity: quantity && { quantity } };
  }),
  queryWorkoutSamples: jest.fn(async ({ filter: { date } }) =>
    findSessions(date.startDate, date.endDate).map(session => ({
      uuid: session.id,
      startDate: new Date(session.startedAtMs),
      endDate: new Date(session.endedAtMs),
      totalDistance: { quantity: session.distanceM },
      sourceRevision,
    })),
  ),
};
