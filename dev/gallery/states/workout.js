import { buildUser } from '../../../test/builders/account';
import { buildSession } from '../../../test/builders/session';
import {
  buildCapture,
  buildSplits,
  buildStreetRoute,
  buildWorkout,
  buildWorkoutBlock,
  storeQueuedWorkout,
  WORKOUT_ID,
} from '../../../test/builders/workout';
import { buildErrorRecord, PENDING } from '../../api/memoryApi';

const WORKOUT_ROUTE = 'GET /workouts/{workoutId}';
const UPLOAD_ROUTE = 'PUT /workouts/{workoutId}';
const MAP_FILL_MS = 2000;

const intervalSession = buildSession('intervals');
const hybridSession = buildSession('hybrid');

function buildEasyBlock(role, durationSec, paceSecPerKm) {
  const target = { targetFastestPaceSecPerKm: 390, targetSlowestPaceSecPerKm: 455 };
  const durations = { durationSec, plannedDurationSec: durationSec };
  return buildWorkoutBlock({ role, zone: 'easy', paceSecPerKm, ...durations, ...target });
}

function buildExerciseBlock(kind, role, durationSec, plannedDurationSec = durationSec) {
  return { kind, role, durationSec, plannedDurationSec };
}

const repeats = [271, 268, 274, 277, 291].flatMap(paceSecPerKm => [
  buildWorkoutBlock({ paceSecPerKm, verdict: paceSecPerKm > 281 ? 'tooSlow' : 'onTarget' }),
  buildEasyBlock('recovery', 120, 450),
]);
const sets = [
  ...[12, 12, 10].map(reps => ({ exerciseId: 'split-squat', reps, isDone: true })),
  ...[15, 15, 15].map(reps => ({ exerciseId: 'glute-bridge', reps, isDone: true })),
  ...[true, true, false].map(isDone => ({ exerciseId: 'plank', holdSec: 30, isDone })),
];

const intervalRun = buildWorkout({
  ...buildCapture({ captured: 7, retaken: 3, saved: 5, refreshed: 5 }),
  type: 'intervals',
  sessionId: intervalSession.id,
  isSessionCompleted: true,
  xpEarned: 119,
  pointsEarned: 125,
  avgHr: 158,
  maxHr: 184,
  steps: 7120,
  isCaloriesEstimated: false,
  kmSplits: [...buildSplits([421, 372, 322, 318, 331, 377]), ...buildSplits([414], 940)],
  mileSplits: [...buildSplits([408, 329, 325, 381], 1609.3), ...buildSplits([420], 503)],
  blocks: [
    buildEasyBlock('warmUp', 720, 418),
    ...repeats.slice(0, -1),
    buildEasyBlock('coolDown', 430, 414),
  ],
  feedback: { effort: 'aboutRight' },
});
const hybridRun = buildWorkout({
  ...buildCapture({ captured: 2, refreshed: 14, superseded: 4 }),
  type: 'easy',
  sessionId: hybridSession.id,
  isSessionCompleted: true,
  durationSec: 3850,
  runDurationSec: 2820,
  xpEarned: 119,
  pointsEarned: 38,
  kmSplits: buildSplits([421, 412, 402, 398, 401, 405, 404]),
  blocks: [
    buildEasyBlock('main', 2820, 406),
    buildExerciseBlock('strength', 'main', 970, 900),
    { ...buildExerciseBlock('mobility', 'coolDown', 60, 240), verdict: 'skipped' },
  ],
  sets,
  setCount: 8,
});
const strengthRoutine = buildWorkout({
  source: 'none',
  type: 'strength',
  durationSec: 1090,
  runDurationSec: 0,
  distanceM: 0,
  xpEarned: 0,
  calories: undefined,
  blocks: [
    buildExerciseBlock('mobility', 'warmUp', 120),
    buildExerciseBlock('strength', 'main', 970, 900),
  ],
  sets,
  setCount: 8,
});
const raceSession = buildSession('race');
const raceRun = {
  ...intervalRun,
  type: 'race',
  distanceM: 11460,
  durationSec: 3700,
  runDurationSec: 3700,
  blocks: [
    buildEasyBlock('warmUp', 600, 418),
    buildWorkoutBlock({
      role: 'main',
      zone: 'race',
      plannedDurationSec: 3210,
      durationSec: 3100,
      distanceM: 10020,
      paceSecPerKm: 309,
      targetFastestPaceSecPerKm: 316,
      targetSlowestPaceSecPerKm: 326,
    }),
  ],
};
const treadmillRun = buildWorkout({ source: 'treadmill', distanceM: 7000, xpEarned: 70 });
const watchRun = buildWorkout({ source: 'watch', avgHr: 149, maxHr: 171, steps: 7040 });
const invalidRun = buildWorkout({
  route: intervalRun.route,
  status: 'invalid',
  invalidReason: 'tooFast',
  durationSec: 760,
  runDurationSec: 760,
  xpEarned: 0,
  calories: undefined,
});
const longRun = buildWorkout({
  ...buildCapture({ captured: 9 }),
  // prettier-ignore
  route: buildStreetRoute([[0, 0], [0, 12], [6, 12], [6, 20], [16, 20], [16, 4], [8, 4], [8, 0], [0, 0]]).route,
  type: 'long',
  distanceM: 16210,
  durationSec: 6480,
  runDurationSec: 6480,
});

const history = [
  ['2027-01-13', intervalRun],
  ['2027-01-11', strengthRoutine],
  ['2027-01-10', longRun],
  ['2027-01-07', treadmillRun],
  ['2026-12-30', invalidRun],
  ['2026-12-28', watchRun],
  ['2026-12-27', hybridRun],
].map(([localDate, workout], index) => ({
  ...workout,
  localDate,
  id: `00000000-0000-4000-8000-00000000010${index}`,
}));

export const defaultRecords = { [WORKOUT_ROUTE]: intervalRun, 'GET /workouts': { items: history } };

function buildSummaryState(name, { workout = intervalRun, records, ...state } = {}) {
  const session = workout === hybridRun ? hybridSession : intervalSession;
  return {
    name: `workout-summary-${name}`,
    screen: 'WorkoutSummary',
    params: { workoutId: WORKOUT_ID },
    records: { [WORKOUT_ROUTE]: workout, 'GET /sessions/{sessionId}': session, ...records },
    ...state,
  };
}

const goOffline = ({ services }) => services.network.setOnline(false);
const fillMap = async ({ services }) => services.clock.advance(MAP_FILL_MS);
const scrollTo = text => tools => tools.scrollToText(text);
const refusal = { status: 'refused', error: { code: 'validation_failed', status: 400 } };

/** @type {import('../playTools').GalleryState[]} */
export const states = [
  buildSummaryState('intervals'),
  buildSummaryState('blocks', { play: scrollTo('Planned and done') }),
  buildSummaryState('miles', { user: buildUser({ units: 'imperial' }), play: scrollTo('Splits') }),
  buildSummaryState('hybrid', { workout: hybridRun }),
  buildSummaryState('race', {
    workout: raceRun,
    records: { 'GET /sessions/{sessionId}': raceSession },
  }),
  buildSummaryState('strength', { workout: strengthRoutine }),
  buildSummaryState('treadmill', { workout: treadmillRun }),
  buildSummaryState('watch', { workout: watchRun }),
  buildSummaryState('invalid', { workout: invalidRun }),
  buildSummaryState('mocked', {
    workout: buildWorkout({ route: intervalRun.route, noCaptureReason: 'mockedLocation' }),
  }),
  buildSummaryState('pain', {
    async play({ pressControl }) {
      await pressControl('Any pain?');
      await pressControl('Knee');
    },
  }),
  buildSummaryState('symptoms', {
    workout: { ...intervalRun, feedback: { effort: 'tooHard', hasWarningSymptoms: true } },
    play: scrollTo('How did it feel?'),
  }),
  buildSummaryState('uploading', {
    records: { [UPLOAD_ROUTE]: PENDING },
    prepare: storeQueuedWorkout,
    play: fillMap,
  }),
  buildSummaryState('pending', {
    records: { [UPLOAD_ROUTE]: buildErrorRecord() },
    prepare: storeQueuedWorkout,
    play: fillMap,
  }),
  buildSummaryState('refused', {
    prepare: services => storeQueuedWorkout(services, refusal),
    play: fillMap,
  }),
  buildSummaryState('offline', { play: goOffline }),
  buildSummaryState('loading', { workout: PENDING }),
  buildSummaryState('error', { workout: buildErrorRecord() }),
  ...Object.entries({
    list: {},
    queued: { prepare: services => storeQueuedWorkout(services, refusal) },
    offline: { play: goOffline },
    empty: { records: { 'GET /workouts': { items: [] } } },
    loading: { records: { 'GET /workouts': PENDING } },
    error: { records: { 'GET /workouts': buildErrorRecord() } },
  }).map(([name, state]) => ({
    name: `workout-history-${name}`,
    screen: 'WorkoutHistory',
    ...state,
  })),
];
