import { getUserRecordings } from '../../../src/data/recording/getUserRecordings';
import { updatePreferences } from '../../../src/data/preferencesSlice';
import { getAppStore } from '../../../src/data/store';
import { formatSessionTitle } from '../../../src/format/session';
import { completeSet, selectExercise, startHold } from '../../../src/recording/exerciseBlock';
import { createWorkoutPlan } from '../../../src/recording/plans';
import { buildUser } from '../../../test/builders/account';
import { buildRecordingPlan, COUNTDOWN_SEC } from '../../../test/builders/recording';
import { buildSession } from '../../../test/builders/session';
import { buildKeepAlive, buildNoKeepAlive } from '../../../test/builders/territory';
import { buildErrorRecord, PENDING } from '../../api/memoryApi';
import { buildStreetTrack, getCornerCoordinate } from '../../standIns/streetGrid';
import { seedExercises } from '../seedContent';

// prettier-ignore
const CORNERS = [[-2, -2], [8, -2], [8, 5], [-2, 5], [-2, -2]];
const EXERCISES_BY_ID = new Map(seedExercises.map(exercise => [exercise.id, exercise]));
const ALTERNATIVE = { sets: 3, minReps: 10, maxReps: 15, restSec: 45, isPerSide: true };
const ALTERNATIVES_ROUTE = 'GET /exercises/{exerciseId}/alternatives';
const SESSION_ROUTE = 'GET /sessions/{sessionId}';
const NOTHING_TO_SAVE = { 'GET /territory/keep-alive': buildNoKeepAlive() };

export const defaultRecords = {
  [ALTERNATIVES_ROUTE]: {
    items: ['low-step-up', 'reverse-lunge'].map(exerciseId => ({ exerciseId, ...ALTERNATIVE })),
  },
};

function buildSessionPlan(templateName, source = 'gps', guide = undefined) {
  const session = buildSession(templateName);
  const blocks = session.blocks.map(block => ({
    ...block,
    exercises: block.exercises?.map(exercise => ({
      ...exercise,
      lastSetAmounts: exercise.holdSec ? [30, 30, 26] : [12, 11, 10],
    })),
  }));
  return createWorkoutPlan(
    { type: session.type, title: formatSessionTitle(session), blocks, guide },
    source,
    EXERCISES_BY_ID,
  );
}

/**
 * Returns a `prepare` that starts `plan` and then acts on the recording.
 * @param {(tools: object) => unknown} [act]
 */
function record(plan, act = () => {}) {
  return async services => {
    const { clock, health, location } = services;
    const { store, restoration } = getAppStore(services);
    await restoration;
    store.dispatch(updatePreferences({ isHealthSyncEnabled: true }));
    health.setPermission('granted');
    const recorder = getUserRecordings(services, buildUser().id);
    await recorder.restoration;
    const { fixes } = buildStreetTrack(CORNERS, 3.6);
    let distanceM = 0;

    /** Follows the streets, whose fixes are one meter apart. */
    async function run(durationSec, speedKmh, heartRateBpm = 148) {
      for (let second = 0; second < durationSec; second += 1) {
        distanceM += speedKmh / 3.6;
        clock.advance(1000);
        location.emitFix({ ...fixes[Math.round(distanceM) % fixes.length], heartRateBpm });
        await Promise.resolve();
      }
    }

    recorder.start(plan);
    await act({ services, recorder, run, wait: durationSec => clock.advance(durationSec * 1000) });
  };
}

/** Like `record`, from the plan's first run block. */
function recordRun(plan, act) {
  return record(plan, async tools => {
    await tools.run(COUNTDOWN_SEC, 0);
    if (plan.blocks[0].kind !== 'run') {
      tools.recorder.endBlock();
    }
    await act(tools);
  });
}

function recordIntervals(speedKmh, act = () => {}) {
  return recordRun(buildSessionPlan('intervals'), async tools => {
    await tools.run(720, 8.6);
    for (const [durationSec, kmh] of [
      [180, 13.2],
      [120, 7.9],
      [180, 13.2],
      [120, 7.9],
      [96, speedKmh],
    ]) {
      await tools.run(durationSec, kmh, 171);
    }
    await act(tools);
  });
}

function recordStrength(act) {
  return recordRun(buildSessionPlan('hybrid'), async tools => {
    await tools.run(1500, 8.6);
    tools.recorder.endBlock();
    act(tools);
  });
}

const recordFreeRun = (act = () => {}, overrides = {}) =>
  recordRun(buildRecordingPlan(overrides), async tools => {
    await tools.run(760, 10.4);
    await act(tools);
  });

const { route, targets } = buildKeepAlive();
const standOutside =
  accuracyM =>
  ({ services }) =>
    services.location.standAt({ ...getCornerCoordinate(-2, -2), accuracyM });
const setLocationStatus = status => services => services.permissions.setStatus('location', status);
const startSession = (templateName, records) => ({
  params: { sessionId: buildSession(templateName).id },
  records: { [SESSION_ROUTE]: buildSession(templateName), ...NOTHING_TO_SAVE, ...records },
});

const startStates = [
  { name: 'start-free-run', records: NOTHING_TO_SAVE, play: standOutside(5) },
  { name: 'start-searching', records: NOTHING_TO_SAVE },
  { name: 'start-session', ...startSession('intervals'), play: standOutside(32) },
  { name: 'start-keep-alive', params: { routeWorkoutId: route.workoutId }, play: standOutside(5) },
  {
    name: 'start-treadmill',
    ...startSession('hybrid'),
    play: tools => tools.pressControl('Treadmill'),
  },
  { name: 'start-routine', params: { routineId: 'legs' } },
  {
    name: 'start-loading',
    ...startSession('long', { [SESSION_ROUTE]: PENDING }),
    params: { sessionId: route.workoutId },
  },
  {
    name: 'start-error',
    ...startSession('long', { [SESSION_ROUTE]: buildErrorRecord() }),
    params: { sessionId: route.workoutId },
  },
  { name: 'start-location-denied', prepare: setLocationStatus('denied') },
  {
    name: 'start-location-blocked',
    ...startSession('hybrid'),
    prepare: setLocationStatus('blocked'),
  },
  { name: 'start-location-approximate', prepare: setLocationStatus('approximate') },
  { name: 'start-already-recording', prepare: recordFreeRun() },
];

const liveStates = [
  { name: 'live-countdown', prepare: record(buildSessionPlan('intervals'), ({ wait }) => wait(1)) },
  { name: 'live-intervals', prepare: recordIntervals(13.3) },
  { name: 'live-too-slow', prepare: recordIntervals(12.2) },
  { name: 'live-paused', prepare: recordIntervals(13.3, ({ recorder }) => recorder.pause()) },
  { name: 'live-signal-lost', prepare: recordIntervals(13.3, ({ wait }) => wait(40)) },
  {
    name: 'live-race-start',
    prepare: recordRun(buildSessionPlan('race'), ({ run }) => run(640, 8.6)),
  },
  {
    name: 'live-race',
    prepare: recordRun(buildSessionPlan('race'), async ({ recorder, run }) => {
      await run(600, 8.6);
      recorder.endBlock();
      await run(400, 11.3, 172);
    }),
  },
  { name: 'live-free-run', prepare: recordFreeRun() },
  {
    name: 'live-keep-alive',
    prepare: recordFreeRun(undefined, { guide: { route: route.route, targets } }),
  },
  {
    name: 'live-run-walk',
    prepare: recordRun(buildSessionPlan('runWalk'), ({ run }) => run(340, 5.6, 121)),
  },
  {
    name: 'live-run-complete',
    prepare: recordRun(buildSessionPlan('hybrid'), ({ run }) => run(1542, 8.6)),
  },
  {
    name: 'live-treadmill',
    prepare: recordRun(buildSessionPlan('intervals', 'treadmill'), ({ run }) => run(790, 0)),
  },
  {
    name: 'live-strength',
    prepare: recordStrength(({ recorder, wait }) => {
      recorder.updateExercises(completeSet);
      wait(13);
    }),
  },
  {
    name: 'live-strength-hold',
    prepare: recordStrength(({ recorder, wait }) => {
      recorder.updateExercises((block, activeMs) =>
        startHold(selectExercise(block, activeMs, 4), activeMs),
      );
      wait(17);
    }),
  },
  {
    name: 'live-swap',
    prepare: recordStrength(() => {}),
    play: tools => tools.pressControl('Swap'),
  },
  {
    name: 'live-swap-empty',
    records: { [ALTERNATIVES_ROUTE]: { items: [] } },
    prepare: recordStrength(() => {}),
    play: tools => tools.pressControl('Swap'),
  },
  {
    name: 'live-swap-error',
    records: { [ALTERNATIVES_ROUTE]: buildErrorRecord() },
    prepare: recordStrength(() => {}),
    play: tools => tools.pressControl('Swap'),
  },
  { name: 'live-warm-up', prepare: record(buildSessionPlan('hybrid'), ({ wait }) => wait(75)) },
  {
    name: 'live-stretching',
    prepare: recordStrength(({ recorder, wait }) => {
      recorder.endBlock();
      wait(122);
    }),
  },
  {
    name: 'live-finish',
    prepare: recordIntervals(13.3),
    play: tools => tools.pressControl('Finish'),
  },
  {
    name: 'live-finish-treadmill',
    prepare: recordFreeRun(undefined, { source: 'treadmill' }),
    async play({ pressControl, fillField }) {
      await pressControl('Finish');
      await fillField('Distance on the treadmill', '2200');
      await pressControl('Finish and save');
    },
  },
  {
    name: 'live-discard',
    prepare: recordFreeRun(),
    async play({ pressControl }) {
      await pressControl('Finish');
      await pressControl('Discard workout');
    },
  },
  {
    name: 'live-storage-full',
    prepare: recordFreeRun(async ({ services, run }) => {
      const { setItem } = services.storage;
      services.storage.setItem = (key, value) =>
        key.startsWith('recordings/')
          ? Promise.reject(new Error('Disk full'))
          : setItem(key, value);
      await run(600, 10.4);
    }),
  },
  { name: 'live-empty' },
];

const barStates = [
  { name: 'recording-bar', prepare: recordFreeRun() },
  { name: 'recording-interrupted', prepare: recordFreeRun(({ recorder }) => recorder.suspend()) },
  {
    name: 'recording-uploads-waiting',
    prepare: recordFreeRun(),
    play({ services }) {
      services.network.setOnline(false);
      getUserRecordings(services, buildUser().id).finish();
    },
  },
  {
    name: 'recording-uploads-refused',
    records: { 'PUT /workouts/{workoutId}': buildErrorRecord(400, 'validation_failed') },
    prepare: recordFreeRun(({ recorder }) => recorder.finish()),
    play: tools => tools.pressControl('1 recording'),
  },
];

export const states = [
  ...startStates.map(state => ({ screen: 'StartWorkout', ...state })),
  ...liveStates.map(state => ({ screen: 'LiveWorkout', ...state })),
  ...barStates.map(state => ({ screen: 'Learn', ...state })),
];
