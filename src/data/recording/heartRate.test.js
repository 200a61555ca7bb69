import { createTestRecorder, flushPromises } from '../../../test/createTestRecorder';
import { updatePreferences } from '../preferencesSlice';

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
