import polyline from '@mapbox/polyline';
import { latLngToCell } from 'h3-js';
import { buildStreetTrack, getCornerCoordinate } from '../../dev/standIns/streetGrid';
import { createRecordingStorage } from '../../src/recording/recordingStorage';
import { USER_ID } from './account';

export const WORKOUT_ID = '0b9f6c1e-5a52-4c0b-8d43-2f1f0f6d7a10';

const CELL_RESOLUTION = 9;
const OUTCOMES = ['captured', 'retaken', 'refreshed', 'saved', 'superseded'];
// prettier-ignore
const LOOP_CORNERS = [[0, 0], [4, 0], [4, -1], [9, -1], [9, 3], [11, 3], [11, 9], [7, 9], [7, 8], [0, 8], [0, 0]];

/** Returns the polyline and the cells of a run along the streets through `corners`. */
export function buildStreetRoute(corners = LOOP_CORNERS) {
  const vertices = corners.map(corner => getCornerCoordinate(...corner));
  const h3Indexes = buildStreetTrack(corners, 200).fixes.map(({ latitude, longitude }) =>
    latLngToCell(latitude, longitude, CELL_RESOLUTION),
  );
  return {
    route: polyline.encode(vertices.map(({ latitude, longitude }) => [latitude, longitude])),
    h3Indexes: [...new Set(h3Indexes)],
  };
}

/** Returns the `route`, `cells` and `cellCounts` of a loop with the given number of each outcome. */
export function buildCapture(counts) {
  const { route, h3Indexes } = buildStreetRoute();
  const cellCounts = Object.fromEntries(OUTCOMES.map(outcome => [outcome, counts[outcome] ?? 0]));
  const outcomes = OUTCOMES.flatMap(outcome => Array(cellCounts[outcome]).fill(outcome));
  const cells = outcomes.map((outcome, index) => ({ h3Index: h3Indexes[index], outcome }));
  return { route, cells, cellCounts };
}

/** Returns full splits at the given paces. */
export function buildSplits(pacesSecPerKm, distanceM = 1000) {
  return pacesSecPerKm.map(paceSecPerKm => ({
    distanceM,
    durationSec: (paceSecPerKm * distanceM) / 1000,
    paceSecPerKm,
  }));
}

/** A 3-minute interval on its target of 4:33 per km. */
export function buildWorkoutBlock(overrides) {
  return {
    kind: 'run',
    role: 'work',
    zone: 'intervals',
    plannedDurationSec: 180,
    durationSec: 180,
    distanceM: 664,
    paceSecPerKm: 271,
    targetFastestPaceSecPerKm: 273,
    targetSlowestPaceSecPerKm: 273,
    verdict: 'onTarget',
    ...overrides,
  };
}

/**
 * A free run of 6.94 km in 42:10 without a route, at 07:20 on the day of NOW_MS.
 * @returns {import('../../src/data/generated/schema').Workout}
 */
export function buildWorkout(overrides) {
  return {
    id: WORKOUT_ID,
    source: 'gps',
    type: 'freeRun',
    status: 'finished',
    startedAt: '2027-01-13T07:20:00Z',
    endedAt: '2027-01-13T08:02:10Z',
    localDate: '2027-01-13',
    durationSec: 2530,
    runDurationSec: 2530,
    distanceM: 6940,
    setCount: 0,
    xpEarned: 69,
    calories: 472,
    isCaloriesEstimated: true,
    isSessionCompleted: false,
    pointsEarned: 0,
    cellCounts: buildCapture({}).cellCounts,
    cells: [],
    kmSplits: [],
    mileSplits: [],
    blocks: [],
    sets: [],
    feedback: {},
    ...overrides,
  };
}

/** Stores a finished run on the phone, as if the app had closed before uploading it. */
export function storeQueuedWorkout(services, overrides) {
  const { route, h3Indexes } = buildStreetRoute();
  const { id, startedAt, endedAt, durationSec, runDurationSec, distanceM } = buildWorkout();
  return createRecordingStorage(services, USER_ID).writeRecord({
    id,
    kind: 'workout',
    status: 'pending',
    body: { source: 'gps', endedAt, elapsedMs: durationSec * 1000, sets: [] },
    figures: { startedAt, durationSec, runDurationSec, distanceM, route, cells: h3Indexes },
    ...overrides,
  });
}
