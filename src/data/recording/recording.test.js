import { AppState } from 'react-native';
import {
  buildRecordingPlan,
  buildRunBlock,
  buildStrengthBlock,
  buildStretchBlock,
} from '../../../test/builders/recording';
import { createTestRecorder, flushPromises, UPLOAD_ROUTE } from '../../../test/createTestRecorder';
import { completeSet } from '../../recording/exerciseBlock';
import { updatePreferences } from '../preferencesSlice';

const HOUR_MS = 3600 * 1000;

describe('time', () => {
  test('a pause counts for neither the duration nor the block', async () => {
    const { recorder, runner, startPlan } = await createTestRecorder();
    startPlan({ blocks: [buildRunBlock({ durationSec: 120 })] });

    runner.runNorth(60, 12);
    recorder.pause();
    runner.runNorth(300, 5);
    recorder.resume();

    expect(recorder.getSnapshot()).toMatchObject({ durationSec: 60, remainingSec: 60 });
  });

  test('a wall clock that goes back an hour changes neither the duration nor the distance', async () => {
    const { services, runner, startPlan, finishAndGetBody } = await createTestRecorder();
    startPlan();

    runner.runNorth(100, 12);
    services.clock.setNow(services.clock.now() - HOUR_MS);
    runner.runNorth(200, 12);
    const body = await finishAndGetBody();

    expect(body).toMatchObject({ elapsedMs: 300000, endedAt: body.sentAt });
    expect(body.fixes.offsetMs).toEqual(Array.from({ length: 301 }, (_, index) => index * 1000));
  });

  test('a workout that is finished during a pause ends where the pause began', async () => {
    const { services, recorder, runner, startPlan, finishAndGetBody } = await createTestRecorder();
    startPlan();
    runner.runNorth(60, 12);
    recorder.pause();
    const endedAt = new Date(services.clock.now()).toISOString();

    runner.standStill(600);

    expect(await finishAndGetBody()).toMatchObject({ endedAt, elapsedMs: 60000, pauses: [] });
  });

  test('a workout that stays paused for six hours is saved', async () => {
    const { api, services, recorder, runner, startPlan } = await createTestRecorder();
    startPlan();
    runner.runNorth(60, 12);
    recorder.pause();

    services.clock.skip(6 * HOUR_MS);
    await flushPromises();

    expect(api.getRequests(UPLOAD_ROUTE)[0].body.elapsedMs).toBe(60000);
  });

  test('a workout that is never finished is saved at the server’s limit of 24 hours', async () => {
    const { api, services, startPlan } = await createTestRecorder();
    startPlan();

    services.clock.skip(25 * HOUR_MS);
    await flushPromises();

    expect(api.getRequests(UPLOAD_ROUTE)[0].body.elapsedMs).toBe(24 * HOUR_MS);
  });
});

describe('fixes', () => {
  test('300 s at 12 km/h measure 1,000 m when timers do not run', async () => {
    const { services, recorder, runner, startPlan } = await createTestRecorder();
    services.clock.startInterval = () => () => {};
    startPlan();

    runner.runNorth(300, 12);

    expect(recorder.getSnapshot().distanceM).toBeCloseTo(1000, 0);
  });

  test('the foreground service and the location watch run from Start to Finish only', async () => {
    const { services, startPlan, finishAndGetBody } = await createTestRecorder();
    const listActivity = () => [
      services.foregroundService.isRunning(),
      services.location.isWatched(),
    ];
    expect(listActivity()).toEqual([false, false]);

    startPlan();
    await flushPromises();
    expect(listActivity()).toEqual([true, true]);

    await finishAndGetBody();
    expect(listActivity()).toEqual([false, false]);
  });

  test('fixes in the background are recorded without notifying the screens', async () => {
    const { recorder, runner, startPlan } = await createTestRecorder();
    const listener = jest.fn();
    startPlan();
    recorder.subscribe(listener);
    AppState.currentState = 'background';

    runner.runNorth(30, 12);
    AppState.currentState = 'active';

    expect(recorder.getSnapshot().distanceM).toBeCloseTo(100, 0);
    expect(listener).not.toHaveBeenCalled();
  });

  test('a workout without running uses neither location nor the foreground service', async () => {
    const { services, startPlan } = await createTestRecorder();

    startPlan({ source: 'none', blocks: [buildStrengthBlock()] });
    await flushPromises();

    expect([services.foregroundService.isRunning(), services.location.isWatched()]).toEqual([
      false,
      false,
    ]);
  });

  test('movement while paused adds no distance and is not uploaded', async () => {
    const { recorder, runner, startPlan, finishAndGetBody } = await createTestRecorder();
    startPlan();
    runner.runNorth(60, 12);
    recorder.pause();
    runner.runNorth(100, 12);
    recorder.resume();
    runner.runNorth(61, 12);

    expect(recorder.getSnapshot().distanceM).toBeCloseTo(400, 0);
    const body = await finishAndGetBody();
    expect(body.pauses).toEqual([{ startOffsetMs: 60000, endOffsetMs: 160000 }]);
    expect(body.fixes.offsetMs).toHaveLength(122);
  });

  test('a cached fix from before the start is dropped', async () => {
    const { services, runner, startPlan, finishAndGetBody } = await createTestRecorder();
    startPlan();
    services.clock.advance(500);

    services.location.emitFix({
      latitude: 40,
      longitude: -8,
      timestampMs: services.clock.now() - 60000,
    });
    runner.runNorth(1, 12);

    expect((await finishAndGetBody()).fixes.offsetMs).toEqual([0, 1500]);
  });

  test('fixes count when the phone’s clock is ten minutes ahead of their timestamps', async () => {
    const { services, recorder, runner } = await createTestRecorder();
    const { emitFix } = services.location;
    services.location.emitFix = point =>
      emitFix({ ...point, timestampMs: services.clock.now() - 600000 });
    recorder.start(buildRecordingPlan());

    runner.waitForCountdown();
    runner.runNorth(300, 12);

    expect(recorder.getSnapshot().distanceM).toBeCloseTo(1000, 0);
  });

  test('a mocked fix marks the upload', async () => {
    const { runner, startPlan, finishAndGetBody } = await createTestRecorder();
    startPlan();

    runner.runNorth(1, 12, { isMocked: true });
    runner.runNorth(10, 12);

    expect((await finishAndGetBody()).hasMockedFixes).toBe(true);
  });

  test('a complete treadmill session releases the location and waits for its distance', async () => {
    const { services, recorder, startPlan } = await createTestRecorder();
    startPlan({ source: 'treadmill', blocks: [buildRunBlock(), buildStretchBlock()] });
    recorder.endBlock();

    services.clock.advance(70000);

    expect(recorder.getSnapshot().status).toBe('complete');
    expect(services.location.isWatched()).toBe(false);
  });

  test('a treadmill run uploads the typed distance and no fixes', async () => {
    const { runner, startPlan, finishAndGetBody } = await createTestRecorder();
    startPlan({ source: 'treadmill' });
    runner.standStill(600);

    const body = await finishAndGetBody({ distanceM: 2000 });

    expect(body).toMatchObject({ source: 'treadmill', distanceM: 2000 });
    expect(body.fixes).toBeUndefined();
  });
});

describe('auto-pause', () => {
  async function stopAtCrossing(planOverrides) {
    const environment = await createTestRecorder();
    environment.store.dispatch(updatePreferences({ isAutoPauseEnabled: true }));
    environment.startPlan(planOverrides);
    environment.runner.runNorth(60, 12);
    environment.runner.standStill(30);
    return environment;
  }

  test('pauses at a standstill', async () => {
    const { recorder } = await stopAtCrossing();

    expect(recorder.getSnapshot()).toMatchObject({
      status: 'paused',
      isAutoPaused: true,
      durationSec: 66,
    });
  });

  test('resumes when the runner moves on', async () => {
    const { recorder, runner } = await stopAtCrossing();

    runner.runNorth(4, 12);

    expect(recorder.getSnapshot().status).toBe('recording');
  });

  test('does not end a pause that the runner chose', async () => {
    const { recorder, runner } = await stopAtCrossing();

    recorder.pause();
    runner.runNorth(30, 12);

    expect(recorder.getSnapshot().status).toBe('paused');
  });

  test('does not apply to a session with intervals', async () => {
    const { recorder } = await stopAtCrossing({
      blocks: [buildRunBlock(), buildRunBlock({ effort: 'intervals' })],
    });

    expect(recorder.getSnapshot().status).toBe('recording');
  });
});

describe('a hybrid session', () => {
  async function performSession() {
    const { api, recorder, runner, startPlan } = await createTestRecorder();
    const pace = { slowSecPerKm: 330, fastSecPerKm: 290 };
    startPlan({
      blocks: [buildRunBlock({ durationSec: 60, pace }), buildStrengthBlock(), buildStretchBlock()],
    });
    runner.runNorth(60, 12);
    recorder.endBlock();
    runner.runNorth(30, 5);
    recorder.updateExercises(completeSet);
    recorder.pause();
    runner.standStill(100);
    recorder.resume();
    runner.standStill(10);
    recorder.endBlock();
    runner.standStill(80);
    await flushPromises();
    return api.getRequests(UPLOAD_ROUTE)[0].body;
  }

  test('is saved after its last stretch, with each block’s offsets', async () => {
    const { blocks, elapsedMs } = await performSession();

    expect(elapsedMs).toBe(270000);
    expect(blocks).toMatchObject([
      { kind: 'run', startOffsetMs: 0, endOffsetMs: 60000, targetFastestPaceSecPerKm: 290 },
      { kind: 'strength', startOffsetMs: 60000, endOffsetMs: 200000 },
      { kind: 'mobility', startOffsetMs: 200000, endOffsetMs: 270000 },
    ]);
  });

  test('records fixes in the run block only', async () => {
    expect((await performSession()).fixes.offsetMs.at(-1)).toBe(60000);
  });

  test('reports the strength sets that were done and skipped', async () => {
    expect((await performSession()).sets).toEqual([
      { exerciseId: 'squat', reps: 10, isDone: true },
      { exerciseId: 'squat', reps: 10, isDone: false },
    ]);
  });
});

describe('a timed test', () => {
  test('keeps counting through a signal loss and stops at 360 s', async () => {
    const { services, recorder, runner } = await createTestRecorder();
    services.network.setOnline(false);
    const durationsSec = [];
    recorder.subscribe(() => durationsSec.push(recorder.getSnapshot()?.durationSec ?? 360));
    recorder.start({ kind: 'test', testType: '6min', durationSec: 360 });
    runner.waitForCountdown();

    runner.runNorth(100, 15);
    services.clock.advance(60000);
    runner.runNorth(230, 15);

    expect(durationsSec).toEqual([...durationsSec].sort((first, second) => first - second));
    expect(recorder.getSnapshot()).toBeNull();
    expect(recorder.queue.getUploads()).toMatchObject([
      { kind: 'test', body: { type: '6min' }, figures: { durationSec: 360 } },
    ]);
  });
});

describe('heart rate', () => {
  async function startWithSample() {
    const environment = await createTestRecorder();
    const { services, store, startPlan } = environment;
    services.health.setPermission('granted');
    store.dispatch(updatePreferences({ isHealthSyncEnabled: true }));
    startPlan();
    services.health.addHeartRateSample({ atMs: services.clock.now() + 5000, bpm: 151 });
    environment.runner.runNorth(40, 12);
    await flushPromises();
    return environment;
  }

  test('shows the latest sample with its age', async () => {
    const { recorder, runner } = await startWithSample();

    runner.runNorth(2, 12);

    expect(recorder.getSnapshot().heartRate).toEqual({ bpm: 151, ageSec: 37 });
  });

  test('is uploaded with the workout', async () => {
    const { finishAndGetBody } = await startWithSample();

    expect((await finishAndGetBody()).health.heartRate).toEqual({ offsetMs: [5000], bpm: [151] });
  });
});
