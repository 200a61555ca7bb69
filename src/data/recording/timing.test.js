import { buildRunBlock } from '../../../test/builders/recording';
import { createTestRecorder, flushPromises, UPLOAD_ROUTE } from '../../../test/createTestRecorder';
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
