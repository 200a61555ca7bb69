import { generatedApi } from '../src/data/generated/endpoints';
import { getUserRecordings } from '../src/data/recording/getUserRecordings';
import { buildUser } from './builders/account';
import { buildRecordingPlan, createSimulatedRunner } from './builders/recording';
import { buildWorkout } from './builders/workout';
import { createTestServices } from './createTestServices';

export const UPLOAD_ROUTE = 'PUT /workouts/{workoutId}';

/** Lets storage and the in-memory API finish, which take no time on the stand-in clock. */
export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

export function acceptWorkout({ path }) {
  return buildWorkout({ id: path.split('/').at(-1) });
}

/**
 * Starts the app without a screen, and returns the signed-in user's recordings.
 * @param {object} [options] Those of createTestServices. Share `storageEntries` for a restart.
 */
export async function createTestRecorder({ user = buildUser(), records, ...options } = {}) {
  const environment = await createTestServices({
    user,
    records: { [UPLOAD_ROUTE]: acceptWorkout, ...records },
    ...options,
  });
  const { api, services, store } = environment;
  await store.dispatch(generatedApi.endpoints.getMe.initiate());
  const recorder = getUserRecordings(services, user.id);
  await recorder.restoration;
  await flushPromises();
  const runner = createSimulatedRunner(services);

  return {
    ...environment,
    recorder,
    runner,
    /** Starts a recording and waits out the countdown. */
    startPlan(planOverrides) {
      const id = recorder.start(buildRecordingPlan(planOverrides));
      runner.waitForCountdown();
      return id;
    },
    /** Finishes the recording and returns the body that the server received. */
    async finishAndGetBody(finishOptions) {
      recorder.finish(finishOptions);
      await flushPromises();
      return api.getRequests(UPLOAD_ROUTE).at(-1).body;
    },
  };
}
