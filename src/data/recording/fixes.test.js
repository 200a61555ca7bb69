import { AppState } from 'react-native';
import {
  buildRecordingPlan,
  buildRunBlock,
  buildStrengthBlock,
  buildStretchBlock,
} from '../../../test/builders/recording';
import { createTestRecorder, flushPromises } from '../../../test/createTestRecorder';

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
