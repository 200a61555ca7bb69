import { Linking } from 'react-native';
import {
  aggregateRecord,
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import { ServiceError } from '../ServiceError';

const STORE_URL = 'market://details?id=com.google.android.apps.healthdata';
const RECORD_TYPES = ['HeartRate', 'Steps', 'ActiveCaloriesBurned', 'ExerciseSession', 'Distance'];
const RUN_TYPES = [ExerciseType.RUNNING, ExerciseType.RUNNING_TREADMILL];
// A heart-rate record is a series of samples, often a whole workout's.
const HEART_RATE_PAGE_SIZE = 100;
const AVAILABILITIES = {
  [SdkAvailabilityStatus.SDK_AVAILABLE]: 'available',
  [SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED]: 'needsUpdate',
};
const ERROR_CODES = { PERMISSION_ERROR: 'permissionDenied', SERVICE_UNAVAILABLE: 'unavailable' };

async function getAvailability() {
  return AVAILABILITIES[await getSdkStatus()] ?? 'unavailable';
}

async function initializeClient() {
  return (await getAvailability()) === 'available' && initialize();
}

function toTimeRangeFilter({ fromMs, toMs }) {
  return {
    operator: 'between',
    startTime: new Date(fromMs).toISOString(),
    endTime: new Date(toMs).toISOString(),
  };
}

/** The user can grant any subset of RECORD_TYPES; a type that is not granted reads as empty. */
async function readGrantedTypes() {
  const permissions = await getGrantedPermissions();
  return RECORD_TYPES.filter(type => permissions.some(({ recordType }) => recordType === type));
}

async function getPermission() {
  const isGranted = (await initializeClient()) && (await readGrantedTypes()).length > 0;
  return isGranted ? 'granted' : 'denied';
}

async function readStore(read) {
  if (!(await initializeClient())) {
    throw new ServiceError('unavailable', 'Health Connect is not available');
  }
  const grantedTypes = await readGrantedTypes();
  if (grantedTypes.length === 0) {
    throw new ServiceError('permissionDenied', 'No Health Connect permission is granted');
  }
  try {
    return await read(grantedTypes);
  } catch (error) {
    const code = ERROR_CODES[error.code] ?? 'failed';
    throw new ServiceError(code, `Health Connect error ${error.code}`, { cause: error });
  }
}

async function readAggregate(grantedTypes, recordType, range, dataOriginFilter = []) {
  if (!grantedTypes.includes(recordType)) {
    return null;
  }
  return aggregateRecord({
    recordType,
    timeRangeFilter: toTimeRangeFilter(range),
    dataOriginFilter,
  });
}

async function readHeartRate(grantedTypes, { pageToken, ...range }) {
  if (!grantedTypes.includes('HeartRate')) {
    return { samples: [] };
  }
  const page = await readRecords('HeartRate', {
    timeRangeFilter: toTimeRangeFilter(range),
    ascendingOrder: true,
    pageSize: HEART_RATE_PAGE_SIZE,
    ...(pageToken && { pageToken }),
  });
  const samples = page.records
    .flatMap(record =>
      record.samples.map(sample => ({
        atMs: Date.parse(sample.time),
        bpm: sample.beatsPerMinute,
        source: record.metadata.dataOrigin,
      })),
    )
    .filter(({ atMs }) => atMs >= range.fromMs && atMs < range.toMs)
    .sort((first, second) => first.atMs - second.atMs);
  return { samples, nextPageToken: page.pageToken || undefined };
}

// The library reports a missing aggregate as 0.
async function readTotals(grantedTypes, range) {
  const steps = await readAggregate(grantedTypes, 'Steps', range);
  const calories = await readAggregate(grantedTypes, 'ActiveCaloriesBurned', range);
  return {
    steps: steps?.COUNT_TOTAL || undefined,
    calories: Math.round(calories?.ACTIVE_CALORIES_TOTAL.inKilocalories) || undefined,
  };
}

// A session record has no distance; the recording app writes it as separate records.
async function toRunSession(grantedTypes, { startTime, endTime, metadata }) {
  const range = { fromMs: Date.parse(startTime), toMs: Date.parse(endTime) };
  const distance = await readAggregate(grantedTypes, 'Distance', range, [metadata.dataOrigin]);
  return {
    id: metadata.id,
    startedAtMs: range.fromMs,
    endedAtMs: range.toMs,
    distanceM: Math.round(distance?.DISTANCE.inMeters) || undefined,
    source: metadata.dataOrigin,
  };
}

async function readRunSessions(grantedTypes, range) {
  if (!grantedTypes.includes('ExerciseSession')) {
    return [];
  }
  const runs = [];
  let pageToken;
  do {
    const page = await readRecords('ExerciseSession', {
      timeRangeFilter: toTimeRangeFilter(range),
      ascendingOrder: true,
      ...(pageToken && { pageToken }),
    });
    runs.push(...page.records.filter(record => RUN_TYPES.includes(record.exerciseType)));
    pageToken = page.pageToken;
  } while (pageToken);
  return Promise.all(runs.map(run => toRunSession(grantedTypes, run)));
}

/** @returns {import('../interfaces/health').Health} */
export function createHealthConnect() {
  return {
    provider: 'healthConnect',
    getAvailability,
    getPermission,
    async requestPermission() {
      if (await initializeClient()) {
        await requestPermission(
          RECORD_TYPES.map(recordType => ({ accessType: 'read', recordType })),
        );
      }
      return getPermission();
    },
    async openSettings() {
      if ((await getAvailability()) === 'available') {
        openHealthConnectSettings();
      } else {
        await Linking.openURL(STORE_URL);
      }
    },
    readHeartRate: query => readStore(grantedTypes => readHeartRate(grantedTypes, query)),
    readTotals: range => readStore(grantedTypes => readTotals(grantedTypes, range)),
    readRunSessions: range => readStore(grantedTypes => readRunSessions(grantedTypes, range)),
  };
}
