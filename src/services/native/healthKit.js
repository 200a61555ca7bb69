import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryQuantitySamples,
  queryStatisticsForQuantity,
  queryWorkoutSamples,
  requestAuthorization,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import { ServiceError } from '../ServiceError';

const HEART_RATE = 'HKQuantityTypeIdentifierHeartRate';
const STEP_COUNT = 'HKQuantityTypeIdentifierStepCount';
const ACTIVE_ENERGY = 'HKQuantityTypeIdentifierActiveEnergyBurned';
const AUTHORIZATION = {
  toRead: [
    HEART_RATE,
    STEP_COUNT,
    ACTIVE_ENERGY,
    'HKQuantityTypeIdentifierDistanceWalkingRunning',
    'HKWorkoutTypeIdentifier',
  ],
};
const HEALTH_APP_URL = 'x-apple-health://';
const PAGE_SIZE = 1000;
const UNLIMITED = 0;

function toDateFilter({ fromMs, toMs }) {
  return { startDate: new Date(fromMs), endDate: new Date(toMs), strictStartDate: true };
}

// HealthKit reveals only whether the prompt has been shown, never the user's answer.
async function getPermission() {
  if (!isHealthDataAvailable()) {
    return 'denied';
  }
  const status = await getRequestStatusForAuthorization(AUTHORIZATION);
  return status === AuthorizationRequestStatus.unnecessary ? 'granted' : 'denied';
}

// Querying a type that was never requested can crash, so every read checks first.
async function readStore(read) {
  if (!isHealthDataAvailable()) {
    throw new ServiceError('unavailable', 'HealthKit is not available');
  }
  if ((await getPermission()) !== 'granted') {
    throw new ServiceError('permissionDenied', 'HealthKit authorization has not been requested');
  }
  try {
    return await read();
  } catch (error) {
    throw new ServiceError('failed', 'The HealthKit query failed', { cause: error });
  }
}

/** The page token is the time at which the next page starts. */
async function readHeartRate({ fromMs, toMs, pageToken }) {
  const records = await queryQuantitySamples(HEART_RATE, {
    filter: { date: toDateFilter({ fromMs: pageToken ? Number(pageToken) : fromMs, toMs }) },
    unit: 'count/min',
    ascending: true,
    limit: PAGE_SIZE,
  });
  const samples = records.map(record => ({
    atMs: record.startDate.getTime(),
    bpm: Math.round(record.quantity),
    source: record.sourceRevision.source.bundleIdentifier,
  }));
  const isPageFull = samples.length === PAGE_SIZE;
  return { samples, nextPageToken: isPageFull ? String(samples.at(-1).atMs + 1) : undefined };
}

// A statistics query merges overlapping sources. Without `unit`, the user's preference applies.
async function readSum(identifier, unit, range) {
  const { sumQuantity } = await queryStatisticsForQuantity(identifier, ['cumulativeSum'], {
    filter: { date: toDateFilter(range) },
    unit,
  });
  return Math.round(sumQuantity?.quantity) || undefined;
}

async function readTotals(range) {
  return {
    steps: await readSum(STEP_COUNT, 'count', range),
    calories: await readSum(ACTIVE_ENERGY, 'kcal', range),
  };
}

async function readRunSessions(range) {
  const workouts = await queryWorkoutSamples({
    filter: { date: toDateFilter(range), workoutActivityType: WorkoutActivityType.running },
    ascending: true,
    limit: UNLIMITED,
  });
  return workouts.map(workout => ({
    id: workout.uuid,
    startedAtMs: workout.startDate.getTime(),
    endedAtMs: workout.endDate.getTime(),
    distanceM: Math.round(workout.totalDistance?.quantity) || undefined,
    source: workout.sourceRevision.source.bundleIdentifier,
  }));
}

/** @returns {import('../interfaces/health').Health} */
export function createHealthKit() {
  return {
    provider: 'healthKit',
    getAvailability: async () => (isHealthDataAvailable() ? 'available' : 'unavailable'),
    getPermission,
    async requestPermission() {
      if (isHealthDataAvailable()) {
        await requestAuthorization(AUTHORIZATION);
      }
      return getPermission();
    },
    async openSettings() {
      await Linking.openURL(HEALTH_APP_URL);
    },
    readHeartRate: query => readStore(() => readHeartRate(query)),
    readTotals: range => readStore(() => readTotals(range)),
    readRunSessions: range => readStore(() => readRunSessions(range)),
  };
}
